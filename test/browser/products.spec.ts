import { button, expect, field, openSection, shown, test } from './support/fixtures';

const TEA = { name: 'Jasmine tea', sku: 'TEA-350', unit: 'case of 24', unitPrice: '12.50' };

async function openProductList(page) {
  await openSection(page, 'Settings');
  await button(page, 'Products').click();
}

async function fillProductForm(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await field(page, label).fill(value);
}

const fetchProducts = async (member) => (await member.get('/sync')).changes.products;

test('a product priced 12,50 reaches the server as 12.50', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openProductList(page);
  await button(page, 'Add product').click();
  await fillProductForm(page, { Name: TEA.name, SKU: TEA.sku, Unit: TEA.unit, Price: '12,50' });
  await button(page, 'Save').click();

  await expect.poll(() => fetchProducts(team.admin)).toMatchObject([TEA]);
});

test('"Save and add another" creates separate products', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openProductList(page);
  await button(page, 'Add product').click();
  await fillProductForm(page, { Name: 'Palm sugar', Price: '3.10' });
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toHaveValue('');
  await fillProductForm(page, { Name: 'Rice crackers', Price: '4' });
  await button(page, 'Save').click();

  await expect(button(page, /Palm sugar|Rice crackers/)).toHaveCount(2);
});

test('a duplicate SKU error names the conflicting product', async ({ openApp, team }) => {
  await team.admin.addProduct(TEA);
  const page = await openApp(team.admin);
  await openProductList(page);
  await expect(shown(page, TEA.name)).toBeVisible();
  await button(page, 'Add product').click();
  await fillProductForm(page, { Name: 'Green tea', SKU: 'tea-350', Price: '9' });
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Jasmine tea already has this SKU.');
});

test('a rejected product syncs after an edit', async ({ openApp, team, setOffline }) => {
  const page = await openApp(team.admin);
  await openProductList(page);
  await shown(page, '0 products · all synced').waitFor();
  await setOffline(page, true);
  await team.admin.addProduct(TEA);
  await button(page, 'Add product').click();
  await fillProductForm(page, { Name: 'Green tea', SKU: TEA.sku, Price: '9' });
  await button(page, 'Save').click();
  await shown(page, 'Pending sync').waitFor();
  await setOffline(page, false);
  await shown(page, 'Sync failed').click();
  await field(page, 'SKU').fill('TEA-500');
  await button(page, 'Save').click();

  await expect(shown(page, '2 products · all synced')).toBeVisible();
});

test('the search field filters the list', async ({ openApp, team }) => {
  await team.admin.addProduct(TEA);
  await team.admin.addProduct({ name: 'Rice crackers', sku: 'RC-200' });
  const page = await openApp(team.admin);
  await openProductList(page);
  await page.getByPlaceholder('Name or SKU').fill('rc-2');

  await expect(button(page, /Jasmine tea|Rice crackers/)).toHaveText([/Rice crackers/]);
});

test('a deactivated product is listed as inactive', async ({ openApp, team }) => {
  await team.admin.addProduct(TEA);
  const page = await openApp(team.admin);
  await openProductList(page);
  await button(page, /Jasmine tea/).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await button(page, 'Save').click();

  await expect(button(page, /Jasmine tea/)).toContainText('Inactive');
});

test('a rep cannot open the product form by URL', async ({ openApp, team }) => {
  const page = await openApp(await team.join('Budi Santoso'));
  await page.goto('/app/product-form');

  await expect(shown(page, 'Only admins keep the product list')).toBeVisible();
});
