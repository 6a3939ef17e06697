import { randomUUID } from 'node:crypto';
import { monthOf } from '../../src/domain/days';
import {
  test as base,
  button,
  expect,
  field,
  openSection,
  shown,
  standAt,
} from '../browser/support/fixtures';
import {
  checkOut,
  completeDisplayStep,
  goToStep,
  startVisit,
} from '../browser/support/visitActions';
import { PASSWORD, metresNorth, minutesAgo } from '../support/teamOverHttp';
import { auditScreen } from './support/auditScreen';

const MEMBER_NAME =
  'Wolfeschlegelsteinhausen Anindita Kusumawardhani Prameswari Setyaningrum Lestari';
const CUSTOMER_NAME =
  'Toko Serba Ada Sumber Rejeki Makmur Sentosa Abadi Cabang Pasar Baru Bandung Raya';
const PRODUCT_NAME =
  'Premium jasmine green tea with wild honey, reduced sugar, 24 × 350 ml PET bottle';
const UNIT_PRICE = '987654.32';

const test = base.extend({
  /** A clocked-in rep with 80-character names, an order in the billions and an unread comment. */
  rep: async ({ team }, provide) => {
    const { admin, today } = team;
    const rep = await team.join(MEMBER_NAME);
    const customer = await admin.addCustomer({ name: CUSTOMER_NAME });
    const product = await admin.addProduct({ name: PRODUCT_NAME, unitPrice: UNIT_PRICE });
    await rep.clockIn();
    const visit = await rep.addVisit(customer, {
      checkOutAt: minutesAgo(40),
      orderLines: [{ productId: product.id, qty: 99_999, unitPrice: UNIT_PRICE }],
      stockLines: [{ productId: product.id, qty: 99_999 }],
    });
    await admin.post('/targets', {
      userId: rep.id,
      month: monthOf(today),
      visits: 160,
      orderAmount: '120000000000.00',
    });
    await admin.post('/guidance', {
      id: randomUUID(),
      userId: rep.id,
      refType: 'visit',
      refId: visit.id,
      text: 'Ask for the end shelf next time',
    });
    await provide(rep);
  },

  homePage: async ({ openApp, rep }, provide) => {
    const page = await openApp(rep);
    await shown(page, 'Today’s plan').waitFor();
    await provide(page);
  },
});

test('the sign-in screens pass the audit', async ({ openApp }) => {
  const page = await openApp();
  await field(page, 'Password').waitFor();
  await auditScreen(page, 'sign-in');
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').waitFor();
  await auditScreen(page, 'forgot-password');
});

test('the sign-up screens pass the audit', async ({ openApp, server }) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openApp();
  await button(page, 'Create an account').click();
  await field(page, 'Name').fill(MEMBER_NAME);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await auditScreen(page, 'sign-up');
  await button(page, 'Create account').click();
  await field(page, 'Code').waitFor();
  await auditScreen(page, 'verification');
  await field(page, 'Code').fill(await server.mailedCode(email));
  await field(page, 'Invite code').waitFor();
  await auditScreen(page, 'join-team');
  await button(page, 'Create a team').click();
  await field(page, 'Team name').waitFor();
  await auditScreen(page, 'create-team');
});

test('Home and a visit record pass the audit', async ({ homePage: page }) => {
  await auditScreen(page, 'home');
  await button(page, /Ask for the end shelf/).click();
  await shown(page, 'Guidance').waitFor();
  await auditScreen(page, 'visit-record');
});

test('Attendance and its sheets pass the audit', async ({ homePage: page }) => {
  await openSection(page, 'Attendance');
  await button(page, /Worked/).waitFor();
  await auditScreen(page, 'attendance');
  await button(page, /Worked/).click();
  await button(page, 'Write the report').waitFor();
  await auditScreen(page, 'attendance-day');
  await button(page, 'Close').click();
  await button(page, 'Clock out').click();
  await button(page, 'Slide to clock out').waitFor();
  await auditScreen(page, 'clock-out');
});

test('the six visit steps pass the audit', async ({ homePage: page }) => {
  await standAt(page, metresNorth(500));
  await startVisit(page, CUSTOMER_NAME);
  await page.getByRole('radio', { name: 'Met elsewhere' }).click();
  await auditScreen(page, 'visit-check-in');
  await completeDisplayStep(page);
  await auditScreen(page, 'visit-display');
  await goToStep(page, 'Expenses');
  await button(page, 'Add an expense').click();
  await field(page, 'Amount').fill('100001');
  await auditScreen(page, 'visit-expenses');
  await goToStep(page, 'Order');
  await button(page, 'Repeat last order').click();
  await auditScreen(page, 'visit-order');
  await goToStep(page, 'Inventory');
  await field(page, /^Shelf count/).fill('99999');
  await auditScreen(page, 'visit-inventory');
  await goToStep(page, 'Summary');
  await expect(button(page, 'Check out')).toBeEnabled();
  await auditScreen(page, 'visit-summary');
});

test('the daily report passes the audit before and after Submit', async ({
  homePage: page,
  setOffline,
}) => {
  await setOffline(page, true);
  await openSection(page, 'Daily report');
  await field(page, 'Summary').fill('Two shops restocked');
  await auditScreen(page, 'report-form');
  await button(page, 'Submit').click();
  await button(page, 'Submit and lock').click();
  await shown(page, 'Pending sync').waitFor();
  await shown(page, 'Report submitted').waitFor({ state: 'hidden' });
  await auditScreen(page, 'report-submitted');
});

test('Sync and its discard sheet pass the audit', async ({ homePage: page }) => {
  // The app cannot produce an invalid quantity, so the request body is altered to cause a rejection.
  await page
    .context()
    .route('**/sync', (route) =>
      route.continue({ postData: route.request().postData()?.replace('"qty":99999', '"qty":0') }),
    );
  await startVisit(page, CUSTOMER_NAME);
  await completeDisplayStep(page);
  await goToStep(page, 'Order');
  await button(page, 'Repeat last order').click();
  await checkOut(page);
  await page.goto('/app/sync');
  await button(page, /^Discard: Visit/).waitFor();
  await auditScreen(page, 'sync');
  await button(page, /^Discard: Visit/).click();
  await button(page, 'Cancel').waitFor();
  await auditScreen(page, 'sync-discard');
});
