import { randomUUID } from 'node:crypto';
import { triggerSync } from './support/device';
import { button, expect, field, openSection, shown, test } from './support/fixtures';

/** Invites a rep below the admin, and records a visit with a flag, so that Team links to it. */
async function createRepWithVisit(team) {
  const rep = await team.join('Dewi Lestari', { managerId: team.admin.id });
  await rep.clockIn();
  return { rep, visit: await rep.addVisit(await rep.addCustomer(), { checkInMocked: true }) };
}

test("a comment on a visit is unread on the rep's Home until it is opened", async ({
  openApp,
  team,
}) => {
  const { rep } = await createRepWithVisit(team);
  const [managerPage, repPage] = await Promise.all([openApp(team.admin), openApp(rep)]);
  await openSection(managerPage, 'Team');
  await button(managerPage, /mock-location/).click();
  await field(managerPage, 'Add a comment').fill('Ask for the end shelf');
  await button(managerPage, 'Send comment').click();
  await expect(shown(managerPage, 'Not read yet')).toBeVisible();
  await expect.poll(async () => (await rep.get('/sync')).changes.guidance).toHaveLength(1);

  await triggerSync(repPage);
  const preview = button(repPage, /^Sinta on Toko Sari Ask for the end shelf/);
  await expect(preview.getByRole('img', { name: 'Unread' })).toBeVisible();
  await preview.click();
  await expect(async () => {
    await triggerSync(managerPage);
    await expect(shown(managerPage, 'Read')).toBeVisible({ timeout: 2_000 });
  }).toPass();
});

test("a rep's offline reply reaches the manager's Home", async ({ openApp, team, setOffline }) => {
  const { rep, visit } = await createRepWithVisit(team);
  await team.admin.post('/guidance', {
    id: randomUUID(),
    refType: 'visit',
    refId: visit.id,
    text: 'Ask for the end shelf',
  });
  const [managerPage, repPage] = await Promise.all([openApp(team.admin), openApp(rep)]);
  await button(repPage, /^Sinta on Toko Sari/).click();
  await setOffline(repPage, true);
  await field(repPage, 'Reply').fill('They agreed');
  await button(repPage, 'Send reply').click();
  await expect(shown(repPage, 'Pending sync')).toBeVisible();
  await setOffline(repPage, false);
  await expect(shown(repPage, 'Not read yet')).toBeVisible();

  await triggerSync(managerPage);
  await expect(button(managerPage, /^Dewi replied on Toko Sari They agreed/)).toBeVisible();
});

/** Adds 12 comments by the admin to a rep's visit. Returns the rep and the visit's path. */
async function createLongThread(team) {
  const { rep, visit } = await createRepWithVisit(team);
  for (let number = 1; number <= 12; number++) {
    const text = `Comment ${number}`;
    await team.admin.post('/guidance', {
      id: randomUUID(),
      refType: 'visit',
      refId: visit.id,
      text,
    });
  }
  return { rep, visitPath: `/app/visits/${visit.id}` };
}

test('a long thread shows its earlier comments on request', async ({ openApp, team }) => {
  const { visitPath } = await createLongThread(team);
  const page = await openApp(team.admin);
  await page.goto(visitPath);
  await expect(shown(page, /^Comment \d+$/)).toHaveCount(10);
  await button(page, 'Show earlier comments').click();
  await expect(shown(page, /^Comment \d+$/)).toHaveCount(12);
});

test('a long thread hides no comment that it marks as read', async ({ openApp, team }) => {
  const { rep, visitPath } = await createLongThread(team);
  const page = await openApp(rep);
  await page.goto(visitPath);
  await expect
    .poll(async () => (await rep.get('/sync')).changes.guidance.filter(({ read }) => read))
    .toHaveLength(12);
  await expect(shown(page, /^Comment \d+$/)).toHaveCount(12);
});
