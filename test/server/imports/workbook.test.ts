import { buffer } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { ZipFile } from 'yazl';
import { STATIC_PARTS, WORKSHEET_PATH } from '../../../server/src/exports/workbookParts';
import { LIMITS } from '../../../src/domain/limits';
import { getRejectionMessage, parseRows } from './fixtures';

/** Parses a workbook whose only row has a name, and `cell` under `header`. */
async function parseCell(kind, header: string, cell) {
  const workbook = await writeXlsxFile([
    ['Name', header],
    ['Sari', cell],
  ]).toBuffer();
  return parseRows(kind, workbook);
}

/** Builds a workbook with the header "Name", followed by `rowsXml`. */
function buildRawWorkbook(rowsXml = '') {
  const headerXml = '<row><c t="str"><v>Name</v></c></row>';
  const worksheetXml = `<worksheet><sheetData>${headerXml}${rowsXml}</sheetData></worksheet>`;
  const zipFile = new ZipFile();
  for (const [path, xml] of Object.entries({ ...STATIC_PARTS, [WORKSHEET_PATH]: worksheetXml }))
    zipFile.addBuffer(Buffer.from(xml), path);
  zipFile.end();
  return buffer(zipFile.outputStream);
}

/** Builds a workbook whose central directory gives `byteCount` as the worksheet's unpacked size. */
async function buildWorkbookWithDeclaredSize(byteCount: number) {
  const UNCOMPRESSED_SIZE_OFFSET = 24;
  const workbook = await buildRawWorkbook();
  workbook.writeUInt32LE(byteCount, workbook.lastIndexOf('PK\x01\x02') + UNCOMPRESSED_SIZE_OFFSET);
  return workbook;
}

describe('number formats', () => {
  test.each([
    ['code', 417, '00000', '00417'],
    ['code', 417, '\\C\\-0000', 'C-0417'],
    ['code', 12345, '#,##0.00', '12345'],
    ['phone', 81255500142, '\\0#', '081255500142'],
    ['phone', 81255500142, '0000\\-0000\\-0000', '0812-5550-0142'],
    ['phone', 2025550142, '\\(###\\)\\ ###\\-####', '202 555-0142'],
    ['phone', 6281255500142, '0.00E+00', '6281255500142'],
    ['notes', 46408, 'dd/mm/yy', '2027-01-21'],
  ])('the %s %d with the format %s is "%s"', async (field, value, format, expected) => {
    const { rows } = await parseCell('customers', field, { value, format });
    expect(rows).toMatchObject([{ [field]: expected }]);
  });

  test.each([
    [12.5, '0', '12.50'],
    [12500, '0\\.000', '12500.00'],
  ])('the price %d keeps its value under the format %s', async (value, format, unitPrice) => {
    const { rows } = await parseCell('products', 'Price', { value, format });
    expect(rows).toMatchObject([{ unitPrice }]);
  });

  test('a price that is a date is a problem', async () => {
    const { problems } = await parseCell('products', 'Price', { value: 46408, format: 'dd/mm/yy' });
    expect(problems).toEqual([{ row: 2, message: expect.stringContaining('“2027-01-21”') }]);
  });
});

describe('worksheet XML', () => {
  test.each([
    ['rich text runs', '<r><t>Toko </t></r><r><rPr><b/></rPr><t>Sari</t></r>', 'Toko Sari'],
    ['a phonetic guide', '<t>東京</t><rPh><t>トウキョウ</t></rPh>', '東京'],
    ['character references', '<t>A &amp; B &#128512;</t>', 'A & B 😀'],
    ['a namespace prefix', '<x:t>Sari</x:t>', 'Sari'],
  ])('a string with %s gives its visible text', async (_feature, xml, name) => {
    const workbook = await buildRawWorkbook(`<row><c t="inlineStr"><is>${xml}</is></c></row>`);
    expect((await parseRows('customers', workbook)).rows).toEqual([{ name }]);
  });

  test('a formula gives its stored result', async () => {
    const workbook = await buildRawWorkbook('<row><c t="str"><f>B9</f><v>Sari</v></c></row>');
    expect((await parseRows('customers', workbook)).rows).toEqual([{ name: 'Sari' }]);
  });

  test('a formula error is an empty cell', async () => {
    const workbook = await buildRawWorkbook('<row><c t="e"><v>#REF!</v></c></row>');
    expect((await parseRows('customers', workbook)).rows).toEqual([]);
  });
});

describe('limits', () => {
  test('a worksheet past the row limit is rejected with the limit', async () => {
    const rowsXml = '<row><c><v>1</v></c></row>'.repeat(LIMITS.importRows + 1);
    const message = await getRejectionMessage('customers', await buildRawWorkbook(rowsXml));
    expect(message).toContain('at most 100,000 rows');
  });

  test('an archive past the unpacked size is rejected with the limit', async () => {
    const workbook = await buildWorkbookWithDeclaredSize(LIMITS.importUnpackedBytes);
    expect(await getRejectionMessage('customers', workbook)).toContain('limit of 80 MB');
  });

  test('an archive that understates its unpacked size is rejected', async () => {
    const workbook = await buildWorkbookWithDeclaredSize(10);
    expect(await getRejectionMessage('customers', workbook)).toContain('cannot be read');
  });
});
