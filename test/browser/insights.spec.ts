import { button, expect, openSection, shown } from './support/fixtures';
import { test } from './support/visitActions';

test.beforeEach(({ rep, shop, products: { tea } }) =>
  rep.addVisit(shop, { orderLines: [{ productId: tea.id, qty: 3, unitPrice: '12.50' }] }),
);

test("a member's order value leads to their orders, and an order to its visit", async ({
  openApp,
  team,
  rep,
  shop,
}) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Insights');
  await button(page, `${rep.name} · Order value: $37.50`).click();
  await expect(shown(page, '1 order · $37.50')).toBeVisible();
  await button(page, new RegExp(shop.name)).click();
  await expect(button(page, 'Correct order')).toBeVisible();
});

test("a rep's loaded figures stay visible offline, with their age", async ({
  openApp,
  setOffline,
  rep,
}) => {
  const page = await openApp(rep);
  await openSection(page, 'Insights');
  await expect(button(page, 'Visits: 1')).toBeVisible();
  await setOffline(page, true);
  await expect(shown(page, /Cannot refresh\. Last updated/)).toBeVisible();
  await expect(shown(page, '$37.50')).toBeVisible();
});
