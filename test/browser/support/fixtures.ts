import { test as base, expect } from '@playwright/test';
import { startProductionServer } from '../../support/productionServer';
import { PASSWORD, SHOP, teamOverHttp } from '../../support/teamOverHttp';

export { expect };

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startProductionServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  team: async ({ server }, provide) => provide(await teamOverHttp(server)),

  /** Push a pattern here for each console error that the test provokes. Any other fails it. */
  expectedErrors: ({}, provide) => provide([]),

  /** Opens the app on a new phone-sized browser profile, signed in as `person` if one is given. */
  openApp: async ({ browser, server, expectedErrors }, provide) => {
    const contexts = [];
    const errors = [];
    const outside = [];
    const isOutside = (url) => /^(http|ws)/.test(url) && !url.startsWith(`${server.url}/`);

    await provide(async (person, options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        reducedMotion: 'reduce',
        // Precaching the build is costly. A test that reloads offline passes 'allow'.
        serviceWorkers: 'block',
        permissions: ['geolocation', 'camera'],
        geolocation: { latitude: SHOP.lat, longitude: SHOP.lng, accuracy: 8 },
        ...options,
      });
      contexts.push(context);
      context.on('request', (request) => isOutside(request.url()) && outside.push(request.url()));
      await context.route(
        (url) => isOutside(url.href),
        (route) => route.abort(),
      );
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      context.on('weberror', (failure) => errors.push(String(failure.error().stack)));

      const page = await context.newPage();
      await page.goto('/');
      if (person) await signIn(page, person);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(outside, 'requests to other hosts').toEqual([]);
    expect(
      errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error))),
      'console errors',
    ).toEqual([]);
  },

  /** Airplane mode on or off. */
  setOffline: ({ expectedErrors }, provide) =>
    provide((page, offline) => {
      expectedErrors.push(/ERR_INTERNET_DISCONNECTED/);
      return page.context().setOffline(offline);
    }),
});

/** Text on the screen in view. Screens beneath it stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: typeof name === 'string' });

export async function signIn(page, { email }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Opens a section from the drawer. The tab bar must be in view. */
export async function openSection(page, name) {
  await button(page, 'Menu').click();
  await button(page.getByRole('navigation'), name).click();
}

export const standAt = (page, { lat, lng }, accuracy = 8) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
