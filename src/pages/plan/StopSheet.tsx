import ArrowDown from 'iconsax-react-nativejs/dist/esm/ArrowDown';
import ArrowRotateLeft from 'iconsax-react-nativejs/dist/esm/ArrowRotateLeft';
import ArrowUp from 'iconsax-react-nativejs/dist/esm/ArrowUp';
import Next from 'iconsax-react-nativejs/dist/esm/Next';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { MainButton } from '../../components/buttons';
import { IconWell } from '../../components/IconWell';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { Day } from '../../domain/days';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { joinWithDots } from '../../i18n/formats';
import { removeStop, reorderStops, undoSkip } from '../../services/plans/actions';
import type { Stop } from '../../services/plans/reads';
import { useScreens } from '../navigation';
import { useStartVisit } from '../visit/useStartVisit';
import { SkipSheet } from './SkipSheet';

interface StopSheetProps {
  /** An element of `stops`. */
  stop: Stop;
  stops: readonly Stop[];
  today: Day;
  isReorderable: boolean;
  onClose(): void;
}

/** The actions on one stop. */
export function StopSheet({
  stop,
  stops,
  today,
  isReorderable,
  onClose,
}: StopSheetProps): ReactNode {
  const { t } = useTranslation(['plan', 'customers']);
  const book = useBook();
  const format = useFormats();
  const screens = useScreens();
  const startVisit = useStartVisit();
  const [isSkipping, setIsSkipping] = useState(false);
  const { customer, customerId, date, status } = stop;
  const index = stops.indexOf(stop);

  const moveTask = useAction((offset: number) =>
    reorderStops(book, reorderItems([...stops], index, index + offset)),
  );
  const undoSkipTask = useAction(async () => {
    await undoSkip(book, stop);
    onClose();
  });
  const removeTask = useAction(async () => {
    await removeStop(book, stop);
    onClose();
    showSuccessToast(t('stop.removed'));
  });

  if (isSkipping) return <SkipSheet stop={stop} onClose={onClose} />;
  return (
    <Sheet title={customer.name} onClose={onClose}>
      <View>
        <Row
          title={t('stop.position', { number: index + 1, stopCount: stops.length })}
          body={joinWithDots(format.day(date, 'short'), t(`status.${status}`), stop.skipReason)}
          trailing={
            isReorderable &&
            status === 'planned' && (
              <>
                <RoundButton
                  look="field"
                  icon={ArrowUp}
                  label={t('stop.moveUp')}
                  disabled={index === 0}
                  onPress={() => moveTask.run(-1)}
                />
                <RoundButton
                  look="field"
                  icon={ArrowDown}
                  label={t('stop.moveDown')}
                  disabled={index === stops.length - 1}
                  onPress={() => moveTask.run(1)}
                />
              </>
            )
          }
        />
        <Row
          leading={<IconWell icon={Shop} />}
          title={t('stop.openCustomer')}
          body={customer.address}
          onPress={() => {
            onClose();
            screens.navigate('Customer', { customerId });
          }}
        />
        {status === 'planned' && (
          <Row
            leading={<IconWell icon={Next} tone="warning" />}
            title={t('stop.skip')}
            onPress={() => setIsSkipping(true)}
          />
        )}
        {status === 'skipped' && (
          <Row
            leading={<IconWell icon={ArrowRotateLeft} tone="warning" />}
            title={t('stop.undoSkip')}
            chevron={false}
            onPress={undoSkipTask.run}
          />
        )}
        {status !== 'visited' && date >= today && (
          <Row
            leading={<IconWell icon={Trash} tone="error" />}
            title={t('stop.remove')}
            titleColor="error"
            chevron={false}
            onPress={removeTask.run}
          />
        )}
      </View>
      {stop.userId === book.userId && date === today && (
        <MainButton
          label={t('customers:startVisit')}
          onPress={() => {
            onClose();
            startVisit(customerId);
          }}
        />
      )}
    </Sheet>
  );
}
