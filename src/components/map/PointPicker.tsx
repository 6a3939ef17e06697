import Location from 'iconsax-react-nativejs/dist/esm/Location';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../domain/geo';
import { colors, radii } from '../../theme/tokens';
import { MainButton } from '../buttons';
import { STREET_ZOOM, WORLD_CAMERA } from './camera';
import { MapFrame } from './MapFrame';
import { createPositionPin } from './shapes';
import { StreetMap } from './StreetMap';
import { useMapCamera } from './useMapCamera';

/** Below this zoom, one point on the screen covers more than about 10 m. */
const MIN_PICKING_ZOOM = 14;
const POINTER_SIZE = 44;
/** The icon's tip is this far above the bottom of its box. */
const POINTER_TIP_INSET = 3;

interface PointPickerProps {
  initialPoint: Point | null;
  /** The user's own position. */
  position: Point | null;
  onConfirm(point: Point): void;
}

/** Selects the map's centre, which the user sets by dragging the map or by pressing a point on it. */
export function PointPicker({ initialPoint, position, onConfirm }: PointPickerProps): ReactNode {
  const { t } = useTranslation('map');
  const cameraControl = useMapCamera(
    initialPoint ? { center: initialPoint, zoom: STREET_ZOOM } : WORLD_CAMERA,
  );
  const { camera, moveCamera } = cameraControl;
  const isZoomedIn = camera.zoom >= MIN_PICKING_ZOOM;

  return (
    <>
      <MapFrame style={styles.frame}>
        {(size) => (
          <>
            <StreetMap
              isInteractive
              size={size}
              cameraControl={cameraControl}
              pins={position ? [createPositionPin(position, t('position'))] : []}
              lines={[]}
              circle={null}
              onBackgroundPress={(center) => moveCamera({ center, zoom: camera.zoom })}
            />
            <View style={styles.pointer}>
              <Location variant="Bold" size={POINTER_SIZE} color={colors.accent} />
            </View>
          </>
        )}
      </MapFrame>
      <MainButton
        icon={TickCircle}
        label={t(isZoomedIn ? 'picker.confirm' : 'picker.zoomFirst')}
        disabled={!isZoomedIn}
        onPress={() => onConfirm(camera.center)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radii.headline },
  pointer: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -POINTER_SIZE / 2,
    marginBottom: -POINTER_TIP_INSET,
    pointerEvents: 'none',
  },
});
