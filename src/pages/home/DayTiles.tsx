import type { Icon } from 'iconsax-react-nativejs';
import Bag2 from 'iconsax-react-nativejs/dist/esm/Bag2';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconWell } from '../../components/IconWell';
import { HapticPressable } from '../../components/HapticPressable';
import { ThemedText } from '../../components/ThemedText';
import { useFormats } from '../../hooks/contexts';
import { colors, radii, space, type Tone } from '../../theme/tokens';
import { formatAttendanceState, getAttendanceTone } from '../attendance/attendanceLabels';
import { useScreens } from '../navigation';
import type { TodayOverview } from './useTodayOverview';

interface TileProps {
  icon: Icon;
  tone: Tone;
  title: string;
  caption: string;
  onPress(): void;
}

/** The attendance and order tiles. They wrap to two rows when their text does not fit. */
export function DayTiles({
  attendance,
  counts,
}: Pick<TodayOverview, 'attendance' | 'counts'>): ReactNode {
  const { t } = useTranslation('home');
  const { t: tAttendance } = useTranslation('attendance');
  const format = useFormats();
  const screens = useScreens();

  function getAttendanceLabels(): Pick<TileProps, 'title' | 'caption'> {
    if (!attendance || attendance.autoClosed) {
      return {
        title: formatAttendanceState(attendance, tAttendance, format),
        caption: t(attendance ? 'tiles.unconfirmed' : 'tiles.notYet'),
      };
    }
    const { state, inAt, outAt, timeZone } = attendance;
    const time = format.time(outAt ?? inAt, timeZone);
    return { title: t(`tiles.${state}`), caption: t(outAt ? 'tiles.at' : 'tiles.since', { time }) };
  }

  return (
    <View style={styles.row}>
      <Tile
        icon={Clock}
        tone={getAttendanceTone(attendance)}
        {...getAttendanceLabels()}
        onPress={() => screens.navigate('Attendance')}
      />
      <Tile
        icon={Bag2}
        tone="accent"
        title={format.money(counts.orderTotal)}
        caption={t('tiles.orders', { count: counts.orders })}
        onPress={() => screens.navigate('DailyReport')}
      />
    </View>
  );
}

function Tile({ icon, tone, title, caption, onPress }: TileProps): ReactNode {
  return (
    <HapticPressable aria-label={`${title} ${caption}`} onPress={onPress} style={styles.tile}>
      <IconWell icon={icon} tone={tone} round />
      <View style={styles.textColumn}>
        <ThemedText type="strong" figures>
          {title}
        </ThemedText>
        <ThemedText type="caption" color="secondary">
          {caption}
        </ThemedText>
      </View>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.cards },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: 70,
    padding: 12,
    borderRadius: radii.headline,
    backgroundColor: colors.card,
  },
  textColumn: { flexShrink: 1 },
});
