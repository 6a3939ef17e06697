import { addDays } from '../../../src/domain/days';
import * as planActions from '../../../src/services/plans/actions';
import { findRecords } from '../../../src/services/store/records';
import type { Step } from '../context';
import { getStopKey } from '../model';
import { pickCustomer, pickOptional } from './inputs';

/** A rep adds to their own plan, and the manager to a rep's. */
export const addStop: Step = async (context, phone) => {
  const { model, random, manager, reps } = context;
  const customer = await pickCustomer(context, phone);
  if (!customer) return;
  const { id: userId, name } = phone.user === manager ? random.pickItem(reps) : phone.user;
  const date = addDays(await phone.readToday(), random.pickItem([0, 0, 1]));
  context.logStep(phone, `plan customer ${customer.id} for ${name} on ${date}`);
  phone.startAction(async (book) => {
    await planActions.addStops(book, { userId, dates: [date], customerIds: [customer.id] });
    model.stops.set(getStopKey({ userId, date, customerId: customer.id }), customer.id);
  });
};

export const editStop: Step = async (context, phone) => {
  const stops = await findRecords(phone.sql, 'plans', 'ORDER BY seq DESC, key');
  const stop = pickOptional(context, stops);
  if (!stop) return;
  const edit = context.random.pickItem(['skip', 'remove', 'reorder']);
  context.logStep(phone, `${edit} the stop at customer ${stop.customerId} on ${stop.date}`);
  phone.startAction(async (book) => {
    if (edit === 'skip') return planActions.skipStop(book, stop, 'Road closed');
    const dayStops = stops.filter(({ date }) => date === stop.date);
    if (edit === 'reorder') return planActions.reorderStops(book, dayStops);
    await planActions.removeStop(book, stop);
    context.model.optionalStopKeys.add(getStopKey(stop));
  });
};
