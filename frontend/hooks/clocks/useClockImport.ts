import {
  importClockFile,
  type ClockImportOptions,
  type ClockImportReport,
} from '@prumo/core/contracts/clocks/import';
import { previewOf, type HoursEffect } from '@prumo/core/contracts/previews/effect';
import { call } from '../../services/api/client';
import { useFileImport } from '../files/useFileImport';

const firstOptions: ClockImportOptions & { dryRun: boolean } = { dryRun: true };

export const useClockImport = (id: string) =>
  useFileImport({
    limit: importClockFile.streamed,
    firstOptions,
    send: (query, body, config): Promise<ClockImportReport & { effect?: HoursEffect }> =>
      call(previewOf(importClockFile), { params: { id }, query, body }, config),
  });

export type ClockImport = ReturnType<typeof useClockImport>;

export interface ReviewProps {
  importing: ClockImport;
  current: NonNullable<ClockImport['current']>;
}
