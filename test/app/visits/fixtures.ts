import type { Fix } from '../../../src/domain/geo';
import { foldText } from '../../../src/domain/text';
import { createDraft, type VisitDraft } from '../../../src/domain/visitDraft';
import { aProduct, aVisit, SHOP, ZONE } from '../../support/samples';

export const FIX_AT_SHOP: Fix = { ...SHOP, accuracyM: 10, mocked: false, weak: false };

export function createProduct(name: string, { sku = '', unitPrice = '12.50', active = true } = {}) {
  return {
    ...aProduct(),
    name,
    sku,
    unit: '',
    unitPrice,
    active,
    search: foldText(`${name} ${sku}`),
  };
}

/** Returns a draft whose steps are all valid, with `fields` overridden. */
export function createValidDraft(fields: Partial<VisitDraft> = {}): VisitDraft {
  const { id, customerId, checkInAt, checkInLat, checkInLng } = aVisit();
  const draft = createDraft({
    id,
    customerId,
    checkInAt,
    checkInLat,
    checkInLng,
    customerName: 'Toko Sari',
    customerLat: SHOP.lat,
    customerLng: SHOP.lng,
    timeZone: ZONE,
    status: 'in_progress',
    outcome: 'visited',
    checkInAccuracyM: 10,
    checkInMocked: false,
    checkInWeak: false,
    checkInPhoto: null,
    outOfRangeReason: '',
    checkOutAt: null,
    displayPhotos: ['photo'],
    displayScore: 4,
    summary: '',
    orderLines: [],
    expenseLines: [],
    stockLines: [],
  });
  return { ...draft, ...fields };
}
