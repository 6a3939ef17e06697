import { expect, test } from 'vitest';
import { hasValidParams } from '../../../src/routes/linkParams';

const ID = '7b1d3c0e-52a4-4f6b-9c8d-0a1b2c3d4e5f';

test.each([
  ['no parameters', undefined],
  ['an omitted optional parameter', { customerId: undefined }],
  ['a valid id, date and month', { userId: ID, date: '2028-02-29', month: '2028-02' }],
  ['an unknown string parameter', { utm_source: 'mail' }],
])('a link with %s is accepted', (_, params) => {
  expect(hasValidParams({ params })).toBe(true);
});

test.each([
  ['a malformed id', { visitId: '../sync' }],
  ['a nonexistent date', { date: '2027-02-29' }],
  ['a year out of range', { date: '0001-01-01' }],
  ['a malformed month', { month: '2027-13' }],
  ['a repeated parameter', { userId: [ID, ID] }],
  ['a parameter without a value', { date: null }],
])('a link with %s is rejected', (_, params) => {
  expect(hasValidParams({ params })).toBe(false);
});
