import { expect, jest, test } from '@jest/globals';
import { Linking, Platform, Share } from 'react-native';
import { handoff } from '../../src/infrastructure/phone/handoff';

test('shareText passes the text to the system share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await handoff.shareText('Total 45.50');
  expect(shareSpy).toHaveBeenCalledWith({ message: 'Total 45.50' });
});

test.each([
  ['shared', Share.sharedAction],
  ['cancelled', Share.dismissedAction],
])('shareText returns %s for %s', async (expectedResult, action) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });
  expect(await handoff.shareText('Total 45.50')).toBe(expectedResult);
});

test('call opens a tel: URL without spaces and dashes', async () => {
  await handoff.call('+62 812-5550 0142');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+6281255500142');
});

test("openDirections opens the system's maps URL scheme", async () => {
  await handoff.openDirections({ lat: -6.9147, lng: 107.6098 });
  const expectedUrl = Platform.select({
    ios: 'maps://?daddr=-6.914700,107.609800',
    android: 'geo:-6.914700,107.609800?q=-6.914700,107.609800',
  });
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
