import { getCustomerRow, openCustomerList } from '../browser/support/customers';
import { button, field, shown, test as base } from '../browser/support/fixtures';
import { metresNorth, minutesAgo } from '../support/teamOverHttp';
import { auditScreen } from './support/auditScreen';

const LONG_NAME =
  'Koperasi Serba Usaha Karyawan Perkebunan Nusantara Delapan Cabang Pangalengan II';

const closeSheet = (page) => button(page.getByRole('dialog'), 'Close').click();

const test = base.extend({
  /** A rep's page, with a plan of three stops and an order of billions at `LONG_NAME`. */
  repPage: async ({ team: { admin, join, today }, openApp }, provide) => {
    const rep = await join('Dewi Lestari');
    await rep.clockIn();
    const details = { contact: LONG_NAME, address: LONG_NAME, phone: '+62 812 5550 0142' };
    const customers = [
      await admin.addCustomer({ name: LONG_NAME, ...details }),
      await admin.addCustomer({ name: 'W'.repeat(80), ...metresNorth(700) }),
      await admin.addCustomer({ name: 'Toko Sari', ...metresNorth(350) }),
    ];
    for (const { id } of customers)
      await rep.post('/plans', { userId: rep.id, date: today, customerId: id });
    const { id, unitPrice } = await admin.addProduct({ name: 'Tea', unitPrice: '98765.43' });
    const orderLines = [{ productId: id, qty: 99_999, unitPrice }];
    await rep.addVisit(customers[0], { checkOutAt: minutesAgo(40), orderLines });
    await provide(await openApp(rep));
  },
});

test('the customer list and a customer pass the audit', async ({ repPage: page }) => {
  await openCustomerList(page);
  await getCustomerRow(page, LONG_NAME).waitFor();
  await auditScreen(page, 'customers');
  await getCustomerRow(page, LONG_NAME).click();
  await button(page, /9,876,444,234/).waitFor();
  await auditScreen(page, 'customer');
});

test('the customer form and its pin picker pass the audit', async ({ repPage: page }) => {
  await openCustomerList(page);
  await button(page, 'Add customer').click();
  await field(page, 'Phone').fill('not a number');
  await button(page, 'Save').click();
  await auditScreen(page, 'customer-form');
  await button(page, 'Move on map').click();
  await auditScreen(page, 'pin-picker');
});

test('Nearby and its list pass the audit', async ({ repPage: page }) => {
  await openCustomerList(page);
  await button(page, 'Nearby map').click();
  await shown(page, /3 customers within/).waitFor();
  await auditScreen(page, 'nearby');
  await button(page, 'Show as a list').click();
  await auditScreen(page, 'nearby-list');
});

test('the plan and its sheets pass the audit', async ({ repPage: page }) => {
  await page.getByRole('tab', { name: 'Plan' }).click();
  await button(page, 'Copy day').waitFor();
  await auditScreen(page, 'plan');
  await button(page, 'Copy day').click();
  await auditScreen(page, 'copy-day');
  await closeSheet(page);
  await button(page.getByTestId('plan-stop'), /WWW/).click();
  await auditScreen(page, 'stop');
  await button(page, 'Skip this stop').click();
  await auditScreen(page, 'skip-stop');
});

test('Add stops passes the audit', async ({ repPage: page }) => {
  await page.getByRole('tab', { name: 'Plan' }).click();
  await button(page, 'Add stops').click();
  await shown(page, '3 customers').waitFor();
  await auditScreen(page, 'add-stops');
});
