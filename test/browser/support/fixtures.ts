import { test as base, expect } from '@playwright/test';
import { startProductionServer } from '../../support/productionServer';
import { PASSWORD, teamOverHttp } from '../../support/teamOverHttp';
import { openDevice, resetDevice } from './device';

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

  /** Devices that show Sign in. Loading the app takes longer than most tests, so tests reuse them. */
  idleDevices: [({}, provide) => provide([]), { scope: 'worker' }],

  /**
   * Returns a phone-sized page of the app, signed in as `member` if given. Without `member` or with
   * `contextOptions` (even `{}`), the page is in a new browser context that no other test uses.
   */
  openApp: async ({ browser, server, idleDevices, expectedErrors }, provide, testInfo) => {
    const leases = [];
    await provide(async (member, contextOptions) => {
      const isShared = Boolean(member) && !contextOptions;
      const idleDevice = isShared ? idleDevices.pop() : undefined;
      if (idleDevice) idleDevice.errors = [];
      const device = idleDevice ?? (await openDevice(browser, server.url, contextOptions));
      leases.push({ device, isShared });
      if (member) await signIn(device.page, member);
      return device.page;
    });

    const outsideUrls = leases.flatMap(({ device }) => device.outsideUrls);
    const unexpectedErrors = leases
      .flatMap(({ device }) => device.errors)
      .filter((error) => !expectedErrors.some((pattern) => pattern.test(error)));
    for (const { device, isShared } of leases) {
      const isReusable = isShared && testInfo.status === 'passed';
      if (isReusable && (await resetDevice(device, server.url))) idleDevices.push(device);
      else await device.context.close();
    }
    expect(outsideUrls, 'requests to other hosts').toEqual([]);
    expect(unexpectedErrors, 'console errors').toEqual([]);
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
