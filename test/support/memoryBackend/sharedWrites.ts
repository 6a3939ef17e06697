// Writes to what a team shares, and what a manager writes for someone else.
import { randomUUID } from 'node:crypto';
import { leadsPeople } from '../../../src/domain/access';
import { applyProduct } from '../../../src/domain/catalogue';
import { applyCustomer, notablePinMoveM } from '../../../src/domain/customers';
import { dayOf } from '../../../src/domain/days';
import type { CheckedRecords } from '../../../src/domain/operations';
import { applyPlanItem } from '../../../src/domain/plans';
import { FieldProblem, Problem } from '../../../src/domain/problems';
import { mustSee, sees, standingFields, type Write } from './write';

export function customers(write: Write, input: CheckedRecords['customers']) {
  const { ledger, user, zone, now, at } = write;
  const stored = ledger.get('customers', input.id);
  if (input.deleted) {
    if (ledger.find('visits', { customerId: input.id })) throw new Problem('customer_has_visits');
    if (stored) ledger.put('customers', stored, { removed: true });
    return;
  }
  if (input.ownerId && !ledger.get('members', input.ownerId))
    throw new Problem('not_found', { field: 'ownerId' });

  const before = stored ?? ledger.get('customers', input.id, { removed: true });
  const editor = { teamId: user.teamId, userId: user.id, now };
  const customer = applyCustomer(before, standingFields(write, input), editor);
  customer.categoryId = ledger.get('categories', customer.categoryId ?? '')?.id ?? null;
  customer.gradeId = ledger.get('grades', customer.gradeId ?? '')?.id ?? null;
  // A customer that a visit brought in gets its author when its own record catches up.
  if (customer.createdBy === null && input.name && input.lat !== undefined)
    Object.assign(customer, { createdBy: user.id, ownerId: input.ownerId ?? user.id });
  ledger.put('customers', customer, { removed: before !== stored });

  const distanceM = before && notablePinMoveM(before, customer);
  if (!distanceM) return;
  ledger.put('pinMoves', {
    id: randomUUID(),
    userId: user.id,
    customerId: customer.id,
    date: dayOf(at, zone),
    at,
    fromLat: before.lat!,
    fromLng: before.lng!,
    toLat: customer.lat!,
    toLng: customer.lng!,
    distanceM,
  });
}

export function products(write: Write, input: CheckedRecords['products']) {
  const { ledger, user } = write;
  if (user.role !== 'admin') throw new Problem('admins_only');
  const namesake = input.sku ? ledger.find('products', { sku: input.sku }) : null;
  if (namesake && namesake.id !== input.id)
    throw new Problem('taken', { field: 'sku', value: namesake.sku });
  const stored = ledger.get('products', input.id);
  ledger.put('products', applyProduct(stored, standingFields(write, input), user.teamId));
}

export function plans(write: Write, input: CheckedRecords['plans']) {
  const { ledger, user } = write;
  const { userId = user.id, date, customerId } = input;
  mustSee(write, userId);
  const stored =
    date && customerId
      ? ledger.find('plans', { userId, date, customerId })
      : ledger.get('plans', input.id ?? '');
  if (input.deleted) {
    if (stored && sees(write, stored.userId) && stored.status !== 'visited')
      ledger.put('plans', stored, { removed: true });
    return;
  }
  if (!ledger.get('customers', input.customerId))
    throw new Problem('not_found', { field: 'customerId' });
  const places = ledger.all('plans', { userId, date }).map(({ seq }) => seq);
  const stop = applyPlanItem(stored, input, {
    newId: randomUUID(),
    userId,
    editorId: user.id,
    nextSeq: Math.max(0, ...places) + 1,
    visited: ledger.find('visits', { userId, date, customerId, status: 'submitted' }) !== null,
  });
  ledger.put('plans', stop);
}

export function targets(write: Write, input: CheckedRecords['targets']) {
  const { userId, month } = input;
  mustSee(write, userId);
  if (!leadsPeople(write.user)) throw new Problem('managers_only');
  const id = write.ledger.find('targets', { userId, month })?.id ?? input.id ?? randomUUID();
  write.ledger.put('targets', { ...input, id });
}

export function guidance(write: Write, input: CheckedRecords['guidance']) {
  const { ledger, user, at } = write;
  const stored = ledger.get('guidance', input.id);
  if (stored) {
    if (!sees(write, stored.userId)) throw new Problem('not_found', { field: 'id' });
    if (stored.userId === user.id && input.read) ledger.put('guidance', { ...stored, read: true });
    return;
  }
  const { id, refType, refId, text } = input;
  if (!refType) throw new FieldProblem('refType', { rule: 'required' });
  if (!refId) throw new FieldProblem('refId', { rule: 'required' });
  if (!text) throw new FieldProblem('text', { rule: 'required' });
  const about = ledger.get(`${refType}s`, refId);
  if (!about || !sees(write, about.userId)) throw new Problem('not_found', { field: 'refId' });
  if (about.userId === user.id && !ledger.find('guidance', { refType, refId }))
    throw new Problem('managers_only');
  const comment = { id, refType, refId, text, read: false, createdAt: at };
  ledger.put('guidance', { ...comment, authorId: user.id, userId: about.userId });
}
