import {
  importEmployees,
  writeColumnChoices,
  type ImportOptions,
} from '@prumo/core/contracts/employees/import';
import { USUAL_UPLOAD_LIMIT } from '@prumo/core/contracts/files/files';
import { call } from '../../services/api/client';
import { useFileImport } from '../files/useFileImport';

/** What the admin has said about the file. */
export type ImportAnswers = Omit<ImportOptions, 'dryRun' | 'invite'>;

const firstOptions: ImportOptions = { dryRun: true, invite: false };

export function useEmployeeImport() {
  const { resend, ...importing } = useFileImport({
    limit: USUAL_UPLOAD_LIMIT,
    firstOptions,
    send: ({ mapping = {}, ...options }, body, config) =>
      call(
        importEmployees,
        { query: { ...options, mapping: writeColumnChoices(mapping) }, body },
        config,
      ),
  });
  return {
    ...importing,
    answer: (answers: ImportAnswers) => resend(answers),
    apply: (invite: boolean) => resend({ dryRun: false, invite }),
  };
}

export type EmployeeImport = ReturnType<typeof useEmployeeImport>;

export type ReadFile = NonNullable<EmployeeImport['current']>;
