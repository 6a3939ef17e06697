import { randomUUID } from 'node:crypto';
import { getTimeZoneAtNoon, PASSWORD } from '../support/teamOverHttp';
import { openCustomerList, submitNewCustomer } from './support/customers';
import { button, expect, field, openSection, shown, test } from './support/fixtures';
import {
  addOrderLine,
  checkOut,
  completeDisplayStep,
  goToStep,
  startVisit,
} from './support/visitActions';

test('a first day, with an offline visit, reaches a second device', async ({
  openApp,
  server,
  setOffline,
}) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  const page = await openApp(null, {
    locale: 'en-US',
    timezoneId: getTimeZoneAtNoon(),
    serviceWorkers: 'allow',
  });

  await test.step('sign up and create a team', async () => {
    await button(page, 'Create an account').click();
    await field(page, 'Name').fill('Dewi Lestari');
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await field(page, 'Code').fill(await server.mailedCode(email));
    await button(page, 'Create a team').click();
    await field(page, 'Team name').fill('Nusantara Snacks');
    await button(page, 'Create team').click();
  });

  await test.step('add a product', async () => {
    await button(page, /Add a product/).click();
    await field(page, 'Name').fill('Jasmine tea');
    await field(page, 'Price').fill('12.50');
    await button(page, 'Save').click();
  });

  await test.step('add a customer', async () => {
    await openCustomerList(page);
    await submitNewCustomer(page, { Name: 'Toko Sari' });
    await expect(button(page, 'Start visit')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('clock in', async () => {
    await openSection(page, 'Attendance');
    await button(page, 'Clock in').click();
    await expect(button(page, 'Clock out')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('submit a visit offline', async () => {
    await page.evaluate(() => navigator.serviceWorker.ready);
    await setOffline(page, true);
    await startVisit(page, 'Toko Sari');
    await completeDisplayStep(page);
    await goToStep(page, 'Order');
    await addOrderLine(page, 'Jasmine tea', 3);
    await checkOut(page);
    await expect(button(page, /Display 4\/5/)).toContainText('Pending sync');
  });

  await test.step('restart the app offline', async () => {
    await page.reload();
    await expect(button(page, /Display 4\/5/)).toContainText('Pending sync');
  });

  await test.step('sync after reconnecting', async () => {
    await setOffline(page, false);
    await expect(shown(page, 'Pending sync')).toHaveCount(0);
    await button(page, 'Back').click();
  });

  await test.step('clock out and submit the report', async () => {
    await openSection(page, 'Attendance');
    await button(page, 'Clock out').click();
    await button(page, 'Slide to clock out').press('Enter');
    await field(page, 'Summary').fill('One new shop');
    await button(page, 'Submit').click();
    await button(page, 'Submit and lock').click();
    await expect(shown(page, /^Counted at/)).toBeVisible();
    await expect(shown(page, 'Pending sync')).toHaveCount(0);
  });

  const secondPage = await openApp({ email }, { locale: 'en-US' });
  await openSection(secondPage, 'Daily report');
  await expect(shown(secondPage, 'One new shop')).toBeVisible();
  await expect(secondPage.getByRole('group', { name: /\$37\.50/ })).toBeVisible();
});
