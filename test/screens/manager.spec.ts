import {
  button,
  expect,
  field,
  openSection,
  shown,
  test as base,
} from '../browser/support/fixtures';
import { auditScreen } from './support/auditScreen';
import { seedManagedTeam } from './support/managedTeam';

const closeSheet = (page) => button(page.getByRole('dialog'), 'Close').click();
const goBack = (page) => button(page, 'Back').click();
const getRepCard = (page) => button(page, /^Raden .* today/);

const test = base.extend({
  managerPage: async ({ team, openApp }, provide) => {
    const { manager } = await seedManagedTeam(team);
    await provide(await openApp(manager));
  },
});

test('Team, its map and the flags pass the audit', async ({ managerPage: page }) => {
  const pinMoveRow = button(page, /^Moved the shop’s pin/);
  await openSection(page, 'Team');
  await pinMoveRow.waitFor();
  await auditScreen(page, 'team');

  await button(page, 'Show everyone on a map').click();
  await shown(page, /1 of 1 on the map/).waitFor();
  await auditScreen(page, 'team-map');
  await goBack(page);

  await button(page, 'See all flags').click();
  await button(page, /^Mark as seen: Out of range/).waitFor();
  await auditScreen(page, 'flags');

  await pinMoveRow.click();
  await button(page, 'Open customer').waitFor();
  await auditScreen(page, 'pin-move');
});

test("a member's day and its corrections pass the audit", async ({ managerPage: page }) => {
  await openSection(page, 'Team');
  await getRepCard(page).click();
  await button(page, 'Correct times').waitFor();
  await auditScreen(page, 'member-day');

  await button(page, 'Correct times').click();
  await auditScreen(page, 'attendance-correction');
  await closeSheet(page);

  await button(page, /2 comments/).click();
  await field(page, 'Add a comment').scrollIntoViewIfNeeded();
  await auditScreen(page, 'guidance');

  await button(page, 'Correct order').click();
  await field(page, /^Quantity of/).fill('77777');
  await auditScreen(page, 'order-correction');

  await button(page, 'Continue').click();
  await auditScreen(page, 'order-correction-reason');
});

test('Targets and its sheets pass the audit', async ({ managerPage: page }) => {
  await openSection(page, 'Team');
  await getRepCard(page).click();
  await button(page, 'Edit targets').click();
  await expect(field(page, 'Visits')).toHaveValue('99999');
  await auditScreen(page, 'target-form');

  await closeSheet(page);
  await auditScreen(page, 'targets');

  await button(page, 'Copy last month').click();
  await auditScreen(page, 'target-copy');
});

test('Insights and its lists pass the audit', async ({ managerPage: page }) => {
  const chart = button(page, /^Order value by day/);
  await openSection(page, 'Insights');
  await chart.waitFor();
  await auditScreen(page, 'insights');

  await chart.click();
  await auditScreen(page, 'insight-days');

  await button(page.getByRole('dialog'), /87,790,617,196\.16 so far/).click();
  await shown(page, /^1 order ·/).waitFor();
  await auditScreen(page, 'insight-records');

  // Insights links to this screen only in a team of more than 8 members.
  await page.goto('/app/insights/people');
  await button(page, /^Raden .* Order value/).waitFor();
  await auditScreen(page, 'insight-members');
});
