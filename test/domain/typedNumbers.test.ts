import fc from 'fast-check';
import { expect, test } from 'vitest';
import { money, orderQuantity, typedAmount, typedCount } from '../../src/domain/fields';
import { fromCents, lineTotal } from '../../src/domain/money';
import { readAmount, readCount } from '../../src/domain/typedNumbers';
import { holds, ruleBroken } from './examples';

test.each([
  '12.50',
  '12,50',
  '12,5',
  ' 12.5 ',
  '١٢٫٥٠',
  '۱۲.۵',
  '१२.५०',
  '１２．５０',
  '\u202a12.50\u202c',
])('three at a price typed %j come to 37.50', (typed) => {
  expect(lineTotal(3, typedAmount(money).parse(typed))).toBe('37.50');
});

test.each([
  ['1.250.000', '1250000.00'],
  ['1,250.5', '1250.50'],
  ['12,50,000', '1250000.00'],
  ['1 250', '1250.00'],
  [',5', '0.50'],
  ['12.', '12.00'],
])('reads %j as %s', (typed, value) => {
  expect(readAmount(typed)).toEqual({ value });
});

test.each(['1.250', '1,250', '125.000'])('asks what %j means instead of guessing', (typed) => {
  expect(ruleBroken(typedAmount(money), typed)).toBe('ambiguousNumber');
});

test.each(['.', '-3', '1e3', '1.2.3', '1.250.00', '0.125', '1250.000', '12 5', 'Rp 5', '½'])(
  'does not read %j',
  (typed) => {
    expect(readAmount(typed)).toEqual({ rule: 'amount' });
  },
);

test.each(['en-US', 'id-ID', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR', 'bn-BD'])(
  'reads any amount as %s writes it',
  (locale) => {
    const { format } = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    holds(
      fc.property(fc.nat(), (cents) => {
        expect(readAmount(format(cents / 100))).toEqual({ value: fromCents(BigInt(cents)) });
      }),
    );
  },
);

test('whatever is typed gives a well-formed amount or a rule', () => {
  const typing = fc.string({ unit: fc.constantFrom(..."0159.,' -x٣") });
  holds(
    fc.property(typing.map(readAmount), (read) => 'rule' in read || /^\d+\.\d\d$/.test(read.value)),
  );
});

test('a count is a whole number', () => {
  expect(['24', '٢٤', '2.5', '1.250', ''].map(readCount)).toEqual([
    { value: 24 },
    { value: 24 },
    { rule: 'wholeNumber' },
    { rule: 'wholeNumber' },
    { rule: 'required' },
  ]);
});

test('a quantity runs from 1 to 99,999', () => {
  const rules = ['0', '1', '99999', '100000'].map((typed) =>
    ruleBroken(typedCount(orderQuantity), typed),
  );
  expect(rules).toEqual(['tooSmall', undefined, undefined, 'tooLarge']);
});
