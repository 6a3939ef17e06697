import { expect, test } from 'vitest';
import { isNotFoundError } from '../../../src/redux/serverReads';

test.each(['not_found', 'invalid'])('isNotFoundError is true for the code %s', (code) => {
  expect(isNotFoundError({ code })).toBe(true);
});

test('isNotFoundError is false for a network error, which has no code', () => {
  expect(isNotFoundError({ code: undefined })).toBe(false);
});
