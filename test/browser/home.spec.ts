import { randomUUID } from 'node:crypto';
import { addDays, instantAt, monthOf } from '../../src/domain/days';
import { metresNorth } from '../support/teamOverHttp';
import { button, expect, field, shown, test } from './support/fixtures';

test('the admin of an empty team sees the first steps', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await button(page, /^Add a customer/).click();
  await expect(page).toHaveURL(/customer-form/);
});

test('the headline card shows the first unvisited stop', async ({
  openApp,
  team: { admin, today },
}) => {
  const visitedCustomer = await admin.addCustomer();
  const nextCustomer = await admin.addCustomer({ name: 'Berkah Mart', ...metresNorth(650) });
  for (const { id } of [visitedCustomer, nextCustomer])
    await admin.post('/plans', { date: today, customerId: id });
  await admin.clockIn();
  await admin.addVisit(visitedCustomer);
  const page = await openApp(admin);
  await expect(page.getByRole('heading', { name: 'Berkah Mart' })).toBeVisible();
  await expect(shown(page, 'Next stop · 650 m')).toBeVisible();
});

test('each target bar shows its progress or "No target"', async ({ openApp, team }) => {
  const rep = await team.join('Dewi Lestari');
  await team.admin.post('/targets', { userId: rep.id, month: monthOf(team.today), visits: 4 });
  await rep.clockIn();
  await rep.addVisit(await team.admin.addCustomer());
  const page = await openApp(rep);
  await expect(page.getByRole('progressbar')).toHaveText([/1 \/ 4$/, /No target$/, /No target$/]);
});

test('unread guidance leaves Home after it is opened', async ({ openApp, team }) => {
  const rep = await team.join('Dewi Lestari');
  const report = await rep.post('/reports', { date: team.today });
  await team.admin.post('/guidance', {
    id: randomUUID(),
    userId: rep.id,
    refType: 'report',
    refId: report.id,
    text: 'Start with the north side',
  });
  const page = await openApp(rep);
  await button(page, /Start with the north side/).click();
  await expect(shown(page, 'Guidance')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Today’s plan')).toBeVisible();
  await expect(button(page, /Start with the north side/)).toBeHidden();
});

test("Home links to yesterday's unwritten report", async ({ openApp, team }) => {
  const yesterday = addDays(team.today, -1);
  await team.admin.clockIn({ inAt: instantAt(yesterday, '08:00', team.timeZone) });
  const page = await openApp(team.admin);
  await button(page, /^Write yesterday’s report/).click();
  await expect(page).toHaveURL(`/app/report/${yesterday}`);
  await expect(field(page, 'Summary')).toBeEditable();
});
