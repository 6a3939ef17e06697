import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton, MainButton } from '../../components/buttons';
import { RowSlice } from '../../components/Card';
import { Page, PageList } from '../../components/Page';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { dotted } from '../../i18n/formats';
import { addStops } from '../../services/plans/actions';
import { space } from '../../theme/tokens';
import { CustomerFilterBar } from '../customers/CustomerFilterBar';
import { NoCustomers } from '../customers/NoCustomers';
import { useCustomerSearch } from '../customers/useCustomerSearch';
import type { ScreenProps } from '../navigation';
import { CustomerOption } from './CustomerOption';
import { useCustomerSelection } from './useCustomerSelection';
import { usePlan } from './usePlan';

export function AddStopsScreen({ route, navigation }: ScreenProps<'AddStops'>): ReactNode {
  const { t } = useTranslation('plan');
  const book = useBook();
  const format = useFormats();
  const { userId, date, today, subordinates, dayPlan } = usePlan(route.params);
  const search = useCustomerSearch({ dueFirstOn: date });
  const { found, filter, order, labels, position } = search;
  const plannedIds = new Set(dayPlan?.stops.map(({ customerId }) => customerId));
  const selection = useCustomerSelection(search, plannedIds);
  const { selectedIds } = selection;
  const hasSelection = selectedIds.length > 0;
  const markSaved = useLeaveGuard(hasSelection);

  const addTask = useAction(async () => {
    await addStops(book, { userId, dates: [date], customerIds: selectedIds });
    markSaved();
    navigation.goBack();
  });

  return (
    <Page
      list
      title={t('add.title')}
      status={dotted(format.day(date, 'long'), subordinates.find(({ id }) => id === userId)?.name)}
      pinned={
        <>
          <CustomerFilterBar search={search} />
          {found && found.count > 0 && (
            <View style={styles.summary}>
              <Section
                title={t('add.matchCount', { count: found.count })}
                action={
                  <View style={styles.links}>
                    {hasSelection && (
                      <LinkButton
                        label={t('add.clearSelection')}
                        onPress={selection.clearSelection}
                      />
                    )}
                    <LinkButton label={t('add.selectAll')} onPress={selection.selectAllMatches} />
                  </View>
                }
              />
            </View>
          )}
        </>
      }
      dock={
        <MainButton
          fill
          icon={Add}
          label={hasSelection ? t('add.confirm', { count: selectedIds.length }) : t('add.prompt')}
          disabled={!hasSelection}
          busy={addTask.busy}
          onPress={addTask.run}
        />
      }
    >
      <PageList
        // Resets the scroll offset when the query changes.
        key={JSON.stringify([filter, order])}
        data={found?.customers}
        keyExtractor={({ id }) => id}
        renderItem={({ item: customer, index }) => (
          <RowSlice first={index === 0} last={customer === found?.customers.at(-1)}>
            <CustomerOption
              customer={customer}
              grade={labels?.grades.get(customer.gradeId)}
              position={position}
              today={today}
              planDate={date}
              isPlanned={plannedIds.has(customer.id)}
              isSelected={selectedIds.includes(customer.id)}
              onToggle={selection.toggleCustomer}
            />
          </RowSlice>
        )}
        ListEmptyComponent={
          found ? (
            <NoCustomers search={search} onAdd={() => navigation.navigate('CustomerForm')} />
          ) : (
            <Spinner />
          )
        }
        onEndReached={search.showMore}
        onEndReachedThreshold={2}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: -space.cards },
  links: { flexDirection: 'row', gap: space.sections },
});
