import type { PictureSource } from '../../services/platform';
import { compactJpeg, photoSize } from '../common/photoSize';
import { drawn, jpegOf } from './canvas';
import { browserPermission } from './permissions';
import { switchOff, Viewfinder } from './Viewfinder';

async function mayFilm(): Promise<boolean> {
  try {
    switchOff(await navigator.mediaDevices.getUserMedia({ video: true }));
    return true;
  } catch (error) {
    // A missing or busy camera is no refusal: the viewfinder reports it.
    return (error as DOMException).name !== 'NotAllowedError';
  }
}

function pickFromLibrary(limit: number): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: limit > 1,
    hidden: true,
  });
  // Safari sends no events to an input that is not on the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      const files = Array.from(input.files ?? []).slice(0, limit);
      resolve(files.map((file) => URL.createObjectURL(file)));
    };
    input.click();
  });
}

async function toPhoto(uri: string): Promise<Uint8Array> {
  // An image element turns the picture upright by its EXIF orientation.
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = drawn(image, photoSize(image));
  return compactJpeg(async (quality) => {
    const jpeg = await jpegOf(canvas, quality);
    return new Uint8Array(await jpeg.arrayBuffer());
  });
}

export const pictures: PictureSource = {
  requestPermission: browserPermission('camera', mayFilm).requestPermission,
  Viewfinder,
  pickFromLibrary,
  // A page that is closed takes its file dialog with it.
  recoverPicked: async () => [],
  toPhoto,
};
