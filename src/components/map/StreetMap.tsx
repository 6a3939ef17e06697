import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks/contexts';
import type { MapViewProps } from '../../services/mapView';
import { colors, radii, shadows, space } from '../../theme/tokens';
import { RoundButton } from '../RoundButton';
import { MAX_ZOOM, MIN_ZOOM, zoomCamera } from './camera';
import type { CameraControl } from './useMapCamera';
import { useTileSource } from './useTileSource';

type StreetMapProps = Omit<
  MapViewProps,
  'accessibleName' | 'camera' | 'cameraRevision' | 'tileSource' | 'onCameraChange'
> & { cameraControl: CameraControl };

/** The platform's map adapter, with zoom buttons if it is interactive. */
export function StreetMap({ cameraControl, ...viewProps }: StreetMapProps): ReactNode {
  const { t } = useTranslation('map');
  const { MapView } = usePlatform();
  const tileSource = useTileSource();
  const { camera, revision, moveCamera, recordCamera } = cameraControl;
  const { isInteractive } = viewProps;

  return (
    <>
      <MapView
        {...viewProps}
        accessibleName={t('name')}
        camera={camera}
        cameraRevision={revision}
        tileSource={tileSource}
        onCameraChange={(nextCamera) => {
          if (isInteractive) recordCamera(nextCamera);
        }}
      />
      {isInteractive && (
        <View style={styles.zoomButtons}>
          <RoundButton
            icon={Add}
            label={t('zoomIn')}
            disabled={camera.zoom >= MAX_ZOOM}
            onPress={() => moveCamera(zoomCamera(camera, 1))}
          />
          <RoundButton
            icon={Minus}
            label={t('zoomOut')}
            disabled={camera.zoom <= MIN_ZOOM}
            onPress={() => moveCamera(zoomCamera(camera, -1))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zoomButtons: {
    position: 'absolute',
    top: space.cards,
    right: space.cards,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.dock,
  },
});
