import { metresNorth } from '../support/teamOverHttp';
import { getCustomerRow, openCustomerList, submitNewCustomer } from './support/customers';
import { button, expect, field, openSection, shown, test } from './support/fixtures';

const getMap = (scope) => scope.getByRole('group', { name: 'Map', exact: true });

test('a new customer appears on the Nearby map within 1 km', async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await submitNewCustomer(page, { Name: 'Toko Sari' });
  await expect(button(page, 'Start visit')).toBeVisible();
  await button(page, 'Back').click();
  await expect(getCustomerRow(page, 'Toko Sari')).toBeVisible();

  await button(page, 'Nearby map').first().click();

  await expect(shown(page, '1 customer within 1 km')).toBeVisible();
  await expect(button(getMap(page), 'Toko Sari')).toBeInViewport();
});

test('a pin leads to its customer offline', async ({ team, openApp, setOffline }) => {
  await team.admin.addCustomer(metresNorth(100));
  await team.admin.addCustomer({ name: '<b>Maju</b> Jaya', ...metresNorth(2000) });
  const page = await openApp(team.admin);
  await openSection(page, 'Nearby map');
  await expect(shown(page, '1 customer within 1 km')).toBeVisible();
  await setOffline(page, true);

  await page.getByRole('radio', { name: '3 km' }).click();
  await button(getMap(page), '<b>Maju</b> Jaya').click();
  await button(page, /Jaya.*Never visited.*2\.0 km/).click();

  await expect(page.getByRole('heading', { name: '<b>Maju</b> Jaya' })).toBeVisible();
});

test('customers on one point are reachable with the keyboard', async ({ team, openApp }) => {
  for (const name of ['Kios A', 'Kios B', 'Kios C'])
    await team.admin.addCustomer({ name, ...metresNorth(300) });
  const page = await openApp(team.admin);
  await openSection(page, 'Nearby map');

  await button(getMap(page), 'Group of 3').press('Enter');
  await getCustomerRow(page.getByRole('dialog'), 'Kios C').press('Enter');

  await expect(page.getByRole('heading', { name: 'Kios C' })).toBeVisible();
});

test('a pin placed on the map is saved with its looked-up address', async ({ team, openApp }) => {
  const page = await openApp(team.admin);
  await openCustomerList(page);
  await button(page, 'Add customer').click();
  await field(page, 'Name').fill('Toko Sari');

  await button(page, 'Move on map').click();
  const map = getMap(page.getByRole('dialog'));
  const { width, height } = await map.boundingBox();
  // At zoom 17 and this latitude, 100 pixels are 119 m.
  await map.click({ position: { x: width / 2, y: height / 2 + 100 } });
  await button(page, 'Use this spot').click();
  await button(page, 'Fill address from pin').click();
  await button(page, /Bandung/).click();
  await button(page, 'Save').click();

  await expect(shown(page, /^1(18|19|20) m away$/)).toBeVisible();
  await expect(shown(page, 'Bandung')).toBeVisible();
});
