import { describe, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { pictures } from '../../src/infrastructure/phone/pictures';
import type { ViewfinderHandle } from '../../src/services/platform';
import { CAMERA_IMAGE, decodeImage, encodeImage, type FakeImage } from './support/fakeImage';
import { phone } from './support/fakePhone';
import { listCacheFiles, writeCacheFile } from './support/native/fileSystem';

/** Exceeds 300 KB at the first two JPEG qualities. */
const DETAILED_IMAGE = { ...CAMERA_IMAGE, bytesPerPixel: 0.45 };

const convertImage = (image: FakeImage) => pictures.toPhoto(writeCacheFile(encodeImage(image)));

async function renderViewfinder() {
  await pictures.requestPermission();
  const props = {
    ref: createRef<ViewfinderHandle>(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<pictures.Viewfinder facing="front" {...props} />);
  return props;
}

function killAppInPicker() {
  phone.pickerSelection = [CAMERA_IMAGE];
  phone.shouldKillAppInPicker = true;
  void pictures.pickFromLibrary(6);
}

describe('camera permission', () => {
  test('is denied on Android and blocked on iOS after one denial', async () => {
    phone.permissions.camera.promptResponse = 'deny';
    const expectedPermission = Platform.select({ android: 'denied', ios: 'blocked' });
    expect(await pictures.requestPermission()).toBe(expectedPermission);
  });

  test('is blocked after two denials', async () => {
    phone.permissions.camera.promptResponse = 'deny';
    await pictures.requestPermission();
    expect(await pictures.requestPermission()).toBe('blocked');
  });
});

describe('Viewfinder', () => {
  test('opens the camera selected by `facing`', async () => {
    await renderViewfinder();
    expect(screen.getByTestId('front camera')).toBeTruthy();
  });

  test('calls onReady when the camera starts', async () => {
    const { onReady } = await renderViewfinder();
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('calls onUnavailable when the camera fails to start', async () => {
    phone.cameraImage = null;
    const { onUnavailable } = await renderViewfinder();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('returns the URI of the captured file', async () => {
    const { ref } = await renderViewfinder();
    const uri = await ref.current!.capture();
    expect(decodeImage(phone.filesByUri.get(uri)!)).toEqual(CAMERA_IMAGE);
  });
});

describe('the photo picker', () => {
  test('returns no URI when the user cancels', async () => {
    expect(await pictures.pickFromLibrary(6)).toEqual([]);
  });

  test.each([1, 3])('limits a selection of 4 images to %i', async (limit) => {
    phone.pickerSelection = Array(4).fill(CAMERA_IMAGE);
    expect(await pictures.pickFromLibrary(limit)).toHaveLength(limit);
  });

  test('recovers the selection after the app is killed, on Android only', async () => {
    killAppInPicker();
    expect(await pictures.recoverPicked()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  test('does not recover a selection twice', async () => {
    killAppInPicker();
    await pictures.recoverPicked();
    expect(await pictures.recoverPicked()).toEqual([]);
  });
});

describe('toPhoto', () => {
  test('converts 4000×3000 with EXIF orientation 6 to an upright 960×1280', async () => {
    const jpeg = await convertImage({ width: 4000, height: 3000, exifOrientation: 6 });
    expect(decodeImage(jpeg)).toEqual({ width: 960, height: 1280 });
  });

  test.each([
    [4000, 3000, 1280, 960],
    [640, 480, 640, 480],
    [9000, 2, 1280, 1],
  ])('converts %i×%i to %i×%i', async (width, height, expectedWidth, expectedHeight) => {
    const jpeg = await convertImage({ width, height });
    expect(decodeImage(jpeg)).toEqual({ width: expectedWidth, height: expectedHeight });
  });

  test('uses the highest JPEG quality that fits in 300 KB', async () => {
    const { length: byteCount } = await convertImage(DETAILED_IMAGE);
    expect(byteCount).toBeGreaterThan(250 * 1024);
    expect(byteCount).toBeLessThanOrEqual(300 * 1024);
  });

  test('leaves neither the source nor intermediate files in the cache directory', async () => {
    await convertImage(DETAILED_IMAGE);
    expect(listCacheFiles()).toEqual([]);
  });

  test('does not delete a source outside the cache directory', async () => {
    const sourceUri = 'file:///media/DCIM/0001.jpg';
    phone.filesByUri.set(sourceUri, encodeImage(CAMERA_IMAGE));
    await pictures.toPhoto(sourceUri);
    expect(phone.filesByUri.has(sourceUri)).toBe(true);
  });
});
