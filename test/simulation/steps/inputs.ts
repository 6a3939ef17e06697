// Random values as a user would enter them.
import type { Fix } from '../../../src/domain/geo';
import { keepPhoto } from '../../../src/services/photos';
import { findRecords } from '../../../src/services/store/records';
import { aJpeg } from '../../support/jpeg';
import { northOfShop } from '../../support/samples';
import type { Context } from '../context';
import { formatCents, type ExpectedLine } from '../model';
import type { SimulatedPhone } from '../phone';

const jpegsByWidth = new Map<number, Uint8Array>();

/** Encodes the photos in advance, because an action must not wait for anything outside the phone. */
export async function preparePhotos(count: number) {
  for (let width = jpegsByWidth.size + 1; width <= count; width++)
    jpegsByWidth.set(width, await aJpeg(width));
}

/** Returns the id of the phone's unattached photo, or else stores a new photo. */
export async function obtainPhoto({ model }: Context, phone: SimulatedPhone) {
  const { unattachedPhotoId } = phone;
  phone.unattachedPhotoId = null;
  if (unattachedPhotoId) return unattachedPhotoId;
  const width = model.photoWidths.size + 1;
  const id = await keepPhoto(phone.book, jpegsByWidth.get(width)!);
  model.photoWidths.set(id, width);
  return id;
}

/** Returns a random item, or undefined if `items` is empty. */
export function pickOptional<T>({ random }: Context, items: readonly T[]) {
  return items.length > 0 ? random.pickItem(items) : undefined;
}

export async function pickCustomer(context: Context, phone: SimulatedPhone) {
  return pickOptional(context, await findRecords(phone.sql, 'customers', 'ORDER BY key'));
}

export function createFix({ random }: Context): Fix {
  return { ...northOfShop(random.nextInteger(0, 600)), accuracyM: 10, mocked: false, weak: false };
}

export function createOrderLines({ random, products }: Context): ExpectedLine[] {
  return random.pickItems(products, random.nextInteger(0, products.length)).map(({ id }) => ({
    productId: id,
    qty: random.nextInteger(1, 999),
    priceCents: random.nextInteger(1, 9_999_999),
  }));
}

export function toLineInput({ products }: Context, { productId, qty, priceCents }: ExpectedLine) {
  const { name, unitPrice } = products.find(({ id }) => id === productId)!;
  return {
    productId,
    productName: name,
    qty,
    listPrice: unitPrice,
    unitPrice: formatCents(priceCents),
  };
}
