import { minutesAgo } from '../../support/teamOverHttp';
import { button, expect, field, test as base } from './fixtures';

export const test = base.extend({
  /** A rep who is clocked in. */
  rep: async ({ team }, provide) => {
    const rep = await team.join('Dewi Lestari');
    await rep.clockIn();
    await provide(rep);
  },

  shop: async ({ team }, provide) => provide(await team.admin.addCustomer()),

  products: async ({ team: { admin } }, provide) =>
    provide({
      tea: await admin.addProduct({ name: 'Jasmine tea', sku: 'TEA-350', unitPrice: '12.50' }),
      crackers: await admin.addProduct({ name: 'Rice crackers', sku: 'RC-200', unitPrice: '4.00' }),
      coffee: await admin.addProduct({ name: 'Ground coffee', sku: 'GC-250', unitPrice: '6.20' }),
    }),

  /** Signs `rep` in with the given browser context options, and checks in at `shop`. */
  openVisit: ({ openApp, rep, shop, products: _products }, provide) =>
    provide(async (contextOptions) => {
      const page = await openApp(rep, contextOptions);
      await startVisit(page, shop.name);
      return page;
    }),

  /** Submits a visit through the API: 3 × tea and 2 × crackers ordered, tea sold out. */
  addEarlierVisit: ({ rep, shop, products: { tea, crackers } }, provide) =>
    provide(() =>
      rep.addVisit(shop, {
        checkOutAt: minutesAgo(40),
        orderLines: [
          { productId: tea.id, qty: 3, unitPrice: tea.unitPrice },
          { productId: crackers.id, qty: 2, unitPrice: crackers.unitPrice },
        ],
        stockLines: [{ productId: tea.id, qty: 0 }],
      }),
    ),
});

export const getStepTab = (page, name) => page.getByRole('tab', { name });

export const goToStep = (page, name) => getStepTab(page, name).click();

export const getQuantityField = (page, productName) => field(page, `Quantity of ${productName}`);

export const getRunningTotal = (page) => page.getByRole('status').filter({ hasText: 'Total' });

/** Requires a visible tab bar. */
export async function openCustomer(page, customerName) {
  await page.getByRole('tab', { name: 'Customers' }).click();
  await page.getByRole('button', { name: customerName }).click();
}

/** Requires a visible tab bar. Resolves on the check-in step. */
export async function startVisit(page, customerName) {
  await openCustomer(page, customerName);
  await button(page, 'Start visit').click();
  await expect(getStepTab(page, 'Check-in')).toBeVisible();
}

export async function completeDisplayStep(page) {
  await goToStep(page, 'Display');
  await button(page, 'Add photo').click();
  await button(page, 'Take photo').click();
  await page.getByRole('radio', { name: 'Good' }).click();
}

/** Requires the order step. */
export async function addOrderLine(page, productName, quantity) {
  await button(page, `Add one ${productName}`).click();
  await getQuantityField(page, productName).fill(String(quantity));
}

/** Resolves on the customer screen. */
export async function checkOut(page) {
  await goToStep(page, 'Summary');
  await button(page, 'Check out').click();
  await expect(button(page, 'Start visit')).toBeVisible();
}

export const fetchVisits = async (member) =>
  (await member.get(`/visits?userId=${member.id}`)).items;
