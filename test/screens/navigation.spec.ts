import { button } from '../browser/support/fixtures';
import { auditScreen } from './support/auditScreen';
import { test } from './support/sampleFixtures';

test('the tab bar and the drawer pass the audit', async ({ openSampleApp }) => {
  const page = await openSampleApp('maya');
  await page.getByRole('tab', { name: 'Customers' }).click();
  await auditScreen(page, 'tabs');
  await button(page, 'Menu').click();
  await auditScreen(page, 'drawer');
});

test('a choice sheet passes the audit', async ({ openSampleApp }) => {
  const page = await openSampleApp('dewi');
  await page.getByRole('tab', { name: 'Customers' }).click();
  await button(page, 'Grade').click();
  await auditScreen(page, 'choice-sheet');
});

test('Not found passes the audit', async ({ openSampleApp }) => {
  const page = await openSampleApp('dewi');
  await page.goto('/app/no-such-page');
  await page.getByRole('heading').first().waitFor();
  await auditScreen(page, 'not-found');
});
