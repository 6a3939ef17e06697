// What the admin and the server do. Their connection is reliable.
import assert from 'node:assert/strict';
import { runScheduledWork } from '../../../server/src/schedule';
import { operation } from '../../support/calls';
import { ZONE } from '../../support/samples';
import type { Context } from '../context';
import { formatCents } from '../model';

export async function changeReportingLine(context: Context) {
  const { model, random, adminApi, admin, manager, reps } = context;
  const rep = random.pickItem(reps);
  const newManager = model.managerIds.get(rep.id) === manager.id ? admin : manager;
  context.logStep(admin, `move ${rep.name} under ${newManager.name}`);
  await adminApi.changeMember(rep.id, { managerId: newManager.id });
  model.managerIds.set(rep.id, newManager.id);
}

export async function changeTimeZone({ random, adminApi, admin, reps, logStep }: Context) {
  const rep = random.pickItem(reps);
  const timeZone = random.pickItem([ZONE, 'Asia/Jayapura', 'Asia/Kolkata', 'America/Lima']);
  logStep(admin, `set the time zone of ${rep.name} to ${timeZone}`);
  await adminApi.changeMember(rep.id, { timeZone });
}

export async function changeProduct({ random, adminApi, admin, products, logStep }: Context) {
  const { id, name } = random.pickItem(products);
  const unitPrice = formatCents(random.nextInteger(1, 9_999));
  const active = random.nextBoolean(0.5);
  logStep(admin, `set product ${name} to ${unitPrice}, active: ${active}`);
  await adminApi.push({ operations: [operation('products', { id, unitPrice, active })] });
}

export async function takeOrderBatch({ random, adminApi, admin, logStep }: Context) {
  logStep(admin, 'take an order batch');
  await adminApi.createOrderBatch(random.nextUuid()).catch((error) => {
    if (error.body?.code !== 'no_waiting_orders') throw error;
  });
}

export async function runServerSchedule({ server, logStep }: Context) {
  logStep({ name: 'server' }, 'run the scheduled work');
  await runScheduledWork(server, assert.ifError);
}
