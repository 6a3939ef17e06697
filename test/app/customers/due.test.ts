import { describe, expect } from 'vitest';
import { instantAt } from '../../../src/domain/days';
import { isCustomerDue } from '../../../src/domain/dueVisits';
import { countCustomers, NO_FILTER, searchCustomers } from '../../../src/services/customers/search';
import { storeChanges } from '../../../src/services/store/serverCopies';
import { at, northOfShop, SHOP, TODAY, ZONE } from '../../support/samples';
import { searchNames, storeCustomers, test } from './fixtures';

const ZONED_TODAY = { day: TODAY, zone: ZONE };
const GRADES = [
  { id: 'weekly', code: 'A', visitIntervalDays: 7 },
  { id: 'daily', code: 'B', visitIntervalDays: 1 },
  { id: 'noInterval', code: 'C', visitIntervalDays: null },
];

const storeGrades = ({ book }) => book.db.write((tx) => storeChanges(tx, { grades: GRADES }));

describe.for([
  ['visited at 23:59, 7 days ago', true, { lastVisitAt: at('23:59', '2027-01-14') }],
  ['visited at 00:00, 6 days ago', false, { lastVisitAt: at('00:00', '2027-01-15') }],
  ['never visited', true, {}],
  ['that is archived', false, { archived: true }],
  ['visited today, with a 1-day interval', false, { gradeId: 'daily', lastVisitAt: at('00:00') }],
  ['whose grade has no interval', false, { gradeId: 'noInterval' }],
  ['with no grade', false, { gradeId: null }],
])('a customer %s', ([, expected, fields]) => {
  const customer = {
    name: 'Shop',
    gradeId: 'weekly',
    archived: false,
    lastVisitAt: null,
    ...fields,
  };

  test(`isCustomerDue returns ${expected}`, () => {
    const grade = GRADES.find(({ id }) => id === customer.gradeId);
    expect(isCustomerDue(customer, grade, ZONED_TODAY)).toBe(expected);
  });

  test(`the dueOn filter ${expected ? 'includes' : 'excludes'} it`, async ({ phone }) => {
    await storeGrades(phone);
    await storeCustomers(phone, [customer]);
    const names = await searchNames(phone, { dueOn: ZONED_TODAY, archived: customer.archived });
    expect(names).toEqual(expected ? ['Shop'] : []);
  });
});

test('the interval counts calendar days across a daylight saving change', () => {
  const zone = 'America/New_York';
  const customer = { archived: false, lastVisitAt: instantAt('2027-03-10', '23:30', zone) };
  expect(isCustomerDue(customer, GRADES[0], { day: '2027-03-17', zone })).toBe(true);
});

test('the dueOn filter matches nothing if no grade has an interval', async ({ phone }) => {
  await storeCustomers(phone, [{ name: 'Shop' }]);
  expect(await searchNames(phone, { dueOn: ZONED_TODAY })).toEqual([]);
});

test('dueFirstOn lists due customers first, each group by the sort key', async ({ phone }) => {
  await storeGrades(phone);
  await storeCustomers(phone, [
    { name: 'Visited', gradeId: 'weekly', lastVisitAt: at('07:00'), ...northOfShop(200) },
    { name: 'No grade', ...northOfShop(100) },
    { name: 'Due, far', gradeId: 'weekly', ...northOfShop(900) },
    { name: 'Due, near', gradeId: 'daily', ...northOfShop(500) },
  ]);
  const names = await searchNames(
    phone,
    {},
    { by: 'distance', from: SHOP, dueFirstOn: ZONED_TODAY },
  );
  expect(names).toEqual(['Due, near', 'Due, far', 'No grade', 'Visited']);
});

test('the counts cover the matches and the due customers among them', async ({ phone }) => {
  await storeGrades(phone);
  await storeCustomers(phone, [
    { name: 'Kiosk, visited', gradeId: 'weekly', lastVisitAt: at('07:00') },
    { name: 'Kiosk, due', gradeId: 'weekly' },
    { name: 'Pharmacy, due', gradeId: 'weekly' },
  ]);
  const counts = await phone.book.db.read((sql) =>
    countCustomers(sql, { ...NO_FILTER, search: 'kiosk' }, ZONED_TODAY),
  );
  expect(counts).toEqual({ matchCount: 2, dueCount: 1 });
});

test('the due filter and order are evaluated from the covering index', async ({ phone }) => {
  await storeGrades(phone);
  const planSteps = [];
  await phone.book.db.read((sql) => {
    const explainingReader = {
      async all(statement, params) {
        planSteps.push(...(await sql.all(`EXPLAIN QUERY PLAN ${statement}`, params)));
        return sql.all(statement, params);
      },
    };
    const filter = { ...NO_FILTER, dueOn: ZONED_TODAY };
    return searchCustomers(explainingReader, filter, { by: 'name', dueFirstOn: ZONED_TODAY }, 60);
  });
  expect(JSON.stringify(planSteps)).toContain('COVERING INDEX customers_by_name');
});
