import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateChip } from '../../components/chips';
import { DateBox } from '../../components/DateBox';
import { Row } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import type { InsightRecord } from '../../domain/insights';
import { NO_MONEY } from '../../domain/money';
import { useFormats } from '../../hooks/contexts';
import { useToday } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import { useScreens } from '../navigation';

/** One record behind a figure. Opens the visit, the member's day or the customer. */
export function RecordRow({ record }: { record: InsightRecord }): ReactNode {
  const { t } = useTranslation(['insights', 'corrections', 'customers', 'plan', 'team', 'visit']);
  const format = useFormats();
  const navigation = useScreens();
  const today = useToday();

  function formatDetail(): string {
    switch (record.type) {
      case 'visit':
        return joinWithDots(
          record.outcome !== 'visited' && t(`visit:outcomes.${record.outcome}`),
          record.correctionType
            ? t(`corrections:order.${record.correctionType}`)
            : !record.hasOrder && t('customers:history.noOrder'),
        );
      case 'expense':
        return format.list(record.expenseTypes.map((type) => t(`visit:expenses.types.${type}`)));
      case 'productSale':
        return t('products.qty', { count: record.qty });
      case 'stop':
        return record.skipReason;
      case 'soldOut':
        return format.list(record.productNames);
      case 'overdue':
        return record.lastVisitAt
          ? t('customers:visited', { when: format.daysAgo(record.lastVisitAt, today) })
          : t('customers:neverVisited');
    }
  }

  function openRecord(): void {
    if (record.type === 'stop')
      navigation.push('MemberDay', { userId: record.userId, date: record.date });
    else if (record.type === 'overdue')
      navigation.push('Customer', { customerId: record.customerId });
    else
      navigation.push('VisitRecord', {
        visitId: record.type === 'soldOut' ? record.visitId : record.id,
      });
  }

  return (
    <Row
      leading={record.type !== 'overdue' && <DateBox date={record.date} />}
      title={record.customerName}
      body={formatDetail()}
      trailing={
        record.type === 'stop' && (
          <StateChip
            tone={record.status === 'visited' ? 'good' : 'warning'}
            label={t(
              record.status === 'planned' ? 'team:day.notVisited' : `plan:status.${record.status}`,
            )}
          />
        )
      }
      onPress={openRecord}
    >
      <ThemedText type="caption" color="secondary" numberOfLines={1}>
        {record.userName}
      </ThemedText>
      {record.amount !== NO_MONEY && (
        <ThemedText type="link" figures>
          {format.money(record.amount)}
        </ThemedText>
      )}
    </Row>
  );
}
