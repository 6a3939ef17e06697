import { button, expect, shown } from './support/fixtures';
import { addOrderLine, getRunningTotal, goToStep, test } from './support/visitActions';

const STORAGE_FULL_MESSAGE = 'This device has no room left. Free some space, then try again.';

/** Runs in the page. While `window.isDraftCorrupt`, a parsed visit draft cannot be rendered. */
function corruptParsedDrafts() {
  const parseJson = JSON.parse;
  window.isDraftCorrupt = true;
  JSON.parse = (...args) => {
    const value = parseJson(...args);
    const isDraft = value?.isScreenOpen !== undefined;
    if (!isDraft) return value;
    return {
      ...value,
      get outcome() {
        return window.isDraftCorrupt ? 'unknown' : value.outcome;
      },
    };
  };
}

/** Orders 3 × 12.50. Writes are serial, so the order is stored once the later photo is displayed. */
async function storeOrder(page) {
  await goToStep(page, 'Order');
  await addOrderLine(page, 'Jasmine tea', 3);
  await goToStep(page, 'Display');
  await button(page, 'Add photo').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Photo 1')).toBeEnabled();
}

test('a visit that crashes when it reopens at start leads back to Home and keeps its draft', async ({
  openVisit,
  expectedErrors,
}) => {
  expectedErrors.push(/TypeError/);
  const page = await openVisit({});
  await storeOrder(page);
  await page.addInitScript(corruptParsedDrafts);
  await page.goto('/');

  await button(page, 'Back to Home').click();
  await expect(button(page, 'Resume visit')).toBeVisible();

  await page.evaluate(() => (window.isDraftCorrupt = false));
  await button(page, 'Resume visit').click();
  await goToStep(page, 'Order');
  await expect(getRunningTotal(page)).toHaveText(/37\.50/);
});

test('input that exceeds the storage quota is reported, and Retry stores it', async ({
  openVisit,
  server,
}) => {
  const page = await openVisit({});
  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  const scoreOption = page.getByRole('radio', { name: 'Good' });
  await storeOrder(page);

  await setQuota(1);
  // Exactly one save, so that none is still pending when the quota is lifted.
  await scoreOption.click();
  await expect(shown(page, STORAGE_FULL_MESSAGE)).toBeVisible();

  await setQuota(undefined);
  await button(page, 'Retry').click();
  await expect(shown(page, STORAGE_FULL_MESSAGE)).toBeHidden();
  await page.goto('/');
  await expect(scoreOption).toBeChecked();
});
