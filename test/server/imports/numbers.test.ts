import { expect, test } from 'vitest';
import { parseCoordinate } from '../../../server/src/imports/parser/numbers';
import { parseRows } from './fixtures';

async function parsePriceColumn(cells: string[], options = {}) {
  const lines = cells.map((cell, index) => `Product ${index};${cell}`);
  const file = await parseRows('products', ['Name;Price', ...lines].join('\n'), options);
  return { ...file, prices: file.rows.map(({ unitPrice }) => unitPrice) };
}

test.each([
  ['12,5', '12.50'],
  ['$1,250.50', '1250.50'],
  ['$.50', '0.50'],
  ['1.250,50 €', '1250.50'],
  ['1\u202f250,50 zł', '1250.50'],
  ["CHF 1'250.50", '1250.50'],
  ['Rp. 1.250.000,-', '1250000.00'],
  ['₹12,50,000', '1250000.00'],
  ['S/. 4.50', '4.50'],
  ['￥１２.５', '12.50'],
  ['12.5元', '12.50'],
  ['12.5000', '12.50'],
])('the price "%s" is %s', async (cell, expectedPrice) => {
  expect((await parsePriceColumn([cell])).prices).toEqual([expectedPrice]);
});

test.each(['12k', '-5', '$-5', '(5.00)', '2 for 5', '1.2.3', '0.125', 'free'])(
  'the price "%s" is a problem',
  async (cell) => {
    expect((await parsePriceColumn([cell])).problems).toEqual([
      {
        row: 2,
        message: `Price “${cell}”: Enter an amount with at most two decimals, such as 12.50.`,
      },
    ]);
  },
);

test.each([
  ['3,50', '1250.00'],
  ['1.000.000', '1250.00'],
  ['3.50', '1.25'],
])('in a column that also has "%s", "1.250" is %s', async (otherCell, expectedPrice) => {
  expect((await parsePriceColumn(['1.250', otherCell])).prices[0]).toBe(expectedPrice);
});

test.each([
  ['no other decimals', ['1.250', '900']],
  ['both decimal marks', ['1.250', '3.50', '3,50']],
])('"1.250" is ambiguous in a column with %s', async (_column, cells) => {
  expect(await parsePriceColumn(cells)).toMatchObject({
    ambiguousNumber: '1.250',
    problems: [{ row: 2, message: expect.stringContaining('thousands or decimals') }],
  });
});

test('decimalMark resolves an ambiguous column', async () => {
  expect((await parsePriceColumn(['1.250'], { decimalMark: ',' })).prices).toEqual(['1250.00']);
});

test.each([
  ['43,728', 43.728],
  ['−6.2088', -6.2088],
  ['6.2088° S', -6.2088],
  ['6.2088 W', null],
  ['6.208.800', null],
])('the latitude "%s" parses as %s', (cell, expectedLatitude) => {
  expect(parseCoordinate(cell, 'lat')).toBe(expectedLatitude);
});
