import { useState } from 'react';
import type { MapCamera } from '../../services/mapView';
import { isSameCamera } from './camera';

export interface CameraControl {
  camera: MapCamera;
  /** Increases whenever the adapter must move to `camera`. */
  revision: number;
  moveCamera(camera: MapCamera): void;
  /** Records a camera that the adapter already shows. */
  recordCamera(camera: MapCamera): void;
}

/** Follows `fittedCamera` until the user moves the map, and again after `fitKey` changes. */
export function useMapCamera(fittedCamera: MapCamera, fitKey?: string): CameraControl {
  const [state, setState] = useState({
    camera: fittedCamera,
    revision: 0,
    isFollowing: true,
    fitKey,
  });
  if (state.fitKey !== fitKey || (state.isFollowing && !isSameCamera(state.camera, fittedCamera)))
    setState({ camera: fittedCamera, revision: state.revision + 1, isFollowing: true, fitKey });

  return {
    camera: state.camera,
    revision: state.revision,
    moveCamera: (camera) =>
      setState((previous) => ({
        ...previous,
        camera,
        revision: previous.revision + 1,
        isFollowing: false,
      })),
    recordCamera: (camera) =>
      setState((previous) =>
        isSameCamera(previous.camera, camera)
          ? previous
          : { ...previous, camera, isFollowing: false },
      ),
  };
}
