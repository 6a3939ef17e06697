import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton, SideButton } from '../../components/buttons';
import { Sheet } from '../../components/Sheet';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { addStops } from '../../services/plans/actions';
import { readLocalPlan } from '../../services/plans/reads';
import { WeekStrip } from './WeekStrip';

/** Adds the customer to the user's own plan, on a date chosen in a sheet. */
export function AddToPlanButton({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('plan');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SideButton label={t('addCustomer.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <DateSheet customerId={customerId} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DateSheet({ customerId, onClose }: { customerId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation('plan');
  const book = useBook();
  const format = useFormats();
  const today = useToday();
  const [date, setDate] = useState(today);
  const { userId } = book;
  const dayPlan = useLocal(readLocalPlan, { userId, date });
  const isDuplicate = dayPlan?.stops.some((stop) => stop.customerId === customerId);
  const dateLabel = format.day(date, 'short');

  const addTask = useAction(async () => {
    await addStops(book, { userId, dates: [date], customerIds: [customerId] });
    onClose();
    showSuccessToast(t('addCustomer.added', { date: dateLabel }));
  });

  return (
    <Sheet title={t('addCustomer.title')} onClose={onClose}>
      <WeekStrip
        isOnCard
        isPastDisabled
        date={date}
        today={today}
        plannedDates={dayPlan?.plannedDates}
        onNavigate={setDate}
        onSelect={setDate}
      />
      <MainButton
        icon={CalendarAdd}
        label={t(isDuplicate ? 'addCustomer.duplicate' : 'addCustomer.confirm', {
          date: dateLabel,
        })}
        disabled={isDuplicate}
        busy={addTask.busy}
        onPress={addTask.run}
      />
    </Sheet>
  );
}
