import { randomUUID } from 'node:crypto';
import { button, expect, field, openSection, shown } from '../browser/support/fixtures';
import { pickCsvFile } from '../browser/support/importActions';
import { auditScreen } from './support/auditScreen';
import { test } from './support/sampleFixtures';

const buildLongName = (prefix) => prefix.padEnd(80, ' Wiryakusumaningrat').replace(/ $/, 'a');

const LARGE_PRICE = '987654321098.76';
const PRODUCT = {
  name: buildLongName('Jasmine tea'),
  sku: 'TEA'.padEnd(40, '0'),
  unit: 'shipping container of 24,000 bottles',
  unitPrice: LARGE_PRICE,
};

/** Adds a manager and a rep with long names. The rep has a customer and a stop today. */
async function addMembers(team) {
  const manager = await team.join(buildLongName('Budi'), { role: 'manager' });
  const rep = await team.join(buildLongName('Dewi'), { managerId: manager.id });
  const customer = await rep.addCustomer({ name: buildLongName('Toko') });
  await rep.post('/plans', { date: team.today, customerId: customer.id });
  return { manager, rep };
}

const setLongTeamName = (team) =>
  team.admin.call('PATCH', '/teams/current', { name: buildLongName('Sinar') });

async function openSetting(page, name) {
  await openSection(page, 'Settings');
  await button(page, name).click();
}

async function selectOption(page, fieldName, optionName) {
  await button(page, fieldName).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test("a rep's settings pass the audit", async ({ openApp, team }) => {
  const [{ rep }] = await Promise.all([addMembers(team), setLongTeamName(team)]);
  const page = await openApp(rep);
  await openSection(page, 'Settings');
  await page.getByRole('group', { name: /^Manager: Budi/ }).waitFor();
  await auditScreen(page, 'settings');
  await button(page, /^What is recorded/).click();
  await auditScreen(page, 'privacy-sheet');
  await button(page, 'Done').click();
  await button(page, /^Credits/).click();
  await auditScreen(page, 'credits-sheet');
});

test('the team form passes the audit', async ({ openApp, team }) => {
  await setLongTeamName(team);
  const page = await openApp(team.admin);
  await openSetting(page, 'Edit team');
  await field(page, 'Team name').waitFor();
  await auditScreen(page, 'team-form');
});

test('the product screens pass the audit', async ({ openApp, team }) => {
  await team.admin.addProduct({ ...PRODUCT, active: false });
  const page = await openApp(team.admin);
  await openSetting(page, 'Products');
  await expect(shown(page, /987,654,321,098\.76/)).toBeVisible();
  await auditScreen(page, 'products');
  await button(page, /^Jasmine tea/).click();
  await field(page, 'Price').waitFor();
  await auditScreen(page, 'product-form');
});

test('the category screens pass the audit', async ({ openApp, team }) => {
  const categoryId = randomUUID();
  await team.admin.post('/categories', { id: categoryId, name: buildLongName('Apotek') });
  await team.admin.addCustomer({ categoryId });
  const page = await openApp(team.admin);
  await openSetting(page, 'Categories');
  await shown(page, '1 customer').waitFor();
  await auditScreen(page, 'categories');
  await button(page, /^Apotek/).click();
  await button(page, 'Remove category').waitFor();
  await auditScreen(page, 'category-form');
  await button(page, 'Remove category').click();
  await auditScreen(page, 'category-removal-sheet');
});

test('the grade screens pass the audit', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSetting(page, 'Grades');
  await button(page, /Grade A/).waitFor();
  await auditScreen(page, 'grades');
  await button(page, /Grade A/).click();
  await button(page, 'Remove grade').waitFor();
  await auditScreen(page, 'grade-form');
});

test('the member screens pass the audit', async ({ openApp, team }) => {
  await addMembers(team);
  const page = await openApp(team.admin);
  await openSetting(page, 'Members');
  await button(page, /Sales rep/).waitFor();
  await auditScreen(page, 'members');
  await button(page, /Sales rep/).click();
  await button(page, /^Deactivate/).waitFor();
  await auditScreen(page, 'member-form');
  await button(page, /^Deactivate/).click();
  await auditScreen(page, 'deactivation-sheet');
});

test('the invite screens pass the audit', async ({ openApp, team }) => {
  await team.join(buildLongName('Budi'), { role: 'manager' });
  const page = await openApp(team.admin);
  await openSetting(page, 'Members');
  await button(page, 'Invite someone').first().click();
  await selectOption(page, /^Reports to/, /Budi/);
  await auditScreen(page, 'new-invite-sheet');
  await button(page, 'Create invite').click();
  await page.getByTestId('invite-code').waitFor();
  await auditScreen(page, 'invite-sheet');
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw invite').waitFor();
  await auditScreen(page, 'invite-withdrawal');
  await button(page, 'Cancel').click();
  await button(page, 'Withdraw invite').waitFor({ state: 'hidden' });
  await button(page, 'Close').click();
  await shown(page, '1 waiting to be used').waitFor();
  await auditScreen(page, 'invites');
});

test('the customer hand-over passes the audit', async ({ openApp, team }) => {
  const { manager } = await addMembers(team);
  const page = await openApp(manager);
  await openSetting(page, 'Hand over customers');
  await page.getByRole('checkbox', { name: /Toko/ }).click();
  await auditScreen(page, 'handover');
  await button(page, 'Hand over 1 customer').click();
  await selectOption(page, /^New owner/, /Budi/);
  await auditScreen(page, 'handover-sheet');
});

test('each import step passes the audit', async ({ openApp, team, expectedErrors }) => {
  // A progress poll that arrives before the upload has been received gets a 404.
  expectedErrors.push(/status of 404/);
  await team.admin.addProduct({ ...PRODUCT, unitPrice: '123456789012.34' });
  const page = await openApp(team.admin);
  await openSetting(page, 'Import products');
  await button(page, 'Choose a file').waitFor();
  await auditScreen(page, 'import-file');
  await pickCsvFile(page, ['Name,SKU,Price', `${PRODUCT.name},${PRODUCT.sku},${LARGE_PRICE}`]);
  await button(page, 'Unit price: Price').waitFor();
  await auditScreen(page, 'import-columns');
  await button(page, 'Preview').click();
  await shown(page, '1 product to import').waitFor();
  await auditScreen(page, 'import-preview');
  await button(page, 'Slide to import').press('Enter');
  await shown(page, '1 product imported').waitFor();
  await auditScreen(page, 'import-result');
});

test('the export screens pass the audit', async ({ openApp, team }) => {
  const admin = await team.join(buildLongName('Maya'), { role: 'admin' });
  const product = await admin.addProduct(PRODUCT);
  await admin.clockIn();
  await admin.addVisit(await admin.addCustomer(), {
    orderLines: [{ productId: product.id, qty: 1, unitPrice: LARGE_PRICE }],
  });
  const page = await openApp(admin);
  await openSection(page, 'Exports');
  await button(page, 'Take a batch').click();
  await button(page, 'Take and download').click();
  await button(page, 'Download batch 1').waitFor();
  await shown(page, 'Not downloaded yet').waitFor({ state: 'hidden' });
  await auditScreen(page, 'order-batches');
  await page.getByRole('radio', { name: 'Records' }).click();
  await button(page, 'Download').waitFor();
  await auditScreen(page, 'record-export');
});
