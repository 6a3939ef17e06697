import { monthOf } from '../../src/domain/days';
import { metresNorth, minutesAgo } from '../support/teamOverHttp';
import { button, expect, openSection, shown } from './support/fixtures';
import { checkOut, completeDisplayStep, startVisit, test as base } from './support/visitActions';

const test = base.extend({
  /** The manager of `rep`. Both joined by invite. */
  manager: async ({ team, rep }, provide) => {
    const manager = await team.join('Budi Santoso', { role: 'manager' });
    await team.admin.call('PATCH', `/members/${rep.id}`, { managerId: manager.id });
    await provide(manager);
  },
});

const getRepCard = (page) => button(page, /^Dewi Lestari · .* today/);

test('a submitted visit reaches the open Team screen, which shows 2 visits against the target', async ({
  openApp,
  team,
  manager,
  rep,
  shop,
}) => {
  await manager.post('/targets', { userId: rep.id, month: monthOf(team.today), visits: 40 });
  await rep.addVisit(shop);
  const managerPage = await openApp(manager);
  await openSection(managerPage, 'Team');
  const repPage = await openApp(rep);

  await startVisit(repPage, shop.name);
  await completeDisplayStep(repPage);
  await expect(getRepCard(managerPage)).toContainText(/At Toko Sari since.*1 visit today/);
  await checkOut(repPage);
  await expect(getRepCard(managerPage)).toContainText(/2 visits today\s*2 \/ 40 this month/);
});

test('Home, Attendance, an unsubmitted Daily report and Team show the same counts', async ({
  openApp,
  manager,
  rep,
  shop,
  addEarlierVisit,
}) => {
  await addEarlierVisit();
  await rep.addVisit(shop, { checkInAt: minutesAgo(38) });
  await rep.post('/pings', { pings: [{ ...metresNorth(1_500), at: minutesAgo(32) }] });
  // Resending the workday with `outAt` clocks out, 150 minutes after the clock-in.
  const { inAt } = await rep.clockIn();
  await rep.clockIn({ outAt: new Date(Date.parse(inAt) + 150 * 60_000).toISOString() });
  const expectedCounts = [
    'Visits: 2',
    'Orders: 1',
    'Total: $45.50',
    'Distance: 1.5 km',
    'Hours: 2.50 h',
  ];
  async function expectCounts(page, names) {
    for (const name of names)
      await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }

  const repPage = await openApp(rep);
  await test.step('Home', async () => {
    await expect(button(repPage, '$45.50 1 order today')).toBeVisible();
    await expect(repPage.getByRole('progressbar', { name: 'Visits' })).toContainText('2 ·');
  });
  for (const sectionName of ['Attendance', 'Daily report']) {
    await test.step(sectionName, async () => {
      await openSection(repPage, sectionName);
      await expectCounts(repPage, expectedCounts);
      await button(repPage, 'Back').click();
    });
  }
  await test.step('Team', async () => {
    const managerPage = await openApp(manager);
    await openSection(managerPage, 'Team');
    await expectCounts(managerPage, ['Visits today: 2', 'Ordered: $45.50']);
    await getRepCard(managerPage).click();
    await expectCounts(managerPage, expectedCounts);
  });
});

test("a rep who moves to another manager disappears from the former manager's open screens", async ({
  openApp,
  setOffline,
  expectedErrors,
  team,
  manager,
  rep,
  addEarlierVisit,
}) => {
  expectedErrors.push(/404/);
  await addEarlierVisit();
  const page = await openApp(manager);
  await openSection(page, 'Team');
  await getRepCard(page).click();
  await expect(button(page, /^1 Toko Sari/)).toBeVisible();

  await team.admin.call('PATCH', `/members/${rep.id}`, { managerId: team.admin.id });
  await expect(shown(page, 'Not in your team')).toBeVisible();
  // This locator also matches the covered Team screen, which does not poll.
  await expect(page.getByText(rep.name)).toHaveCount(0);
  await expect(page.getByText('Nobody reports to you yet')).toBeAttached();
  await setOffline(page, true);
  await button(page, 'Back').click();
  await expect(shown(page, 'Nobody reports to you yet')).toBeVisible();
});
