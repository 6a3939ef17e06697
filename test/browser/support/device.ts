import { SHOP } from '../../support/teamOverHttp';

const DEFAULT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  reducedMotion: 'reduce',
  // Precaching the build is costly. A test that reloads offline passes 'allow'.
  serviceWorkers: 'block',
  permissions: ['geolocation', 'camera'],
  geolocation: { latitude: SHOP.lat, longitude: SHOP.lng, accuracy: 8 },
};

const RESET_TIMEOUT_MS = 5_000;

/** Loads the app in a new browser context, and records its console errors and outside requests. */
export async function openDevice(browser, serverUrl, contextOptions) {
  const context = await browser.newContext({
    baseURL: serverUrl,
    ...DEFAULT_OPTIONS,
    ...contextOptions,
  });
  const page = await context.newPage();
  const device = { context, page, errors: [], outsideUrls: [], authorization: '' };

  context.on('request', (request) => {
    const url = request.url();
    if (/^(http|ws)/.test(url) && !url.startsWith(`${serverUrl}/`)) device.outsideUrls.push(url);
    device.authorization = request.headers().authorization ?? device.authorization;
  });
  context.on('console', (message) => {
    if (message.type() === 'error') device.errors.push(message.text());
  });
  context.on('weberror', (webError) => device.errors.push(String(webError.error().stack)));

  await page.goto('/');
  return device;
}

/**
 * Restores the default options and revokes the token of `device`, so that the loaded app returns to
 * Sign in. Returns whether it did, in which case another test can use it.
 */
export async function resetDevice(device, serverUrl) {
  const { context, page, authorization } = device;
  if (page.isClosed() || context.pages().length > 1) return false;

  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setGeolocation(DEFAULT_OPTIONS.geolocation);
  await page.setViewportSize(DEFAULT_OPTIONS.viewport);
  await fetch(`${serverUrl}/auth/logout`, { method: 'POST', headers: { authorization } });
  await context.setOffline(false);
  await triggerSync(page);

  try {
    await page.getByRole('textbox', { name: 'Email' }).click({ timeout: RESET_TIMEOUT_MS });
  } catch {
    return false;
  }
  await page.evaluate(() => history.replaceState(null, '', '/app/'));
  return true;
}

/** Starts a sync at once, as reconnecting does, instead of waiting for the next poll. */
export const triggerSync = (page) => page.evaluate(() => dispatchEvent(new Event('online')));
