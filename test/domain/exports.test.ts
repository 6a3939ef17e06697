import { expect, test } from 'vitest';
import { getExportFileName, listPresetPeriods } from '../../src/domain/exports';

test('the preset periods of 1 January reach into the previous year', () => {
  expect(listPresetPeriods('2027-01-01')).toEqual([
    { name: 'today', from: '2027-01-01', to: '2027-01-01' },
    { name: 'yesterday', from: '2026-12-31', to: '2026-12-31' },
    { name: 'lastWeek', from: '2026-12-21', to: '2026-12-27' },
    { name: 'thisMonth', from: '2027-01-01', to: '2027-01-31' },
    { name: 'lastMonth', from: '2026-12-01', to: '2026-12-31' },
  ]);
});

test('the file name of a kind without a date filter has no dates', () => {
  const period = { from: '2027-01-01', to: '2027-01-31' };
  expect(getExportFileName({ kind: 'products', format: 'csv', ...period })).toBe('products.csv');
});
