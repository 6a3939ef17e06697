// The pinned bar and the list of a <Page list> on which the user selects customers.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { RowSlice } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Day } from '../../domain/days';
import { useFormats } from '../../hooks/contexts';
import { space } from '../../theme/tokens';
import { CustomerFilterBar } from '../customers/CustomerFilterBar';
import { CustomerResultList } from '../customers/CustomerResultList';
import { distanceTo } from '../customers/distanceTo';
import type { CustomerSearch } from '../customers/useCustomerSearch';
import { CustomerOption } from './CustomerOption';
import type { CustomerSelection } from './useCustomerSelection';

interface SelectionProps {
  search: CustomerSearch;
  selection: CustomerSelection;
}

export function CustomerSelectionBar({ search, selection }: SelectionProps): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const { customers = [], matchCount } = search;
  return (
    <>
      <CustomerFilterBar search={search} />
      {customers.length > 0 && (
        <View style={styles.summary}>
          <Section
            title={matchCount ? t('add.matchCount', { count: matchCount }) : t('common:loading')}
            action={
              <View style={styles.links}>
                {selection.selectedIds.size > 0 && (
                  <LinkButton label={t('add.clearSelection')} onPress={selection.clearSelection} />
                )}
                <LinkButton label={t('add.selectAll')} onPress={selection.selectAllMatches} />
              </View>
            }
          />
        </View>
      )}
    </>
  );
}

interface CustomerSelectionListProps extends SelectionProps {
  today: Day;
  /** The date for which the due state is evaluated. Defaults to `today`. */
  dueDate?: Day;
  /** Shows each customer's owner instead of its distance. */
  isOwnerShown?: boolean;
}

export function CustomerSelectionList({
  search,
  selection,
  today,
  dueDate = today,
  isOwnerShown,
}: CustomerSelectionListProps): ReactNode {
  const format = useFormats();
  const { customers, labels, position } = search;
  return (
    <CustomerResultList
      search={search}
      renderItem={({ item: customer, index }) => (
        <RowSlice first={index === 0} last={customer === customers?.at(-1)}>
          <CustomerOption
            customer={customer}
            grade={labels?.grades.get(customer.gradeId)}
            detail={
              isOwnerShown
                ? labels?.members.get(customer.ownerId)?.name
                : distanceTo(customer, position, format)
            }
            today={today}
            dueDate={dueDate}
            isPlanned={selection.plannedIds.has(customer.id)}
            isSelected={selection.selectedIds.has(customer.id)}
            onToggle={selection.toggleCustomer}
          />
        </RowSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: -space.cards },
  links: { flexDirection: 'row', gap: space.sections },
});
