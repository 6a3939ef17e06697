import { PASSWORD } from '../support/teamOverHttp';
import { getCustomerRow } from './support/customers';
import { button, expect, field, test } from './support/fixtures';

const WIDE_VIEWPORT = { width: 1280, height: 760 };

const selectSection = (page, name) => button(page.getByRole('navigation'), name).click();

test('a customer link opened before sign-in selects that customer beside the list', async ({
  team,
  openApp,
}) => {
  const customer = await team.admin.addCustomer({ name: 'Toko Sari' });
  const page = await openApp(null, { viewport: WIDE_VIEWPORT });
  await page.goto(`/app/customers/${customer.id}`);
  await field(page, 'Email').fill(team.admin.email);
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');

  await expect(getCustomerRow(page, 'Toko Sari')).toHaveAttribute('aria-current', 'true');
  await expect(page.getByRole('heading', { name: 'Toko Sari' })).toBeVisible();
});

test('browser Back returns to a section that the drawer replaced', async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await page.setViewportSize(WIDE_VIEWPORT);
  await selectSection(page, 'Attendance');
  await selectSection(page, 'Settings');
  await expect(page).toHaveURL('/app/settings');
  await page.goBack();

  await expect(page).toHaveTitle('Attendance · Roundbook');
});

test('the drawer asks before it closes a changed form', async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await page.setViewportSize(WIDE_VIEWPORT);
  await selectSection(page, 'Customers');
  await button(page, 'Add customer').first().click();
  await field(page, 'Name').fill('Toko Sari');
  await selectSection(page, 'Home');
  await button(page, 'Keep editing').click();

  await expect(field(page, 'Name')).toHaveValue('Toko Sari');
});
