import { describe, expect, test } from 'vitest';
import {
  visitDay,
  withHoursFlag,
  buildVisitRecord,
  type VisitSetting,
} from '../../src/domain/visitRecord';
import { orderReference, visitInputSchema } from '../../src/domain/visits';
import {
  aLine,
  aProduct,
  at,
  aVisit,
  northOfShop,
  SHOP,
  TODAY,
  TOMORROW,
  ZONE,
  type SentVisit,
} from '../support/samples';
import { dayAfter, ruleBroken } from './examples';

const tea = { ...aProduct(), active: true };
const crackers = { ...aProduct({ name: 'Crackers', unitPrice: '4.00' }), active: true };
const catalogue = (...products: (typeof tea)[]) => new Map(products.map((one) => [one.id, one]));

const workOut = (fields: Partial<SentVisit>, setting: Partial<VisitSetting> = {}) =>
  buildVisitRecord(visitInputSchema.parse(aVisit(fields)), {
    day: dayAfter({}),
    customer: { name: 'Toko Sari', ...SHOP },
    products: catalogue(tea, crackers),
    planItemId: null,
    now: at('09:20'),
    ...setting,
  });

describe('lines', () => {
  test('are totalled, and get the same ids each time', () => {
    const sent = aVisit({
      orderLines: [aLine(3, tea), aLine(2, crackers)],
      stockLines: [aLine(0, tea)],
    });
    const visit = workOut(sent);
    expect(visit).toMatchObject({ orderTotal: '45.50', flags: [], checkOutAt: at('09:20') });
    expect(new Set([...visit.orderLines, ...visit.stockLines].map(({ id }) => id)).size).toBe(3);
    expect(workOut(sent)).toEqual(visit);
  });

  test('flag a price that the rep changed', () => {
    expect(workOut({ orderLines: [{ ...aLine(1, tea), unitPrice: '11' }] }).flags).toEqual([
      { kind: 'price_changed', productName: tea.name, listPrice: '12.50', unitPrice: '11.00' },
    ]);
  });

  test.each([
    ['old_price', { unitPrice: '13.00' }],
    ['inactive_product', { active: false }],
  ])('keep what the rep could not have known, flagged as %s', (kind, change) => {
    const visit = workOut(
      { orderLines: [aLine(3, tea)] },
      { products: catalogue({ ...tea, ...change }) },
    );
    expect(visit).toMatchObject({ orderTotal: '37.50', flags: [{ kind }] });
  });

  test('stand without their product only if they carry its name', () => {
    const withLine = (line: object) =>
      workOut({ orderLines: [{ ...aLine(1, tea), ...line }] }, { products: catalogue() });
    expect(withLine({}).orderLines).toMatchObject([{ productName: tea.name }]);
    expect(() => withLine({ productName: undefined })).toThrow('not_found');
  });
});

describe('the check-in', () => {
  const from = (metres: number) => ({ checkInLat: northOfShop(metres).lat });

  test('is in range up to 300 m', () => {
    expect(workOut(from(300))).toMatchObject({ checkInDistanceM: 300, outOfRange: false });
  });

  test('needs a reason beyond that, by the time it is submitted', () => {
    expect(() => workOut(from(301))).toThrow(
      expect.objectContaining({ field: 'outOfRangeReason' }),
    );
    expect(workOut({ ...from(500), status: 'in_progress' }).outOfRange).toBe(true);
    expect(workOut({ ...from(500), outOfRangeReason: 'Met at the depot' }).flags).toEqual([
      { kind: 'out_of_range', distanceM: 500 },
    ]);
  });

  test('needs no reason when the pin has moved since', () => {
    const visit = workOut(
      { customerLat: SHOP.lat, customerLng: SHOP.lng },
      { customer: { name: 'Toko Sari', ...northOfShop(800) } },
    );
    expect(visit.flags).toEqual([{ kind: 'pin_moved_since', distanceM: 800 }]);
  });

  test("is flagged for as long as it lies outside the day's hours", () => {
    const { checkInAt, flags } = workOut({ checkInAt: at('07:30') });
    expect(flags).toEqual([{ kind: 'outside_hours' }]);
    expect(withHoursFlag(checkInAt, dayAfter({ inAt: at('07:00') }), flags)).toEqual([]);
  });
});

test('a visit from 23:50 to 00:10 belongs to its first day', () => {
  const sent = aVisit({ checkInAt: at('23:50'), checkOutAt: at('00:10', TOMORROW) });
  expect(visitDay(visitInputSchema.parse(sent), ZONE)).toBe(TODAY);
  expect(workOut(sent)).toMatchObject({ date: TODAY, status: 'submitted', flags: [] });
});

test.each([
  ['beforeStart', { checkOutAt: at('08:59') }],
  ['tooLarge', { displayScore: 6 }],
  ['tooSmall', { orderLines: [aLine(0, tea)] }],
  ['wholeNumber', { orderLines: [aLine(1.5, tea)] }],
  ['tooMany', { orderLines: Array(501).fill(aLine(1, tea)) }],
])('a malformed visit is refused: %s', (rule, fields) => {
  expect(ruleBroken(visitInputSchema, aVisit(fields))).toBe(rule);
});

test("an order's reference is its date and eight characters of its id", () => {
  const id = '3f9a1c2e-0000-4000-8000-000000000000';
  expect(orderReference({ id, date: TODAY })).toBe('20270121-3F9A1C2E');
});
