import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { PHOTO_LONG_SIDE } from '../../domain/limits';
import type { ViewfinderProps } from '../../services/platform';
import { drawn, jpegOf } from './canvas';

export function switchOff(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Not expo-camera's, whose browser build brings a barcode reader from a CDN. */
export function Viewfinder({ facing, ref, onReady, onUnavailable }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    let showing = true;
    const fail = (): void => {
      if (showing) reportUnavailable();
    };
    const starting = navigator.mediaDevices.getUserMedia({
      video: { facingMode: facing === 'front' ? 'user' : 'environment', width: PHOTO_LONG_SIDE },
    });
    starting.then((stream) => {
      stream.getTracks().forEach((track) => track.addEventListener('ended', fail));
      if (showing && video.current) video.current.srcObject = stream;
    }, fail);
    return () => {
      showing = false;
      starting.then(switchOff, fail);
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!video.current) throw new Error('The camera closed before it took the picture');
      const { videoWidth: width, videoHeight: height } = video.current;
      return URL.createObjectURL(await jpegOf(drawn(video.current, { width, height }), 0.95));
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onLoadedData={() => onReady()}
      style={{ ...FILL, transform: facing === 'front' ? 'scaleX(-1)' : undefined }}
    />
  );
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
