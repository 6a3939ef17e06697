import type { ExportFormat } from '../../../../src/domain/exports';
import type { ImportRowMessage } from '../../../../src/domain/imports';
import { getTranslator } from '../../wording';
import { writeSpreadsheet } from '../writeSpreadsheet';
import { readTable, type TableSource } from './readTable';

/** Returns the source's problem rows, each after its number and cause, as a file to correct and import. */
export async function createProblemFile(
  source: TableSource & { problems: ImportRowMessage[]; format: ExportFormat },
): Promise<Uint8Array> {
  const { headers, rows } = await readTable(source);
  const messages = new Map(source.problems.map(({ row, message }) => [row, message]));
  const problemRows = rows.flatMap(({ rowNumber, cells }) => {
    const message = messages.get(rowNumber);
    return message === undefined ? [] : [[rowNumber, message, ...cells]];
  });
  const t = getTranslator(source.language);
  const problemHeaders = [t('imports:rowHeader'), t('imports:problemHeader'), ...headers];
  const columns = problemHeaders.map((header) => ({ header, type: 'text' as const }));
  return writeSpreadsheet(source.format, columns, problemRows);
}
