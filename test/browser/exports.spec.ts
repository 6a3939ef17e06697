import { readFile } from 'node:fs/promises';
import { readSheet } from 'read-excel-file/node';
import { button, expect, openSection, shown, test } from './support/fixtures';

async function submitOrder(team, rep) {
  const product = await team.admin.addProduct({ name: 'Jasmine tea', unitPrice: '12.50' });
  await rep.clockIn();
  await rep.addVisit(await rep.addCustomer(), {
    orderLines: [{ productId: product.id, qty: 3, unitPrice: '12.50' }],
  });
}

/** Clicks the button `name`, and returns the path of the downloaded file. */
async function clickToDownload(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return download.path();
}

test('an admin takes the waiting orders as an Excel batch', async ({ openApp, team }) => {
  await submitOrder(team, team.admin);
  const page = await openApp(team.admin);
  await openSection(page, 'Exports');
  await expect(shown(page, '1 order waiting')).toBeVisible();

  await button(page, 'Take a batch').click();
  const [, firstRow] = await readSheet(await clickToDownload(page, 'Take and download'));
  expect(firstRow).toEqual(expect.arrayContaining(['New', 'Jasmine tea', 37.5]));
  await expect(shown(page, 'Nothing to key')).toBeVisible();
  await expect(button(page, 'Download batch 1')).toBeVisible();
});

test("a manager downloads today's orders as CSV", async ({ openApp, team }) => {
  const manager = await team.join('Arif Pratama', { role: 'manager' });
  await submitOrder(team, await team.join('Dewi Lestari', { managerId: manager.id }));
  const page = await openApp(manager);
  await openSection(page, 'Exports');

  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  const text = await readFile(await clickToDownload(page, 'Download'), 'utf8');
  expect(text).toMatch(/Dewi Lestari.*Jasmine tea.*37\.50/);
});
