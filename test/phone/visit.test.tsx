import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { act, cleanupAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { Backend } from '../../src/api/backend';
import { SECOND } from '../../src/domain/clock';
import { toInstant } from '../../src/domain/days';
import { PASSWORD, startTeam, type TestTeam } from '../support/people';
import { aCustomer, aProduct } from '../support/samples';
import { CAMERA_IMAGE, decodeImage } from './support/fakeImage';
import { phone, resetPhone, START_POSITION } from './support/fakePhone';
import { createBackend, createClockedInRep } from './support/fixtures';
import { setConnectivity } from './support/native/netInfo';
import { advanceClock, renderApp } from './support/renderApp';
import { enterText, pressAndroidBack, pressButton, pressElement } from './support/userActions';

const PRODUCT_NAMES = ['Biscuits', 'Chips', 'Coffee', 'Noodles', 'Peanuts', 'Soda', 'Tea'];

async function seedTeam({ admin }: TestTeam) {
  const at = toInstant(phone.clock.now());
  const customer = aCustomer({ name: 'Toko Sari', ...START_POSITION });
  const products = PRODUCT_NAMES.map((name) => aProduct({ name, unitPrice: '12.50' }));
  await admin.api.push({
    operations: [
      { id: randomUUID(), kind: 'customers', at, record: customer },
      ...products.map((record) => ({ id: randomUUID(), kind: 'products' as const, at, record })),
    ],
  });
}

async function startVisit() {
  await pressElement('tab', /Customers/);
  await pressButton(/Toko Sari/);
  await pressButton('Start visit');
}

async function completeDisplayStep() {
  await pressButton('Display');
  await pressButton('Add photo');
  await pressButton('Take photo');
  await pressElement('radio', /Good/);
}

async function renderOpenVisit() {
  const rep = await createClockedInRep();
  await seedTeam(rep.team);
  await renderApp(rep.backend, rep.session);
  await startVisit();
  return rep;
}

const fetchVisits = async (api: Backend) => (await api.pull({})).changes.visits ?? [];

describe('a visit that is completed offline, after sign-in and clock-in', () => {
  let api: Backend;

  beforeAll(async () => {
    resetPhone();
    const team = await startTeam(createBackend());
    const rep = await team.join();
    api = rep.api;
    await seedTeam(team);

    await renderApp(rep.backend);
    await enterText('Email', rep.email);
    await enterText('Password', PASSWORD);
    await pressButton('Sign in');

    await act(async () => setConnectivity('offline'));
    await pressButton('Clock in');
    await pressButton('Continue');
    await startVisit();
    await completeDisplayStep();
    await pressButton('Expenses');
    await pressButton('Add an expense');
    await enterText('Amount', '8');
    await pressButton('Order');
    await pressButton('Add one Tea');
    await enterText('Quantity of Tea', '3');
    await pressButton('Inventory');
    await enterText('Shelf count of Tea', '5');
    await pressButton('Summary');
    await pressButton('Check out');

    await act(async () => setConnectivity('online'));
    await advanceClock(30 * SECOND);
    await cleanupAsync();
  });

  test('reaches the server with the input of each step when the phone reconnects', async () => {
    expect(await fetchVisits(api)).toMatchObject([
      {
        status: 'submitted',
        checkInLat: START_POSITION.lat,
        checkInLng: START_POSITION.lng,
        displayScore: 4,
        expenseLines: [{ amount: '8.00' }],
        orderLines: [{ productName: 'Tea', qty: 3, lineTotal: '37.50' }],
        stockLines: [{ productName: 'Tea', qty: 5 }],
      },
    ]);
  });

  test('has its camera photo uploaded at 960×1280', async () => {
    const [visit] = await fetchVisits(api);
    const jpeg = await api.downloadPhoto(visit!.displayPhotos[0]!);
    expect(decodeImage(jpeg)).toEqual({ width: 960, height: 1280 });
  });
});

test('a check-in at a mocked position is flagged on the server, on Android only', async () => {
  phone.position = { ...START_POSITION, isMocked: true };
  const { api } = await renderOpenVisit();
  const expectedFlags = Platform.OS === 'android' ? [{ kind: 'mocked_fix' }] : [];
  expect(await fetchVisits(api)).toMatchObject([{ flags: expectedFlags }]);
});

test('tracking starts when a clocked-in rep grants location permission at check-in', async () => {
  await renderOpenVisit();
  expect(phone.locationTask?.isRunning).toBe(true);
});

if (Platform.OS === 'android') {
  test('the back button closes the camera and stays on the Display step', async () => {
    await renderOpenVisit();
    await pressButton('Display');
    await pressButton('Add photo');
    await screen.findByRole('button', { name: 'Take photo' });

    await pressAndroidBack();
    expect(await screen.findByRole('button', { name: 'Add photo' })).toBeTruthy();
  });
}

describe('after the system kills the app in the photo picker', () => {
  /** Starts on the Display step. The app offers the picker when the camera is unavailable. */
  async function killAppInPicker() {
    phone.cameraImage = null;
    phone.pickerSelection = [CAMERA_IMAGE];
    phone.shouldKillAppInPicker = true;
    await pressButton('Add photo');
    await pressButton('Choose from library');
  }

  test('the Display step reopens, with the selected photo on Android only', async () => {
    const { backend } = await renderOpenVisit();
    await pressButton('Display');
    await killAppInPicker();

    await renderApp(backend);
    const expectedPhotoCount = Platform.OS === 'android' ? 1 : 0;
    expect(await screen.findByText(`Shelf photos · ${expectedPhotoCount} of 6`)).toBeTruthy();
  });

  test('all 7 order lines are restored', async () => {
    const { backend } = await renderOpenVisit();
    await completeDisplayStep();
    await pressButton('Expenses');
    await pressButton('Order');
    for (const name of PRODUCT_NAMES) await pressButton(`Add one ${name}`);
    await pressElement('tab', 'Display');
    await killAppInPicker();

    await renderApp(backend);
    await pressElement('tab', 'Order');
    expect(await screen.findByText('Total · 7 lines')).toBeTruthy();
  });
});

test('the step rail is hidden only while the keyboard is visible', async () => {
  const emitKeyboardEvent = (name: string) =>
    act(async () =>
      DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 400, height: 300 } }),
    );
  await renderOpenVisit();

  await emitKeyboardEvent('keyboardDidShow');
  expect(screen.queryByRole('tab', { name: 'Order' })).toBeNull();

  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByRole('tab', { name: 'Order' })).toBeTruthy();
});
