import { button, expect, field, shown } from './support/fixtures';
import {
  addOrderLine,
  fetchVisits,
  getQuantityField,
  getRunningTotal,
  goToStep,
  test,
} from './support/visitActions';

const getAddButtons = (page) => button(page, /^Add one /);

test('3 × 12.50 by + and − and a typed 2 × 4.00 total 45.50', async ({ openVisit }) => {
  const page = await openVisit();
  await goToStep(page, 'Order');
  await button(page, 'Add one Jasmine tea').click({ clickCount: 4 });
  await button(page, 'Remove one Jasmine tea').click();
  await addOrderLine(page, 'Rice crackers', 2);
  await expect(getRunningTotal(page)).toHaveText(/2 lines.*45\.50/);
});

test('a search by SKU keeps the lines that it hides', async ({ openVisit }) => {
  const page = await openVisit();
  await goToStep(page, 'Order');
  await addOrderLine(page, 'Jasmine tea', 3);
  await page.getByRole('searchbox').fill('rc-200');
  await expect(getAddButtons(page)).toHaveAccessibleName('Add one Rice crackers');

  await page.getByRole('searchbox').clear();

  await expect(getQuantityField(page, 'Jasmine tea')).toHaveValue('3');
});

test('a product bought before shows its last quantity and stock count', async ({
  openVisit,
  addEarlierVisit,
}) => {
  await addEarlierVisit();
  const page = await openVisit();
  await goToStep(page, 'Order');
  await expect(shown(page, /12\.50 · last time 3, sold out/)).toBeVisible();
});

test('the ambiguous price 1.250 shows an error beside its field', async ({ openVisit }) => {
  const page = await openVisit();
  await goToStep(page, 'Order');
  await addOrderLine(page, 'Ground coffee', 3);
  await button(page, /^Ground coffee/).click();
  await field(page, 'Unit price of Ground coffee').fill('1.250');
  await expect(shown(page, /This could be thousands or decimals/)).toBeVisible();
});

test('ten times the last quantity is submitted after a confirmation', async ({
  openVisit,
  addEarlierVisit,
  rep,
}) => {
  await addEarlierVisit();
  const page = await openVisit();
  await page.getByRole('radio', { name: 'Phone order' }).click();
  await goToStep(page, 'Order');
  await addOrderLine(page, 'Jasmine tea', 30);
  await goToStep(page, 'Summary');
  await button(page, 'Check out').click();
  await expect(shown(page, 'Jasmine tea: 30, against 3 last time')).toBeVisible();

  await button(page, 'Yes, check out').click();

  await expect
    .poll(() => fetchVisits(rep))
    .toContainEqual(expect.objectContaining({ orderTotal: '375.00' }));
});
