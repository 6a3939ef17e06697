import { minutesAgo } from '../support/teamOverHttp';
import { button, expect, field, openSection, shown, test } from './support/fixtures';

const SUMMARY = 'Two shops restocked';

async function submitReport(page) {
  await field(page, 'Summary').fill(SUMMARY);
  await button(page, 'Submit').click();
  await button(page, 'Submit and lock').click();
}

test('the report is prefilled with 2 visits', async ({ openApp, team: { admin } }) => {
  const customer = await admin.addCustomer();
  await admin.clockIn();
  await admin.addVisit(customer, { checkInAt: minutesAgo(90) });
  await admin.addVisit(customer);
  const page = await openApp(admin);
  await openSection(page, 'Daily report');
  await expect(page.getByRole('group', { name: 'Visits: 2' })).toBeVisible();
});

test('Submit locks the fields', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Daily report');
  await submitReport(page);
  await expect(shown(page, /^Counted at \d+:\d\d/)).toBeVisible();
  await expect(shown(page, SUMMARY)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('typed text is restored when the report is reopened', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Daily report');
  await field(page, 'Summary').pressSequentially(SUMMARY);
  await button(page, 'Back').click();
  await openSection(page, 'Daily report');
  await expect(field(page, 'Summary')).toHaveValue(SUMMARY);
});

test('a report submitted offline is pending until reconnection', async ({
  openApp,
  setOffline,
  team,
}) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Daily report');
  await setOffline(page, true);
  await submitReport(page);
  await expect(shown(page, 'Pending sync')).toBeVisible();
  await setOffline(page, false);
  await expect(shown(page, /Pending sync|Sync failed/)).toBeHidden();
});
