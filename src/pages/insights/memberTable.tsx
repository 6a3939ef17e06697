import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ChipStrip, ChoiceChip } from '../../components/chips';
import { Initials } from '../../components/Initials';
import { Row } from '../../components/Row';
import { HapticPressable } from '../../components/HapticPressable';
import { ThemedText } from '../../components/ThemedText';
import { MEMBER_METRICS, type MemberMetric, type MemberSort } from '../../domain/insightFigures';
import type { InsightQuery, MemberFigures } from '../../domain/insights';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { joinWithDots } from '../../i18n/formats';
import { sizes, space } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { MetricButton } from './MetricButton';

export const DEFAULT_MEMBER_SORT: MemberSort = { metric: 'orderTotal', isAscending: false };

const WIDTH_BY_METRIC: Record<MemberMetric, ViewStyle['width']> = {
  visitCount: '10%',
  soldRatio: '10%',
  orderTotal: '23%',
  expenseTotal: '18%',
  planRatio: '13%',
};

/** Column headers in the wide layout, chips otherwise. Pressing the current one reverses the order. */
export function MemberTableHeader({
  sort,
  onChange,
}: {
  sort: MemberSort;
  onChange(sort: MemberSort): void;
}): ReactNode {
  const { t } = useTranslation('insights');
  const isWide = useIsWideLayout();
  const controls = MEMBER_METRICS.map((metric) => {
    const isCurrent = metric === sort.metric;
    const name = t(`metrics.${metric}`);
    const label = isCurrent ? `${name} ${sort.isAscending ? '↑' : '↓'}` : name;
    const touchProps = {
      'aria-label': joinWithDots(
        t('people.sortBy', { metric: name }),
        isCurrent && t(sort.isAscending ? 'people.ascending' : 'people.descending'),
      ),
      onPress: () => onChange({ metric, isAscending: isCurrent && !sort.isAscending }),
    };
    if (!isWide)
      return <ChoiceChip key={metric} label={label} selected={isCurrent} {...touchProps} />;
    return (
      <HapticPressable
        key={metric}
        style={[styles.cell, { width: WIDTH_BY_METRIC[metric] }]}
        {...touchProps}
      >
        <ThemedText type="chip" color={isCurrent ? 'accentText' : 'secondary'}>
          {label}
        </ThemedText>
      </HapticPressable>
    );
  });

  if (!isWide) return <ChipStrip>{controls}</ChipStrip>;
  return (
    <View style={[styles.row, styles.header]}>
      <ThemedText type="chip" color="secondary" style={styles.name}>
        {t('people.name')}
      </ThemedText>
      {controls}
    </View>
  );
}

/** One line in the wide layout. Otherwise the order value is beside the name, and the rest below. */
export function MemberTableRow({
  member,
  month,
}: {
  member: MemberFigures;
  month: InsightQuery['month'];
}): ReactNode {
  const { t } = useTranslation('insights');
  const navigation = useScreens();
  const isWide = useIsWideLayout();
  const filter = { month, userId: member.userId };
  const cellProps = { figures: member, filter };
  const nameCell = (
    <View style={styles.name}>
      <Row
        title={member.name}
        body={member.active ? undefined : t('scope.leaver')}
        lines={2}
        leading={isWide && <Initials name={member.name} size={34} />}
        chevron={false}
        onPress={() => navigation.push('Insights', filter)}
      />
    </View>
  );

  if (isWide) {
    return (
      <View style={styles.row}>
        {nameCell}
        {MEMBER_METRICS.map((metric) => (
          <MetricButton
            key={metric}
            metric={metric}
            {...cellProps}
            style={[styles.cell, { width: WIDTH_BY_METRIC[metric] }]}
          />
        ))}
      </View>
    );
  }
  return (
    <>
      <View style={[styles.row, styles.wrapping]}>
        {nameCell}
        <MetricButton metric="orderTotal" {...cellProps} />
      </View>
      <View style={styles.captionedCells}>
        {MEMBER_METRICS.filter((metric) => metric !== 'orderTotal').map((metric) => (
          <MetricButton
            key={metric}
            metric={metric}
            {...cellProps}
            hasCaption
            valueType="section"
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingHorizontal: space.inset, marginBottom: -space.cards },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  cell: { minHeight: sizes.touch, justifyContent: 'center', alignItems: 'flex-end', paddingEnd: 6 },
  wrapping: { flexWrap: 'wrap', columnGap: space.cards },
  captionedCells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
    marginTop: -6,
    paddingBottom: 8,
  },
});
