import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { drawn, jpegOf } from '../../src/infrastructure/browser/canvas';
import type { ViewfinderProps } from '../../src/services/platform';
import { drawSelfie, drawShelves, IMAGE_SIZE } from '../svgImages';

const JPEG_QUALITY = 0.9;

let captureCount = 0;

function createImageUrl(facing: ViewfinderProps['facing']): string {
  const svg = facing === 'front' ? drawSelfie() : drawShelves(captureCount);
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** A viewfinder that shows an SVG image instead of a webcam. The shelves vary with each capture. */
export function DrawnViewfinder({ facing, ref, onReady }: ViewfinderProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!imageRef.current) throw new Error('capture() was called on an unmounted viewfinder');
      const jpeg = await jpegOf(drawn(imageRef.current, IMAGE_SIZE), JPEG_QUALITY);
      captureCount += 1;
      return URL.createObjectURL(jpeg);
    },
  }));

  return (
    <img
      ref={imageRef}
      alt=""
      src={createImageUrl(facing)}
      onLoad={() => onReady()}
      className="stand-in-viewfinder"
    />
  );
}
