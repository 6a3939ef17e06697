import { describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAY } from '../../src/domain/clock';
import { toInstant } from '../../src/domain/days';
import { phone } from './support/fakePhone';
import { createBackend, createClockedInRep } from './support/fixtures';
import { setAppState } from './support/native/appState';
import * as fakeSqlite from './support/native/sqlite';
import { renderApp } from './support/renderApp';
import { enterText, pressAndroidBack, pressButton, pressElement } from './support/userActions';

const waitForTracking = () => waitFor(() => expect(phone.locationTask?.isRunning).toBe(true));

test('the entry module defines the background task before any screen is mounted', () => {
  jest.requireActual('../../index');
  expect([...phone.process.tasksByName.keys()]).toEqual(['roundbook.trail']);
});

test('a fresh install reaches Sign in without a permission prompt', async () => {
  await renderApp(createBackend());
  await screen.findByRole('button', { name: 'Sign in' });
  expect(Object.values(phone.permissions).filter(({ promptCount }) => promptCount > 0)).toEqual([]);
});

describe('the splash screen', () => {
  test('is hidden when Sign in appears', async () => {
    await renderApp(createBackend());
    await screen.findByRole('button', { name: 'Sign in' });
    expect(phone.process.isSplashScreenVisible).toBe(false);
  });

  test('is hidden when the database fails to open', async () => {
    const { backend, session } = await createClockedInRep();
    jest.spyOn(fakeSqlite, 'openDatabaseAsync').mockRejectedValueOnce(new Error('Disk I/O error'));
    await renderApp(backend, session);
    await screen.findByRole('button', { name: 'Retry' });
    expect(phone.process.isSplashScreenVisible).toBe(false);
  });
});

test('a signed-in member reaches Home after an offline restart', async () => {
  const { backend, session } = await createClockedInRep();
  await renderApp(backend, session);
  await screen.findByRole('tab', { name: /Home/ });

  phone.connectivity = 'offline';
  await renderApp(backend);
  expect(await screen.findByRole('tab', { name: /Home/, selected: true })).toBeTruthy();
});

test('Home offers Clock in after staying open overnight without a network', async () => {
  const { backend, session } = await createClockedInRep();
  await renderApp(backend, session);
  await screen.findByText('Clocked in', { includeHiddenElements: true });

  phone.connectivity = 'offline';
  await act(async () => setAppState('background'));
  phone.clock.set(toInstant(phone.clock.now() + DAY));
  await act(async () => setAppState('active'));
  expect(await screen.findByText('Start your day', { includeHiddenElements: true })).toBeTruthy();
});

test('tracking that the system stopped restarts when the app enters the foreground', async () => {
  phone.permissions.location.isGranted = true;
  const { backend, session } = await createClockedInRep();
  await renderApp(backend, session);
  await waitForTracking();

  await act(async () => setAppState('background'));
  phone.locationTask!.isRunning = false;
  await act(async () => setAppState('active'));
  await waitForTracking();
});

if (Platform.OS === 'android') {
  describe('the back button on a changed form', () => {
    async function pressBackOnChangedForm() {
      const { backend, session } = await createClockedInRep();
      await renderApp(backend, session);
      await pressElement('tab', /Customers/);
      await pressButton('Add customer');
      await enterText('Name', 'Toko Sari');
      await pressAndroidBack();
    }

    test('leaves the form after the user confirms', async () => {
      await pressBackOnChangedForm();
      await pressButton('Discard');
      expect(screen.queryByDisplayValue('Toko Sari', { includeHiddenElements: true })).toBeNull();
    });

    test('keeps the input when a second press closes the confirmation', async () => {
      await pressBackOnChangedForm();
      await screen.findByText('Discard your changes?');
      await pressAndroidBack();
      expect(await screen.findByDisplayValue('Toko Sari')).toBeTruthy();
    });
  });
}
