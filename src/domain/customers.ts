import { z } from 'zod';
import { getEarlierInstant, getLaterInstant, type Instant } from './days';
import * as field from './fields';
import { metresBetween, pinOf } from './geo';
import { LIMITS } from './limits';
import { FieldProblem } from './problems';

export const customerSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  ownerId: z.string(),
  code: z.string(),
  name: z.string(),
  contact: z.string(),
  phone: z.string(),
  address: z.string(),
  lat: z.number().nullable().describe('Null only for an imported customer that still needs a pin.'),
  lng: z.number().nullable(),
  categoryId: z.string().nullable(),
  gradeId: z.string().nullable(),
  notes: z.string(),
  archived: z.boolean(),
  lastVisitAt: z.string().nullable(),
  createdBy: z.string().nullable().describe('Who added it in the form; null for an import.'),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Customer = z.infer<typeof customerSchema>;

export const customerFields = {
  name: field.name,
  code: field.text(LIMITS.code),
  contact: field.text(LIMITS.name),
  phone: field.phone,
  address: field.text(LIMITS.address),
  lat: field.latitude,
  lng: field.longitude,
  categoryId: field.id.nullable(),
  gradeId: field.id.nullable(),
  notes: field.freeText,
};

/** The id and the fields to set. `deleted: true` deletes. */
export const customerInputSchema = z
  .object({
    ...customerFields,
    ownerId: field.id,
    archived: z.boolean(),
    createdAt: field.instant,
    deleted: z.boolean(),
  })
  .partial()
  .extend({ id: field.id });
export type CustomerInput = z.infer<typeof customerInputSchema>;

interface Editor {
  teamId: string;
  userId: string;
  now: Instant;
}

/** The values of a new customer's fields that its creator did not set. */
export function createCustomerDefaults({
  teamId,
  userId,
  now,
}: Editor): Omit<Customer, 'id' | 'name' | 'updatedAt'> {
  return {
    teamId,
    ownerId: userId,
    code: '',
    contact: '',
    phone: '',
    address: '',
    lat: null,
    lng: null,
    categoryId: null,
    gradeId: null,
    notes: '',
    archived: false,
    lastVisitAt: null,
    createdBy: userId,
    createdAt: now,
  };
}

export function applyCustomer(
  stored: Customer | null,
  input: CustomerInput,
  editor: Editor,
): Customer {
  const { now } = editor;
  const { deleted: _deleted, createdAt = now, ...fields } = input;
  const name = fields.name ?? stored?.name;
  if (name === undefined) throw new FieldProblem('name', { rule: 'required' });

  const needsWholePin = !stored || fields.lat !== undefined || fields.lng !== undefined;
  if (needsWholePin && !pinOf(fields))
    throw new FieldProblem(fields.lat === undefined ? 'lat' : 'lng', { rule: 'pin' });

  const base = stored ?? {
    ...createCustomerDefaults(editor),
    createdAt: getEarlierInstant(createdAt, now),
  };
  return { ...base, ...fields, name, updatedAt: now };
}

/** `lastVisitAt` never moves back and never lies in the future. */
export function lastVisitAfter(current: Instant | null, visitedAt: Instant, now: Instant): Instant {
  const capped = getEarlierInstant(visitedAt, now);
  return getLaterInstant(current ?? capped, capped);
}

/** A pin that was moved far enough to show to the mover's manager. */
export const pinMoveSchema = z.object({
  id: z.string(),
  userId: z.string(),
  customerId: z.string(),
  date: z.string(),
  at: z.string(),
  fromLat: z.number(),
  fromLng: z.number(),
  toLat: z.number(),
  toLng: z.number(),
  distanceM: z.number(),
});
export type PinMove = z.infer<typeof pinMoveSchema>;

const NOTABLE_PIN_MOVE_M = 300;

/** How far the pin moved, if that is far enough to record. */
export function notablePinMoveM(before: Customer, after: Customer): number | null {
  const [from, to] = [pinOf(before), pinOf(after)];
  const metres = from && to ? Math.round(metresBetween(from, to)) : 0;
  return metres > NOTABLE_PIN_MOVE_M ? metres : null;
}
