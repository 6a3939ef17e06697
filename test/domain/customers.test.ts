import { expect, test } from 'vitest';
import { applyCustomer, lastVisitAfter, notablePinMoveM } from '../../src/domain/customers';
import { changedFields } from '../../src/domain/edits';
import { aCustomer, at, northOfShop } from '../support/samples';

const editor = { teamId: 'team', userId: 'rep', now: at('10:00') };
const shop = applyCustomer(null, aCustomer({ phone: '0812' }), editor);

test.each([
  ['name', null, { lat: 1, lng: 1 }],
  ['lat', null, { name: 'Toko Baru' }],
  ['lng', shop, { lat: 1 }],
])('a customer needs a name and a whole pin: %s', (field, stored, fields) => {
  expect(() => applyCustomer(stored, { id: shop.id, ...fields }, editor)).toThrow(
    expect.objectContaining({ field }),
  );
});

test('an edit holds only what changed, a cleared field included', () => {
  expect(changedFields(shop, { name: shop.name, phone: '', notes: undefined })).toStrictEqual({
    phone: '',
  });
});

test('the last visit never moves back, and never lies in the future', () => {
  expect(lastVisitAfter(null, at('09:00'), editor.now)).toBe(at('09:00'));
  expect(lastVisitAfter(at('09:30'), at('09:00'), editor.now)).toBe(at('09:30'));
  expect(lastVisitAfter(at('09:30'), at('18:00'), editor.now)).toBe(editor.now);
});

test('a pin that moves more than 300 m is worth recording', () => {
  const moved = (metres: number) => notablePinMoveM(shop, { ...shop, ...northOfShop(metres) });
  expect([300, 301].map(moved)).toEqual([null, 301]);
});
