import type { ImportInspection } from '../../../../src/domain/imports';
import { matchColumns } from './matchColumns';
import { readTable, type TableSource } from './readTable';
import { abbreviateCell, type SourceRow } from './sourceRows';

const SAMPLE_COUNT = 3;

function collectSamples(rows: readonly SourceRow[], columnIndex: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (cell !== '') samples.add(abbreviateCell(cell));
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

export async function inspectFile(source: TableSource): Promise<ImportInspection> {
  const { sheetName, headerRow, headers, rows } = await readTable(source);
  return {
    sheetName,
    headerRow: headerRow.rowNumber,
    rowCount: rows.length,
    headers: headers
      .map((header, index) => ({ header, samples: collectSamples(rows, index) }))
      .filter(({ samples }, index) => samples.length > 0 || headerRow.cells[index]),
    ...matchColumns(source.kind, headers),
  };
}
