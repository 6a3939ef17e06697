import { text as readText } from 'node:stream/consumers';
import { button, expect, openSection, shown, test } from './support/fixtures';
import { pickCsvFile } from './support/importActions';

const confirmImport = (page) => button(page, 'Slide to import').press('Enter');

// A progress poll that arrives before the upload has been received gets a 404.
test.beforeEach(({ expectedErrors }) => void expectedErrors.push(/status of 404/));

test('customers are imported with the columns that the admin chose', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await button(page, 'Import customers').click();
  await pickCsvFile(page, ['First;Second;Third', 'Toko Sari;14;Jl. Kenanga']);
  await button(page, 'Choose the Name column').click();
  await page.getByRole('checkbox', { name: 'First' }).click();
  await button(page, 'Done').click();
  await button(page, 'Address: No column').click();
  await page.getByRole('checkbox', { name: 'Third' }).click();
  await page.getByRole('checkbox', { name: 'Second' }).click();
  await button(page, 'Done').click();
  await button(page, 'Preview').click();
  await confirmImport(page);
  await button(page, 'Open customers').click();

  await button(page, /Toko Sari/).click();
  await expect(shown(page, /^Jl\. Kenanga,? 14$/)).toBeVisible();
});

test('the preview downloads only the problem rows', async ({ openApp, team }) => {
  const page = await openApp(team.admin);
  await openSection(page, 'Settings');
  await button(page, 'Import products').click();
  await pickCsvFile(page, ['Name,Price', 'Tea,2.50', 'Coffee,free']);
  await button(page, 'Preview').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download the problem rows as CSV').click();

  const csv = await readText(await (await download).createReadStream());
  expect(csv.trim().split('\n').slice(1)).toEqual([expect.stringContaining('Coffee,free')]);
});

test('an import that was cut off can be run again', async ({ openApp, team, setOffline }) => {
  const page = await openApp(team.admin);
  await button(page, 'Import products').click();
  await pickCsvFile(page, ['Name,Price', 'Tea,2.50', 'Coffee,4.00']);
  await button(page, 'Preview').click();
  await shown(page, '2 products to import').waitFor();
  await setOffline(page, true);
  await confirmImport(page);
  await shown(page, 'The import was cut off').waitFor();
  await setOffline(page, false);
  await button(page, 'Run it again').click();

  await expect(shown(page, '2 products imported')).toBeVisible();
});
