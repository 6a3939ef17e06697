import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { Page } from '../../components/Page';
import { LIMITS } from '../../domain/limits';
import { showErrorToast } from '../../feedback/toast';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { joinWithDots } from '../../i18n/formats';
import { addStops } from '../../services/plans/actions';
import { useCustomerSearch } from '../customers/useCustomerSearch';
import type { ScreenProps } from '../navigation';
import { CustomerSelectionBar, CustomerSelectionList } from './customerSelection';
import { useCustomerSelection } from './useCustomerSelection';
import { usePlan } from './usePlan';

export function AddStopsScreen({ route, navigation }: ScreenProps<'AddStops'>): ReactNode {
  const { t } = useTranslation('plan');
  const book = useBook();
  const format = useFormats();
  const { userId, date, today, subordinates, dayPlan } = usePlan(route.params);
  const search = useCustomerSearch({ dueFirstOn: date });
  const selection = useCustomerSelection(search, {
    plannedIds: new Set(dayPlan?.stops.map(({ customerId }) => customerId)),
    maxCount: LIMITS.stopsPerDay,
    onLimitExceeded: () => showErrorToast(t('add.limit', { limit: LIMITS.stopsPerDay })),
  });
  const { selectedIds } = selection;
  const hasSelection = selectedIds.size > 0;
  const markSaved = useLeaveGuard(hasSelection);

  const addTask = useAction(async () => {
    await addStops(book, { userId, dates: [date], customerIds: [...selectedIds] });
    markSaved();
    navigation.goBack();
  });

  return (
    <Page
      list
      title={t('add.title')}
      status={joinWithDots(
        format.day(date, 'long'),
        subordinates.find(({ id }) => id === userId)?.name,
      )}
      pinned={<CustomerSelectionBar search={search} selection={selection} />}
      dock={
        <MainButton
          fill
          icon={Add}
          label={hasSelection ? t('add.confirm', { count: selectedIds.size }) : t('add.prompt')}
          disabled={!hasSelection}
          busy={addTask.busy}
          onPress={addTask.run}
        />
      }
    >
      <CustomerSelectionList search={search} selection={selection} today={today} dueDate={date} />
    </Page>
  );
}
