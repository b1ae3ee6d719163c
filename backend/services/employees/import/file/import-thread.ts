import { Refusal } from '@prumo/core/contracts/refusal';
import { readCsv } from './csv';
import type { Sheet } from './sheet';
import { isWorkbook, readWorkbook } from './workbook';

/** A refusal crosses back from the thread as plain data. */
export type SheetsOrRefusal = Sheet[] | Pick<Refusal, 'code' | 'values'>;

export default async function readSheets(bytes: Uint8Array): Promise<SheetsOrRefusal> {
  const content = Buffer.from(bytes);
  try {
    return isWorkbook(content) ? await readWorkbook(content) : [readCsv(content)];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { code: error.code, values: error.values };
  }
}
