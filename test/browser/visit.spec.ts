import { aJpeg } from '../support/jpeg';
import { metresNorth, SHOP } from '../support/teamOverHttp';
import { button, expect, shown } from './support/fixtures';
import {
  addOrderLine,
  checkOut,
  completeDisplayStep,
  fetchVisits,
  getRunningTotal,
  getStepTab,
  goToStep,
  openCustomer,
  test,
} from './support/visitActions';

const createGeolocation = ({ lat, lng }, accuracy = 8) => ({
  latitude: lat,
  longitude: lng,
  accuracy,
});

const selectOption = (page, name) => page.getByRole('radio', { name }).click();

test('a check-in 500 m from the shop is saved as out of range only with a reason', async ({
  openVisit,
  rep,
}) => {
  const page = await openVisit({ geolocation: createGeolocation(metresNorth(500)) });
  await button(page, 'Display').click();
  await expect(shown(page, /Give a reason for checking in more than 300 m/)).toBeVisible();

  await selectOption(page, 'Met elsewhere');
  await completeDisplayStep(page);
  await checkOut(page);

  await expect
    .poll(() => fetchVisits(rep))
    .toMatchObject([
      {
        status: 'submitted',
        outOfRange: true,
        checkInDistanceM: 500,
        outOfRangeReason: 'Met elsewhere',
      },
    ]);
});

test('a check-in with 400 m accuracy continues with a weak-fix warning', async ({ openVisit }) => {
  const page = await openVisit({ geolocation: createGeolocation(SHOP, 400) });
  await expect(shown(page, 'Weak position fix, ±400 m')).toBeVisible();
});

test('a submitted visit appears in the customer history with its total', async ({ openVisit }) => {
  const page = await openVisit();
  await completeDisplayStep(page);
  await goToStep(page, 'Order');
  await addOrderLine(page, 'Jasmine tea', 3);
  await checkOut(page);
  await expect(button(page, /37\.50.*Display 4\/5/)).toBeVisible();
});

test('a visit submitted offline is pending until the network returns', async ({
  openVisit,
  setOffline,
  rep,
}) => {
  const page = await openVisit();
  await setOffline(page, true);
  await completeDisplayStep(page);
  await checkOut(page);
  await expect(button(page, /Display 4\/5/)).toContainText('Pending sync');

  await setOffline(page, false);

  await expect(button(page, /Display 4\/5/)).not.toContainText('Pending sync');
  expect(await fetchVisits(rep)).toMatchObject([{ status: 'submitted', displayScore: 4 }]);
});

test('three fast taps on Check out submit one visit', async ({ openVisit, rep }) => {
  const page = await openVisit();
  await selectOption(page, 'Shop closed');
  await button(page, 'Summary').click();
  await button(page, 'Check out').click({ clickCount: 3 });

  await expect(button(page, 'Start visit')).toBeVisible();
  await expect
    .poll(() => fetchVisits(rep))
    .toMatchObject([{ status: 'submitted', outcome: 'shop_closed' }]);
});

test('a phone order away from the shop needs no photo and no typed reason', async ({
  openVisit,
  rep,
}) => {
  const page = await openVisit({ geolocation: createGeolocation(metresNorth(5000)) });
  await selectOption(page, 'Phone order');
  await button(page, 'Order').click();
  await addOrderLine(page, 'Rice crackers', 2);
  await checkOut(page);
  await expect
    .poll(() => fetchVisits(rep))
    .toMatchObject([{ outcome: 'phone_order', orderTotal: '8.00' }]);
});

test('Check out asks before "Shop closed" omits an entered order', async ({ openVisit }) => {
  const page = await openVisit();
  await goToStep(page, 'Order');
  await addOrderLine(page, 'Jasmine tea', 3);
  await goToStep(page, 'Check-in');
  await selectOption(page, 'Shop closed');
  await goToStep(page, 'Summary');
  await button(page, 'Check out').click();
  await expect(page.getByRole('dialog')).toContainText('without what you entered under: Order');
});

test('a restart with the camera open resumes that step with all 7 order lines', async ({
  openVisit,
  team,
}) => {
  const productNames = [...'ABCDEFG'].map((letter) => `Biscuit ${letter}`);
  await Promise.all(productNames.map((name) => team.admin.addProduct({ name })));
  const page = await openVisit();
  await goToStep(page, 'Order');
  for (const [index, name] of productNames.entries()) await addOrderLine(page, name, index + 1);
  await goToStep(page, 'Display');
  await button(page, 'Add photo').click();
  await expect(button(page, 'Take photo')).toBeEnabled();

  await page.goto('/');

  await expect(getStepTab(page, 'Display')).toHaveAttribute('aria-selected', 'true');
  await goToStep(page, 'Order');
  await expect(getRunningTotal(page)).toHaveText(/7 lines.*28\.00/);
});

test('discarding a visit deletes its check-in on the server', async ({ openVisit, rep }) => {
  const page = await openVisit();
  await expect.poll(() => fetchVisits(rep)).toHaveLength(1);
  await button(page, 'Discard visit').click();
  await button(page.getByRole('dialog'), 'Discard visit').click();
  await expect.poll(() => fetchVisits(rep)).toEqual([]);
});

test('without camera permission the display step takes a photo from the library', async ({
  openVisit,
}) => {
  const page = await openVisit({ permissions: ['geolocation'] });
  await goToStep(page, 'Display');
  await button(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const file = { name: 'display.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(await aJpeg()) };
  await (await fileChooser).setFiles(file);
  await expect(button(page, 'Photo 1')).toBeEnabled();
});

test('a repeat order with a photo and a score takes at most 12 taps from Home', async ({
  openApp,
  addEarlierVisit,
  rep,
}) => {
  await addEarlierVisit();
  const page = await openApp(rep);
  const tapTargets = [
    page.getByRole('tab', { name: 'Customers' }),
    button(page, /Toko Sari/),
    button(page, 'Start visit'),
    button(page, 'Display'),
    button(page, 'Add photo'),
    button(page, 'Take photo'),
    page.getByRole('radio', { name: 'Good' }),
    getStepTab(page, 'Order'),
    button(page, 'Repeat last order'),
    getStepTab(page, 'Summary'),
    button(page, 'Check out'),
  ];
  for (const target of tapTargets) await target.click();

  expect(tapTargets.length).toBeLessThanOrEqual(12);
  await expect
    .poll(() => fetchVisits(rep))
    .toContainEqual(
      expect.objectContaining({ status: 'submitted', orderTotal: '45.50', displayScore: 4 }),
    );
});

test('Start visit before a clock-in checks in after the clock-in', async ({
  openApp,
  team,
  shop,
}) => {
  const page = await openApp(team.admin);
  await openCustomer(page, shop.name);
  await button(page, 'Start visit').click();
  await button(page.getByRole('dialog'), 'Clock in').click();
  await expect(shown(page, 'At the shop')).toBeVisible();
});

test('a submitted order is shared as text', async ({ openApp, addEarlierVisit, rep, shop }) => {
  await addEarlierVisit();
  const page = await openApp(rep, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openCustomer(page, shop.name);
  await button(page, /45\.50/).click();
  await button(page, 'Share order').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /^Order \d{8}-\w{8}\nToko Sari.*\n\n3 × Jasmine tea .*37\.50\n2 × Rice crackers .*8\.00\n\nTotal: .*45\.50\n/,
    );
});

test('a visit that the server rejected is edited from Sync and resubmitted', async ({
  openVisit,
  rep,
}) => {
  const page = await openVisit();
  // The app cannot produce an invalid quantity, so the request body is altered to cause a rejection.
  await page
    .context()
    .route('**/sync', (route) =>
      route.continue({ postData: route.request().postData()?.replace('"qty":7,', '"qty":0,') }),
    );
  await selectOption(page, 'Phone order');
  await goToStep(page, 'Order');
  await addOrderLine(page, 'Rice crackers', 7);
  await checkOut(page);
  await expect(button(page, /Phone order/)).toContainText('Sync failed');

  await page.goto('/app/sync');
  await button(page, /^Edit/).click();
  await goToStep(page, 'Order');
  await button(page, 'Add one Rice crackers').click();
  await checkOut(page);

  await expect
    .poll(() => fetchVisits(rep))
    .toMatchObject([{ status: 'submitted', orderTotal: '32.00' }]);
});
