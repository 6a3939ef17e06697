import { setImmediate } from 'node:timers/promises';
import { expect, test } from '@jest/globals';
import { network } from '../../src/infrastructure/phone/network';
import { phone, type Connectivity } from './support/fakePhone';
import { setConnectivity } from './support/native/netInfo';

const SERVER_URL = 'https://roundbook.test';
const urlsFetchedOnImport = phone.fetchedUrls;

/** NetInfo sends its probe in one event loop iteration and receives the response in the next. */
async function waitForProbe() {
  await setImmediate();
  await setImmediate();
}

async function watchServer() {
  const onlineStates: boolean[] = [];
  const unsubscribe = network.watch(SERVER_URL, (isOnline) => onlineStates.push(isOnline));
  await waitForProbe();
  return { onlineStates, unsubscribe };
}

async function emitConnectivity(...sequence: Connectivity[]) {
  for (const connectivity of sequence) {
    setConnectivity(connectivity);
    await waitForProbe();
  }
}

test("probes no URL other than the server's /health", async () => {
  (await watchServer()).unsubscribe();
  const probedUrls = new Set([...urlsFetchedOnImport, ...phone.fetchedUrls]);
  expect([...probedUrls]).toEqual([`${SERVER_URL}/health`]);
});

test('stops probing after the last listener unsubscribes', async () => {
  (await watchServer()).unsubscribe();
  phone.fetchedUrls = [];
  await emitConnectivity('offline', 'online');
  expect(phone.fetchedUrls).toEqual([]);
});

test('reports each change of reachability once', async () => {
  const { onlineStates, unsubscribe } = await watchServer();
  await emitConnectivity('offline', 'offline', 'online', 'online');
  unsubscribe();
  expect(onlineStates).toEqual([true, false, true]);
});

test('reports a captive portal that responds with 200 as offline', async () => {
  const { onlineStates, unsubscribe } = await watchServer();
  await emitConnectivity('captive_portal');
  unsubscribe();
  expect(onlineStates).toEqual([true, false]);
});

test('keeps the first listener subscribed when a second one unsubscribes', async () => {
  const { onlineStates, unsubscribe } = await watchServer();
  (await watchServer()).unsubscribe();
  await emitConnectivity('offline');
  unsubscribe();
  expect(onlineStates).toEqual([true, false]);
});
