import { Readable } from 'node:stream';
import readXlsxFile from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';
import { LIMITS } from '../../../../src/domain/limits';
import { Problem } from '../../../../src/domain/problems';
import { createSourceRow, type Cell, type SourceRow } from './sourceRows';

export interface Worksheet {
  name: string;
  rows: SourceRow[];
}

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export function isWorkbook(file: Buffer): boolean {
  return file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Counts the inflated bytes without keeping them, because an archive can declare false sizes. */
function checkUnpackedSize(file: Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    let declaredBytes = 0;
    let inflatedBytes = 0;
    const archive = Readable.from(file).pipe(Parse());
    archive.on('error', reject).on('close', resolve);
    archive.on('entry', (entry: Readable & { vars: { uncompressedSize: number } }) => {
      declaredBytes += entry.vars.uncompressedSize;
      entry.on('error', reject).on('data', (chunk: Buffer) => {
        inflatedBytes += chunk.length;
        if (Math.max(declaredBytes, inflatedBytes) <= LIMITS.importUnpackedBytes) return;
        reject(
          new Problem('import_unpacked_size', { limit: LIMITS.importUnpackedBytes / 2 ** 20 }),
        );
        entry.destroy();
      });
    });
  });
}

function convertCell(value: unknown): Cell {
  // Excel shows 15 significant digits. The rest is floating-point error, as in 12.499999999999998.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (value instanceof Date) return value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
  return String(value ?? '');
}

/** Converts the rows of `data` and empties it, so that a large sheet is not in memory twice. */
function consumeRows(data: unknown[][]): SourceRow[] {
  const rows: SourceRow[] = [];
  for (let values = data.pop(); values; values = data.pop()) {
    const row = createSourceRow(data.length + 1, values.map(convertCell));
    if (row) rows.push(row);
  }
  return rows.reverse();
}

export async function readWorkbook(file: Buffer): Promise<Worksheet[]> {
  try {
    await checkUnpackedSize(file);
    return (await readXlsxFile(file)).map(({ sheet, data }) => ({
      name: sheet,
      rows: consumeRows(data),
    }));
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('import_unreadable');
  }
}
