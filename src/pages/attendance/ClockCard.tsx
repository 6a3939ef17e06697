import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { StateChip } from '../../components/chips';
import { IconWell } from '../../components/IconWell';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { ThemedText } from '../../components/ThemedText';
import type { Attendance } from '../../domain/attendance';
import { useFormats } from '../../hooks/contexts';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { formatAttendanceState, getAttendanceTone } from './attendanceLabels';
import { useLocationLabel } from './useLocationLabel';

interface ClockCardProps {
  attendance: Attendance | null;
  isLocating: boolean;
  selfieId: string | null;
  onRemoveSelfie(): void;
}

/** Shows the attendance state, the current time and location, and the attached selfie. */
export function ClockCard({
  attendance,
  isLocating,
  selfieId,
  onRemoveSelfie,
}: ClockCardProps): ReactNode {
  const { t } = useTranslation('attendance');
  const format = useFormats();
  const now = useNow();
  const position = usePosition();
  const locationLabel = useLocationLabel(position, position?.accuracyM);
  return (
    <Card headline>
      <View style={styles.row}>
        <View style={styles.textColumn}>
          <StateChip
            label={formatAttendanceState(attendance, t, format)}
            tone={getAttendanceTone(attendance)}
          />
          <ThemedText type="clock" figures>
            {format.time(now)}
          </ThemedText>
          <ThemedText type="detail" color="secondary" numberOfLines={2}>
            {isLocating ? t('locating') : (locationLabel ?? t('noPosition'))}
          </ThemedText>
        </View>
        <IconWell
          icon={Clock}
          tone={attendance ? getAttendanceTone(attendance) : 'accent'}
          size={68}
          round
        />
      </View>
      {selfieId ? (
        <View style={styles.row}>
          <PhotoGrid ids={[selfieId]} onRemove={onRemoveSelfie} />
          <ThemedText type="detail" color="secondary" style={styles.textColumn}>
            {t('selfie.ready')}
          </ThemedText>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  textColumn: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
