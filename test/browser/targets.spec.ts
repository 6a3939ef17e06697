import { monthOf, shiftMonth } from '../../src/domain/days';
import { button, expect, field, openSection, test } from './support/fixtures';

test('targets that are applied to all can be copied to the next month offline', async ({
  openApp,
  setOffline,
  team,
}) => {
  const rep = await team.join('Dewi Lestari');
  const page = await openApp(team.admin);
  const repCard = page.getByRole('group', { name: rep.name });
  await openSection(page, 'Targets');
  await expect(repCard).toBeVisible();
  await button(page, 'Apply to all').click();
  await field(page, 'Visits').fill('160');
  await button(page, 'Save').click();
  await expect(repCard).toContainText('0 / 160');

  await button(page, 'Next month').click();
  await expect(repCard).toContainText(/Visits\s*No target/);
  await setOffline(page, true);
  await button(page, 'Copy last month').click();
  await button(page, 'Copy for 2 without targets').click();
  await expect(repCard).toContainText(/Pending sync.*0 \/ 160/);

  await setOffline(page, false);
  await expect
    .poll(() => rep.get(`/targets?month=${shiftMonth(monthOf(team.today), 1)}`))
    .toMatchObject({ items: [{ target: { visits: 160 } }] });
});
