import { button, expect, field, openSection, shown } from './support/fixtures';
import { openCustomer, test } from './support/visitActions';

test('an order corrected offline shows both versions as pending, then reaches the server', async ({
  openApp,
  setOffline,
  team,
  rep,
  shop,
  products: { tea },
}) => {
  const orderLines = [{ productId: tea.id, qty: 30, unitPrice: '12.50' }];
  const visit = await rep.addVisit(shop, { orderLines });
  const page = await openApp(team.admin);
  await openCustomer(page, shop.name);
  await button(page, /\$375\.00/).click();
  await expect(button(page, 'Correct order')).toBeVisible();
  await setOffline(page, true);

  await button(page, 'Correct order').click();
  await field(page, `Quantity of ${tea.name}`).fill('3');
  await button(page, 'Continue').click();
  await button(page, 'Wrong quantity').click();
  await button(page, 'Save correction').click();
  await expect(shown(page, '$375.00 → $37.50')).toBeVisible();
  await expect(shown(page, /as first written/)).toBeVisible();
  await expect(shown(page, 'Pending sync')).toBeVisible();

  await setOffline(page, false);
  await expect.poll(() => rep.get(`/visits/${visit.id}`)).toMatchObject({ orderTotal: '37.50' });
});

test("a day added offline shows its hours as pending on the member's day", async ({
  openApp,
  setOffline,
  team,
  rep,
}) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Team');
  await button(page, new RegExp(`^${rep.name} · .* today`)).click();
  await button(page, 'Previous day').click();
  await button(page, 'Add this day').click();
  await setOffline(page, true);

  for (const [label, time] of Object.entries({ 'Clock-in': '07:30', 'Clock-out': '16:00' })) {
    await button(page, `${label}: Choose a time`).click();
    await page.locator('input[type=time]').fill(time);
    await button(page, 'Done').click();
  }
  await button(page, 'Forgot to clock in').click();
  await button(page, 'Save correction').click();
  await expect(page.getByRole('group', { name: 'Hours: 8.50 h' })).toBeVisible();
  await expect(shown(page, `Added by ${team.admin.name}`)).toBeVisible();
  await expect(shown(page, 'Pending sync')).toBeVisible();
});
