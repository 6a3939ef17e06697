import type { Icon } from 'iconsax-react-nativejs';
import BoxRemove from 'iconsax-react-nativejs/dist/esm/BoxRemove';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import LocationCross from 'iconsax-react-nativejs/dist/esm/LocationCross';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Tag from 'iconsax-react-nativejs/dist/esm/Tag';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { CATEGORY_BY_KIND, type FlagCategory, type FlagItem } from '../../domain/flagReview';
import { useFormats } from '../../hooks/contexts';
import { flagText } from '../../i18n/flagText';
import { joinWithDots } from '../../i18n/formats';
import type { Tone } from '../../theme/tokens';
import { useScreens } from '../navigation';

const CATEGORY_ICONS: Record<FlagCategory, { icon: Icon; tone: Tone }> = {
  range: { icon: LocationCross, tone: 'error' },
  mockedFix: { icon: GpsSlash, tone: 'error' },
  weakFix: { icon: Gps, tone: 'warning' },
  clock: { icon: Timer1, tone: 'error' },
  noClockOut: { icon: Clock, tone: 'warning' },
  hours: { icon: Clock, tone: 'warning' },
  price: { icon: Tag, tone: 'warning' },
  product: { icon: BoxRemove, tone: 'warning' },
  pin: { icon: Routing, tone: 'warning' },
};

/** A flag with its evidence, member and time. Pressing it opens the flagged record. */
export function FlagRow({
  item,
  chevron,
  children,
}: {
  item: FlagItem;
  chevron?: boolean;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation('flags');
  const { t: translateCommon } = useTranslation();
  const format = useFormats();
  const screens = useScreens();
  const { flag, flagCount, recordType, recordId, userId, date } = item;

  function openRecord(): void {
    switch (recordType) {
      case 'visit':
        return screens.navigate('VisitRecord', { visitId: recordId });
      case 'attendance':
        return screens.navigate('MemberDay', { userId, date });
      case 'report':
        return screens.navigate('DailyReport', { reportId: recordId });
      case 'pinMove':
        return screens.navigate('PinMove', { pinMoveId: recordId });
    }
  }

  const text = flagText(flag, translateCommon, format);
  // An attendance flag can come from the clock-out, while `at` is the time of the clock-in.
  const time = recordType !== 'attendance' && format.time(item.at, item.timeZone);
  return (
    <Row
      leading={<IconWell {...CATEGORY_ICONS[CATEGORY_BY_KIND[flag.kind]]} />}
      title={flagCount > 1 ? t('andMore', { text, count: flagCount - 1 }) : text}
      titleColor={item.status === 'seen' ? 'secondary' : 'ink'}
      chevron={chevron}
      onPress={openRecord}
    >
      <ThemedText type="detail" color="secondary" numberOfLines={1}>
        {item.customerName ?? t(`recordTypes.${recordType}`)}
      </ThemedText>
      <ThemedText type="detail" color="secondary" numberOfLines={2}>
        {joinWithDots(format.day(date, 'short'), time, item.userName)}
      </ThemedText>
      {children}
    </Row>
  );
}
