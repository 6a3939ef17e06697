// Compares the server's other records with the reference model.
import assert from 'node:assert/strict';
import type { Collection } from '../../../src/domain/feed';
import type { Context } from '../context';
import { EDITED_CUSTOMER_FIELDS, getDayKey, getStopKey, targets } from '../model';

function selectRows<C extends Collection>({ server, team }: Context, table: C) {
  return server.db.selectFrom(table).selectAll().where('teamId', '=', team.id).execute();
}

/** Each phone's writes to a target were accepted, in the order in which they were entered. */
export function assertWritesAccepted({ model, phones }: Context) {
  const isDeletedCustomer = (target: string) =>
    [...model.deletedCustomerIds].some((id) => target.includes(id));
  for (const target of new Set(model.textWrites.map((write) => write.target))) {
    if (model.hasRefusal(target) || isDeletedCustomer(target)) continue;
    for (const { name } of phones) {
      const writes = model.getWrites(target).filter(({ phoneName }) => phoneName === name);
      const texts = writes.map(({ text }) => text);
      const acceptedTexts = model.getAcceptedTexts(target).filter((text) => texts.includes(text));
      assert.deepEqual({ [target]: acceptedTexts }, { [target]: texts });
    }
  }
}

/** Each accepted report, comment and correction is stored once. */
export async function assertTextsStoredOnce(context: Context) {
  const { model } = context;
  const storedTexts: string[] = [];
  for (const report of await selectRows(context, 'reports'))
    storedTexts.push(`${targets.report(report)} ${report.summary}`);
  for (const { refId, text } of await selectRows(context, 'guidance'))
    storedTexts.push(`${targets.comments(refId)} ${text}`);
  for (const { id, orderCorrections } of await selectRows(context, 'visits'))
    for (const { reason } of orderCorrections)
      storedTexts.push(`${targets.orderCorrections(id)} ${reason}`);
  for (const day of await selectRows(context, 'attendance'))
    for (const { reason } of day.corrections)
      storedTexts.push(`${targets.attendanceCorrections(day)} ${reason}`);

  const expectedTexts = model.textWrites
    .filter(({ target }) => !target.startsWith('customers/'))
    .filter(({ target, text }) => model.getAcceptedTexts(target).includes(text))
    .map(({ target, text }) => `${target} ${text}`);
  assert.deepEqual(storedTexts.sort(), expectedTexts.sort());
}

/** Each field has the last edit that reached the server, and only a visit undoes a deletion. */
export async function assertCustomersMerged(context: Context) {
  const { model } = context;
  const rows = await selectRows(context, 'customers');
  for (const id of model.customerIds) {
    const row = rows.find((customer) => customer.id === id && !customer.deleted);
    if (model.deletedCustomerIds.has(id)) {
      if (!model.hasCheckIn(id)) assert(!row, `The deleted customer ${id} exists`);
      if (model.getSubmittedVisits().some(({ customerId }) => customerId === id))
        assert(row, `The visited customer ${id} is deleted`);
      continue;
    }
    assert(row, `The server lacks customer ${id}`);
    for (const field of EDITED_CUSTOMER_FIELDS) {
      const lastText = model.getAcceptedTexts(targets.customerField(id, field)).at(-1);
      if (lastText) assert.deepEqual({ id, [field]: row[field] }, { id, [field]: lastText });
    }
  }
}

/** Each day has its earliest clock-in, and a real clock-out if one was entered. */
export async function assertAttendanceMerged(context: Context) {
  const { clockIns, clockOutDayKeys } = context.model;
  const rows = await selectRows(context, 'attendance');
  for (const key of new Set(clockIns.map(getDayKey))) {
    const row = rows.find((day) => getDayKey(day) === key);
    assert(row, `The server lacks the day ${key}`);
    const times = clockIns.filter((day) => getDayKey(day) === key).map(({ inAt }) => inAt);
    assert.deepEqual(
      { key, inAt: (row.recordedTimes ?? row).inAt, hasClockOut: row.outLat !== null },
      { key, inAt: times.sort()[0], hasClockOut: clockOutDayKeys.has(key) },
    );
  }
}

/** Each stop that was never removed exists, and is `visited` exactly if it has a submitted visit. */
export async function assertStopsStored(context: Context) {
  const { model } = context;
  const rows = (await selectRows(context, 'plans')).filter(({ deleted }) => !deleted);
  const storedKeys = new Set(rows.map(getStopKey));
  for (const [key, customerId] of model.stops) {
    if (model.optionalStopKeys.has(key) || model.deletedCustomerIds.has(customerId)) continue;
    assert(storedKeys.has(key), `The server lacks the stop ${key}`);
  }
  const visitedKeys = new Set(model.getSubmittedVisits().map(getStopKey));
  for (const row of rows) {
    const key = getStopKey(row);
    assert.equal(row.status === 'visited', visitedKeys.has(key), `Stop ${key} is ${row.status}`);
  }
}
