// Compares what the office sees of visits, orders and photos with the reference model.
import assert from 'node:assert/strict';
import { monthOf } from '../../../src/domain/days';
import type { OrderLine, Visit } from '../../../src/domain/visits';
import { widthOf } from '../../support/jpeg';
import type { Context } from '../context';
import { formatCents, sumLineCents, type ExpectedLine, type ExpectedVisit } from '../model';
import { takeOrderBatch } from '../steps/office';

function summarizeStoredVisit(visit: Visit) {
  const { id, userId, customerId, date } = visit;
  if (visit.status !== 'submitted') return { id, userId, customerId, date };
  const formatLine = (line: OrderLine) => `${line.productId} ${line.qty} x ${line.unitPrice}`;
  return {
    id,
    userId,
    customerId,
    date,
    submittedLines: (visit.orderCorrections[0]?.previousLines ?? visit.orderLines).map(formatLine),
    finalLines: visit.orderLines.map(formatLine),
    orderTotal: visit.orderTotal,
    expenses: visit.expenseLines.map(({ amount }) => amount),
    stockCounts: visit.stockLines.map(({ qty }) => qty),
    photoIds: visit.displayPhotos,
  };
}

function summarizeExpectedVisit(visit: ExpectedVisit, finalLines: ExpectedLine[]) {
  const { id, userId, customerId, date, stockCounts, photoIds } = visit;
  if (visit.state !== 'submitted') return { id, userId, customerId, date };
  const formatLine = ({ productId, qty, priceCents }: ExpectedLine) =>
    `${productId} ${qty} x ${formatCents(priceCents)}`;
  return {
    id,
    userId,
    customerId,
    date,
    submittedLines: visit.orderLines.map(formatLine),
    finalLines: finalLines.map(formatLine),
    orderTotal: formatCents(sumLineCents(finalLines)),
    expenses: visit.expenseCents.map(formatCents),
    stockCounts,
    photoIds,
  };
}

/** The server has each visit that was not discarded, once and as entered, and no other visit. */
export async function assertVisitsStoredOnce({ model, adminApi }: Context) {
  // A schedule has too few steps to fill more than one page.
  const { items } = await adminApi.visits({});
  const expectedVisits = [...model.visits.values()].filter(({ state }) => state !== 'discarded');
  for (const expected of expectedVisits) {
    const stored = items.find(({ id }) => id === expected.id);
    assert(stored, `The server lacks the ${expected.state} visit ${expected.id}`);
    assert.deepEqual(
      summarizeStoredVisit(stored),
      summarizeExpectedVisit(expected, model.getFinalLines(expected)),
    );
  }
  assert.equal(
    items.length,
    expectedVisits.length,
    `The server has ${items.length} visits; expected ${expectedVisits.length}`,
  );
}

export async function assertDayTotalsMatch({ model, adminApi, manager, reps }: Context) {
  for (const { id: userId } of [manager, ...reps]) {
    const visits = model.getSubmittedVisits().filter((visit) => visit.userId === userId);
    for (const month of new Set(visits.map(({ date }) => monthOf(date)))) {
      const { items } = await adminApi.workedMonth({ userId, month });
      for (const { attendance, counts } of items) {
        const { date } = attendance;
        const dayVisits = visits.filter((visit) => visit.date === date);
        const cents = sumLineCents(dayVisits.flatMap((visit) => model.getFinalLines(visit)));
        assert.deepEqual(
          { date, visitCount: counts.visits, orderTotal: counts.orderTotal },
          { date, visitCount: dayVisits.length, orderTotal: formatCents(cents) },
        );
      }
    }
  }
}

export async function assertPhotosStored({ model, adminApi }: Context) {
  const visitPhotoIds = model.getSubmittedVisits().flatMap(({ photoIds }) => photoIds);
  for (const id of [...model.selfieIds, ...visitPhotoIds]) {
    const jpeg = await adminApi.downloadPhoto(id).catch((cause) => {
      throw new Error(`The server lacks photo ${id}`, { cause });
    });
    assert.equal(await widthOf(jpeg), model.photoWidths.get(id), `Photo ${id} is another image`);
  }
}

/** Each order is in exactly one of the office's batches. A correction adds entries, so it is skipped. */
export async function assertOrdersBatchedOnce(context: Context) {
  const { model, server, team } = context;
  await takeOrderBatch(context);
  const entries = await server.db
    .selectFrom('orderBatchEntries')
    .select('visitId')
    .where('teamId', '=', team.id)
    .execute();
  for (const visit of model.getSubmittedVisits()) {
    if (model.getFinalLines(visit) !== visit.orderLines) continue;
    const entryCount = entries.filter(({ visitId }) => visitId === visit.id).length;
    const expectedCount = visit.orderLines.length > 0 ? 1 : 0;
    assert.equal(entryCount, expectedCount, `Visit ${visit.id} is in ${entryCount} order batches`);
  }
}
