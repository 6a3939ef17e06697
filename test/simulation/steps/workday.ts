import { addDays, toInstant } from '../../../src/domain/days';
import * as attendanceActions from '../../../src/services/attendance/actions';
import * as reportActions from '../../../src/services/reports/actions';
import { readOwnReport } from '../../../src/services/reports/reads';
import { processPositions } from '../../../src/services/tracking';
import { readOpenVisit } from '../../../src/services/visits/openVisit';
import { readAttendance } from '../../../src/services/workday';
import { aPing } from '../../support/samples';
import type { Step } from '../context';
import { getDayKey, targets } from '../model';
import type { SimulatedPhone } from '../phone';
import { createFix, obtainPhoto } from './inputs';

export async function readAttendanceState(phone: SimulatedPhone) {
  const now = toInstant(phone.clock.now());
  const day = await readAttendance(phone.sql, phone.user.id, await phone.readToday(), now);
  return day?.state ?? 'not_in';
}

export const clockIn: Step = async (context, phone) => {
  const { model, random } = context;
  const date = await phone.readToday();
  const inAt = toInstant(phone.clock.now());
  context.logStep(phone, `clock in on ${date}`);
  phone.startAction(async (book) => {
    const selfieId = random.nextBoolean(0.25) ? await obtainPhoto(context, phone) : null;
    await attendanceActions.clockIn(book, createFix(context), selfieId);
    model.clockIns.push({ userId: book.userId, date, inAt });
    if (selfieId) model.selfieIds.push(selfieId);
  });
};

export const clockOut: Step = async (context, phone) => {
  if ((await readAttendanceState(phone)) !== 'in' || (await readOpenVisit(phone.sql))) return;
  const date = await phone.readToday();
  context.logStep(phone, `clock out on ${date}`);
  phone.startAction(async (book) => {
    await attendanceActions.clockOut(book, createFix(context));
    context.model.clockOutDayKeys.add(getDayKey({ userId: book.userId, date }));
  });
};

export const recordPosition: Step = (context, phone) => {
  const ping = aPing(toInstant(phone.clock.now()), context.random.nextInteger(0, 3_000));
  context.logStep(phone, 'record a position');
  phone.startAction(() => processPositions(phone.device, [ping]));
};

export const submitReport: Step = async (context, phone) => {
  const { model, random } = context;
  const date = addDays(await phone.readToday(), random.pickItem([0, 0, -1]));
  if ((await readOwnReport(phone.sql, phone.user.id, date)).submitted) return;
  const text = model.createText('report');
  context.logStep(phone, `submit "${text}" for ${date}`);
  phone.startAction(async (book) => {
    await reportActions.submitReport(book, date, { summary: text, problems: '', tomorrow: '' });
    const target = targets.report({ userId: book.userId, date });
    model.textWrites.push({ target, text, phoneName: phone.name });
  });
};
