import { expect, test } from 'vitest';
import { inspectFile } from '../../../server/src/imports/parser/inspectFile';
import { matchColumns } from '../../../server/src/imports/parser/matchColumns';
import { IMPORT_HEADERS, IMPORT_KINDS } from '../../../src/domain/imports';
import { getRejectionMessage, parseRows } from './fixtures';

const listMatchedHeaders = (kind, headers: string[]) =>
  Object.values(matchColumns(kind, headers).columns).flat();

test.each([
  ...IMPORT_KINDS.map((kind) => [kind, Object.values(IMPORT_HEADERS[kind]).join()]),
  ...IMPORT_KINDS.map((kind) => [kind, Object.keys(IMPORT_HEADERS[kind]).join()]),
  ['customers', 'CUSTOMER_NO,Shop Name,contactPerson,Tel.,Full address,GPS Lat,long'],
  ['customers', 'Código,Nombre del cliente,Contacto,TELÉFONO,Direccion,Latitud,Longitud,Categoría'],
  ['customers', '客户编码,客户名称,联系人,联系电话,地址,纬度,经度,类别,等级,负责人邮箱,备注'],
  ['products', 'Código,Descripción,Unidad de medida,Precio unitario (€)'],
  ['products', '商品编码,商品名称,单位,单价（元）'],
])('the %s headers %s match the fields in order', (kind, line) => {
  const headers = line.split(',');
  expect(listMatchedHeaders(kind, headers.toReversed())).toEqual(headers);
});

test("a record's name takes precedence over other names", () => {
  const headers = ['ITEM_BRAND_NAME', 'ITEM_FULL_NAME', 'SUPPLIER_NAME'];
  expect(matchColumns('products', headers).columns.name).toEqual(['ITEM_FULL_NAME']);
});

test.each(['No', 'Postal code', 'Código postal'])('"%s" is not a customer code', (header) => {
  expect(matchColumns('customers', [header, 'Name']).columns.code).toEqual([]);
});

test('a street, a number and a city form the address', async () => {
  const { rows } = await parseRows('customers', 'Ciudad,Nombre,Calle,Número\nLima,Sol,Mayor,8');
  expect(rows).toEqual([{ name: 'Sol', address: 'Mayor 8, Lima' }]);
});

test('requested columns are joined in order, and other fields match by header', async () => {
  const content = 'voie,rs,numvoie,phone\nRue Haute,Soleil,12,0455';
  const columns = { name: ['RS'], address: ['numvoie', 'voie'] };
  expect((await parseRows('customers', content, { columns })).rows).toEqual([
    { name: 'Soleil', address: '12 Rue Haute', phone: '0455' },
  ]);
});

test('an empty list of requested columns leaves the field out', async () => {
  const { rows } = await parseRows('customers', 'Name,Owner\nSari,Bu Sari', {
    columns: { owner: [] },
  });
  expect(rows).toEqual([{ name: 'Sari' }]);
});

test('a required field with no column is rejected with the headers of the file', async () => {
  expect(await getRejectionMessage('customers', 'rs;voie\nSoleil;Rue Haute')).toBe(
    'No column was found for Name. Choose it from the file’s columns: “rs”, “voie”.',
  );
});

test('a field that two headers match equally is rejected with both', async () => {
  expect(await getRejectionMessage('products', 'Name,Cost price,Retail price\nTea,1,2')).toBe(
    'Several columns could be Unit price: “Cost price”, “Retail price”. Choose which to use.',
  );
});

test('a requested header that the file lacks is rejected', async () => {
  const message = await getRejectionMessage('customers', 'Name\nSari', {
    columns: { name: ['Toko'] },
  });
  expect(message).toContain('no column “Toko”');
});

test('an inspection lists unique headers, samples and candidates for an ambiguous file', async () => {
  const file = Buffer.from('Shops\nPhone,Phone,\n1,2,Sari\n1,3,Maju');
  expect(await inspectFile({ kind: 'customers', file, language: 'en' })).toMatchObject({
    headerRow: 2,
    rowCount: 2,
    headers: [
      { header: 'Phone', samples: ['1'] },
      { header: 'Phone (B)', samples: ['2', '3'] },
      { header: 'Column C', samples: ['Sari', 'Maju'] },
    ],
    columns: { name: [], phone: [] },
    candidates: { phone: ['Phone', 'Phone (B)'] },
  });
});
