// The manager's screens show cached responses, so these steps read records as the admin, and may
// write to a rep who no longer reports to the manager.
import { getRecordedAttendance } from '../../../src/domain/attendance';
import { addDays, instantAt, monthOf } from '../../../src/domain/days';
import { isUnreadByOwner } from '../../../src/domain/guidance';
import * as correctionActions from '../../../src/services/corrections/actions';
import { markCommentsRead, sendComment } from '../../../src/services/guidance/actions';
import { findRecords } from '../../../src/services/store/records';
import { TODAY, ZONE } from '../../support/samples';
import type { Context, Step } from '../context';
import { targets } from '../model';
import type { SimulatedPhone } from '../phone';
import { createOrderLines, pickOptional, toLineInput } from './inputs';

const getManagerPhone = ({ phones, manager }: Context) =>
  phones.find(({ user }) => user === manager)!;

function listAcceptedRepVisits({ model, manager }: Context) {
  return model
    .getSubmittedVisits()
    .filter(({ id, userId }) => model.acceptedVisitIds.has(id) && userId !== manager.id);
}

function writeComment(context: Context, phone: SimulatedPhone, visitId: string) {
  const { model } = context;
  const ownerId = model.visits.get(visitId)!.userId;
  const text = model.createText('comment');
  context.logStep(phone, `write "${text}" on visit ${visitId}`);
  phone.startAction(async (book) => {
    await sendComment(book, { refType: 'visit', refId: visitId, ownerId }, text);
    model.textWrites.push({ target: targets.comments(visitId), text, phoneName: phone.name });
  });
}

export const sendGuidance: Step = (context) => {
  const visit = pickOptional(context, listAcceptedRepVisits(context));
  if (visit) writeComment(context, getManagerPhone(context), visit.id);
};

/** Marks a comment as read, or replies if it is already read. */
export const answerGuidance: Step = async (context, phone) => {
  const comment = pickOptional(context, await findRecords(phone.sql, 'guidance', 'ORDER BY key'));
  if (!comment) return;
  if (!isUnreadByOwner(comment)) return writeComment(context, phone, comment.refId);
  context.logStep(phone, `read "${comment.text}"`);
  phone.startAction((book) => markCommentsRead(book, [comment.id]));
};

export const correctOrder: Step = async (context) => {
  const { model, adminApi } = context;
  const orders = listAcceptedRepVisits(context).filter(({ orderLines }) => orderLines.length > 0);
  const order = pickOptional(context, orders);
  if (!order) return;
  const visit = await adminApi.visit(order.id);
  const lines = createOrderLines(context);
  const text = model.createText('correction');
  const phone = getManagerPhone(context);
  context.logStep(phone, `apply "${text}" with ${lines.length} lines to visit ${visit.id}`);
  phone.startAction(async (book) => {
    const orderLines = lines.map((line) => toLineInput(context, line));
    await correctionActions.correctOrder(book, visit, { orderLines, reason: text });
    model.correctedLines.set(text, lines);
    const target = targets.orderCorrections(visit.id);
    model.textWrites.push({ target, text, phoneName: phone.name });
  });
};

/** Moves a rep's clock-in, or adds a day that has none. */
export const correctAttendance: Step = async (context) => {
  const { model, random, adminApi, reps, server } = context;
  const { id: userId, name } = random.pickItem(reps);
  const { items } = await adminApi.workedMonth({ userId, month: monthOf(TODAY) });
  const day = pickOptional(context, items)?.attendance ?? null;
  const { date, timeZone } = day ?? { date: addDays(TODAY, -1), timeZone: ZONE };
  const inAt = instantAt(date, `06:${random.nextInteger(10, 59)}`, timeZone);
  const outAt = day && getRecordedAttendance(day) ? null : instantAt(date, '17:00', timeZone);
  const phone = getManagerPhone(context);
  if (Date.parse(outAt ?? inAt) > Math.min(server.clock.now(), phone.clock.now())) return;

  const text = model.createText('correction');
  context.logStep(phone, `apply "${text}" to the day ${date} of ${name}`);
  phone.startAction(async (book) => {
    const correction = { userId, date, timeZone, inAt, outAt, reason: text };
    await correctionActions.correctAttendance(book, day, correction);
    const target = targets.attendanceCorrections(correction);
    model.textWrites.push({ target, text, phoneName: phone.name });
  });
};
