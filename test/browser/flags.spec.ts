import { metresNorth } from '../support/teamOverHttp';
import { button, expect, openSection, shown, test } from './support/fixtures';

test('a flag marked as seen offline moves to the Seen list after the sync', async ({
  openApp,
  team,
  setOffline,
}) => {
  const rep = await team.join('Dewi Lestari');
  await rep.clockIn();
  await rep.addVisit(await rep.addCustomer(), {
    checkInLat: metresNorth(520).lat,
    outOfRangeReason: 'Flooded street',
  });
  const page = await openApp(team.admin);
  await openSection(page, 'Team');
  await button(page, 'See all flags').click();
  await expect(page.getByRole('radio', { name: 'Out of range · 1' })).toBeVisible();

  await setOffline(page, true);
  await button(page, /^Mark as seen/).click();
  await expect(shown(page, 'Pending sync')).toBeVisible();
  await setOffline(page, false);
  await expect(shown(page, 'Seen by Sinta Dewanti')).toBeVisible();

  await button(page, 'Seen').click();
  await expect(page.getByRole('heading', { name: '1 flag' })).toBeVisible();
  await expect(button(page, /^Checked in 520 m from the shop/)).toBeVisible();
});
