// Records as a phone in Jakarta sends them. Each builder takes the fields that its test cares about.
import { randomUUID } from 'node:crypto';
import { instantAt } from '../../src/domain/days';
import { EARTH_RADIUS_M, radians } from '../../src/domain/geo';
import type { SentRecords } from '../../src/domain/operations';

export const ZONE = 'Asia/Jakarta';
export const TODAY = '2027-01-21';
export const TOMORROW = '2027-01-22';
export const SHOP = { lat: -6.2, lng: 106.8 };

export type SentVisit = Extract<SentRecords['visits'], { customerId: string }>;

/** The moment at which Jakarta's clocks show `time`. */
export const at = (time: string, day = TODAY) => instantAt(day, time, ZONE);

export const northOfShop = (metres: number) => ({
  ...SHOP,
  lat: SHOP.lat + metres / (EARTH_RADIUS_M * radians(1)),
});

export const aCustomer = (fields: Partial<SentRecords['customers']> = {}) => ({
  id: randomUUID(),
  name: 'Toko Sari',
  ...SHOP,
  ...fields,
});

export const aProduct = (fields: Partial<SentRecords['products']> = {}) => ({
  id: randomUUID(),
  name: 'Jasmine tea',
  unitPrice: '12.50',
  ...fields,
});

export const aClockIn = (fields: Partial<SentRecords['attendance']> = {}) => ({
  id: randomUUID(),
  inAt: at('08:00'),
  inLat: SHOP.lat,
  inLng: SHOP.lng,
  ...fields,
});

export const aVisit = (fields: Partial<SentVisit> = {}) => ({
  id: randomUUID(),
  customerId: randomUUID(),
  checkInAt: at('09:00'),
  checkInLat: SHOP.lat,
  checkInLng: SHOP.lng,
  ...fields,
});

export const aLine = (qty: number, { id, name, unitPrice }: ReturnType<typeof aProduct>) => ({
  productId: id,
  productName: name,
  qty,
  unitPrice,
  listPrice: unitPrice,
});

export const aPing = (time: string, metresNorth = 0, accuracyM = 10) => ({
  ...northOfShop(metresNorth),
  at: time,
  accuracyM,
  mocked: false,
});
