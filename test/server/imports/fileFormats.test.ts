import { describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { LIMITS } from '../../../src/domain/limits';
import { getRejectionMessage, parseRows } from './fixtures';

const TABLE = [
  ['Code', 'Name', 'Phone', 'Latitude', 'Longitude'],
  ['007', 'Café Ñu', '0812 555', '-6.25', '106.5'],
  ['008', '好运商店', '+62 813', '-6.5', '106.75'],
];
const EXPECTED_ROWS = [
  { code: '007', name: 'Café Ñu', phone: '0812 555', lat: -6.25, lng: 106.5 },
  { code: '008', name: '好运商店', phone: '+62 813', lat: -6.5, lng: 106.75 },
];
const formatCsv = (delimiter = ',', newline = '\n') =>
  TABLE.map((cells) => cells.join(delimiter)).join(newline);

describe('CSV', () => {
  test.each([
    ['commas', formatCsv()],
    ['semicolons and decimal commas', formatCsv(';').replaceAll('.', ',')],
    ['tabs', formatCsv('\t')],
    ['pipes', formatCsv('|')],
    ['spaces around delimiters', formatCsv(' , ')],
    ['CR line endings', formatCsv(',', '\r')],
    ['a sep= line', `sep=^\r\n${formatCsv('^')}`],
    ['title rows', `Customers, north\nCompany:;Sari Foods\n\n${formatCsv(';')}`],
    ['blank rows', formatCsv(',', '\n\n,,,,\n')],
    ['a delimiter after each data row', formatCsv().replace(/\d$/gm, '$&,')],
    ['UTF-16 with a byte order mark', Buffer.from(`\ufeff${formatCsv('\t', '\r\n')}`, 'utf16le')],
    ['codes written as formulas', formatCsv().replace(/^00\d/gm, '="$&"')],
    ['an apostrophe before a plus sign', formatCsv().replace('+', "'+")],
  ])('a file with %s gives the rows of the clean file', async (_variant, content) => {
    const { rows, problems } = await parseRows('customers', content);
    expect({ rows, problems }).toEqual({ rows: EXPECTED_ROWS, problems: [] });
  });

  test('a BOM, CRLF and a quoted semicolon preserve the name and all leading zeros', async () => {
    const content = '\ufeffcode;name;phone\r\n00417;"Toko Sari; Cabang 2";081255500142\r\n';
    expect((await parseRows('customers', content)).rows).toEqual([
      { code: '00417', name: 'Toko Sari; Cabang 2', phone: '081255500142' },
    ]);
  });

  test('a placeholder is an empty cell, except as a name', async () => {
    const { rows } = await parseRows('customers', 'Code,Name,Phone\nN/A,-,-');
    expect(rows).toEqual([{ name: '-' }]);
  });

  test('a single column keeps its commas', async () => {
    const { rows } = await parseRows('customers', 'Name\nSmith, Sons\nSari');
    expect(rows).toEqual([{ name: 'Smith, Sons' }, { name: 'Sari' }]);
  });

  test('an apostrophe that escapes no formula is kept', async () => {
    expect((await parseRows('customers', "Name\n't Hoekje")).rows).toEqual([{ name: "'t Hoekje" }]);
  });

  test.each([
    ['Windows-1252', Buffer.from('Name\nCafé', 'latin1')],
    ['UTF-16 without a byte order mark', Buffer.from('Name\nCafe', 'utf16le')],
  ])('%s is rejected with how to save the file', async (_encoding, content) => {
    expect(await getRejectionMessage('customers', content)).toContain('“CSV UTF-8” or .xlsx');
  });

  test('an empty file is rejected', async () => {
    expect(await getRejectionMessage('customers', '\n \n')).toBe('This file is empty.');
  });

  test('a file past the row limit is rejected with the limit', async () => {
    const content = `Name\n${'a\n'.repeat(LIMITS.importRows + 1)}`;
    expect(await getRejectionMessage('customers', content)).toContain('at most 100,000 rows');
  });
});

describe('problem rows', () => {
  test.each([
    ['an unclosed quote', '2,"Maju,,', 'quotation mark'],
    ['an unquoted delimiter', '2,Maju, Jaya,,', 'more cells than there are headers'],
    ['a name over 80 characters', `2,${'x'.repeat(81)},,`, 'at most 80 characters'],
    ['no name or code', ',,-6.2,106.8', 'The name is missing'],
    ['half a pin', '2,Maju,-6.2,', 'both latitude and longitude'],
    ['a latitude out of range', '2,Maju,106.8,-6.2', 'Lat “106.8”: The most allowed is 90'],
    ['a repeated code', '1,Maju,,', 'repeats “1” from row 2'],
    ['a code in scientific notation', '8.99E+12,Maju,,', 'shortened this code'],
    ['the headers again', 'Code,Name,Lat,Lng', 'repeats the headers'],
    ['a total', 'Total,,,', 'looks like a total'],
  ])('a row with %s is the only one left out', async (_cause, line, expectedMessage) => {
    const content = `Code,Name,Lat,Lng\n1,Sari,,\n\n${line}\n3,Jaya,,`;
    expect(await parseRows('customers', content)).toMatchObject({
      rows: [{ name: 'Sari' }, { name: 'Jaya' }],
      problems: [{ row: 4, message: expect.stringContaining(expectedMessage) }],
    });
  });

  test('a cell with a line break counts as one row', async () => {
    const { problems } = await parseRows('customers', 'Name,Notes\nSari,"a\nb"\n,c');
    expect(problems).toMatchObject([{ row: 3 }]);
  });

  test('a shop named Total is not a total row', async () => {
    expect((await parseRows('customers', 'Name,Address\nTOTAL,Route 9')).rows).toHaveLength(1);
  });
});

describe('.xlsx', () => {
  test('text cells give the rows of the CSV file', async () => {
    const workbook = await writeXlsxFile([['Customers'], [], ...TABLE]).toBuffer();
    expect((await parseRows('customers', workbook)).rows).toEqual(EXPECTED_ROWS);
  });

  test('row numbers count title rows and blank rows', async () => {
    const workbook = await writeXlsxFile([[], ['Customers'], [], ...TABLE, TABLE[1]]).toBuffer();
    expect((await parseRows('customers', workbook)).problems).toMatchObject([{ row: 7 }]);
  });

  test('a cover sheet is skipped', async () => {
    const sheets = [
      { sheet: 'Cover', data: [['Sari Foods'], ['January']] },
      { sheet: 'Shops', data: TABLE },
    ];
    const workbook = await writeXlsxFile(sheets).toBuffer();
    expect((await parseRows('customers', workbook)).rows).toEqual(EXPECTED_ROWS);
  });

  test('a numeric price loses its floating-point error', async () => {
    const workbook = await writeXlsxFile([
      ['Name', 'Price'],
      ['Tea', 1.1 * 3],
    ]).toBuffer();
    expect((await parseRows('products', workbook)).rows).toMatchObject([{ unitPrice: '3.30' }]);
  });

  test('a truncated workbook is rejected', async () => {
    const workbook = await writeXlsxFile(TABLE).toBuffer();
    const message = await getRejectionMessage('customers', workbook.subarray(0, 1_000));
    expect(message).toContain('cannot be read');
  });
});
