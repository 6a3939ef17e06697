import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DividedRows } from '../../components/Card';
import { FormChoiceField } from '../../components/fields/FormChoiceField';
import { IconWell } from '../../components/IconWell';
import { Row } from '../../components/Row';
import type { Day } from '../../domain/days';
import { stopHandoverSchema } from '../../domain/handover';
import type { PlanKey } from '../../domain/plans';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useFormats, usePlatform } from '../../hooks/contexts';
import { useGetAssignmentsQuery } from '../../redux/adminQueries';
import { handOverStops } from '../../services/handover';
import { RequestSheet } from '../auth/RequestSheet';
import { useRequestForm } from '../auth/useRequestForm';
import { useRecipientChoices } from './useRecipientChoices';

const RANGE_BOUNDS = ['from', 'to'] as const;
type RangeBound = (typeof RANGE_BOUNDS)[number];

interface StopHandoverSheetProps extends PlanKey {
  /** The current date in the time zone of `userId`. */
  today: Day;
  onClose(): void;
}

/** Moves the open stops of `userId` within a range of dates, initially `date`, to another member. */
export function StopHandoverSheet({
  userId,
  date,
  today,
  onClose,
}: StopHandoverSheetProps): ReactNode {
  const { t } = useTranslation('handover');
  const book = useBook();
  const format = useFormats();
  const { DateTimePicker } = usePlatform();
  const recipientChoices = useRecipientChoices(userId);
  const [editedBound, setEditedBound] = useState<RangeBound | null>(null);

  const form = useRequestForm({
    schema: stopHandoverSchema,
    defaultValues: { userId, recipientId: '', from: date, to: date },
    async send(handover) {
      const { stopCount } = await handOverStops(book, handover);
      showSuccessToast(t('stops.done', { count: stopCount }));
      onClose();
    },
  });
  const [from, to] = useWatch({ control: form.control, name: RANGE_BOUNDS });
  const range = { from, to };
  const count = useGetAssignmentsQuery({ memberId: userId, from, to }).currentData?.stopCount;

  /** Sets `bound` to `selectedDate` or at least `today`, and keeps `from` at or before `to`. */
  function setBound(bound: RangeBound, selectedDate: Day): void {
    const value = selectedDate < today ? today : selectedDate;
    if (bound === 'from' || value < from) form.setValue('from', value, { shouldDirty: true });
    if (bound === 'to' || value > to) form.setValue('to', value, { shouldDirty: true });
  }

  return (
    <RequestSheet
      title={t('stops.title')}
      request={form}
      action={{
        icon: ArrowSwapHorizontal,
        label: count ? t('stops.confirm', { count }) : t('stops.title'),
      }}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <View>
        <DividedRows>
          {RANGE_BOUNDS.map((bound) => (
            <Row
              key={bound}
              leading={<IconWell icon={Calendar} />}
              title={format.day(range[bound], 'long')}
              body={t(`stops.${bound}`)}
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </DividedRows>
      </View>
      <FormChoiceField
        control={form.control}
        name="recipientId"
        icon={User}
        label={t('stops.recipient')}
        placeholder={t('choose')}
        hint={t(count === 0 ? 'stops.emptyHint' : 'stops.hint')}
        options={recipientChoices}
      />
      {editedBound && (
        <DateTimePicker
          mode="date"
          title={t(`stops.${editedBound}`)}
          value={range[editedBound]}
          onChange={(selectedDate) => setBound(editedBound, selectedDate)}
          onClose={() => setEditedBound(null)}
        />
      )}
    </RequestSheet>
  );
}
