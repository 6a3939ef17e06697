import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/buttons';
import { Card, RowGroup } from '../../components/Card';
import { GradeTile } from '../../components/GradeTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { ThemedText } from '../../components/ThemedText';
import { sortMembers } from '../../domain/insightFigures';
import type { InsightQuery, Insights } from '../../domain/insights';
import { useFormats } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import { joinWithDots } from '../../i18n/formats';
import { readLabels } from '../../services/customers/labels';
import { colors, radii, space } from '../../theme/tokens';
import { useScreens } from '../navigation';
import { DEFAULT_MEMBER_SORT, MemberTableHeader, MemberTableRow } from './memberTable';
import { RecordRow } from './RecordRow';

const MEMBER_PREVIEW_COUNT = 8;

export interface SectionProps {
  insights: Insights;
  /** The query that `insights` is the response to. */
  filter: InsightQuery;
}

export function MemberSection({ insights: { members }, filter }: SectionProps): ReactNode {
  const { t } = useTranslation('insights');
  const navigation = useScreens();
  const [sort, setSort] = useState(DEFAULT_MEMBER_SORT);
  const previewMembers = sortMembers(members, sort).slice(0, MEMBER_PREVIEW_COUNT);
  return (
    <Section
      title={t('people.title')}
      action={
        members.length > previewMembers.length && (
          <LinkButton
            label={t('showAll', { count: members.length })}
            onPress={() => navigation.push('InsightMembers', filter)}
          />
        )
      }
    >
      <View style={styles.table}>
        <MemberTableHeader sort={sort} onChange={setSort} />
        <RowGroup>
          {previewMembers.map((member) => (
            <MemberTableRow key={member.userId} member={member} month={filter.month} />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}

export function TopProductSection({ insights: { topProducts }, filter }: SectionProps): ReactNode {
  const { t } = useTranslation('insights');
  const format = useFormats();
  const navigation = useScreens();
  const maxAmount = Number(topProducts[0]?.amount) || 1;
  return (
    <Section title={t('products.title')}>
      <RowList emptyText={t('products.empty')}>
        {topProducts.map(({ productId, name, qty, amount }) => (
          <Row
            key={productId}
            title={name}
            body={joinWithDots(format.money(amount), t('products.qty', { count: qty }))}
            lines={2}
            onPress={() =>
              navigation.push('InsightRecords', { ...filter, kind: 'productSales', productId })
            }
          >
            <View style={[styles.bar, { width: `${(Number(amount) / maxAmount) * 100}%` }]} />
          </Row>
        ))}
      </RowList>
    </Section>
  );
}

export function SoldOutSection({ insights: { soldOut }, filter }: SectionProps): ReactNode {
  const { t } = useTranslation('insights');
  const navigation = useScreens();
  return (
    <Section
      title={t('soldOut.title')}
      action={
        soldOut.shopCount > soldOut.items.length && (
          <LinkButton
            label={t('showAll', { count: soldOut.shopCount })}
            onPress={() => navigation.push('InsightRecords', { ...filter, kind: 'soldOut' })}
          />
        )
      }
    >
      <RowList emptyText={t('soldOut.empty')}>
        {soldOut.items.map((record) => (
          <RecordRow key={record.id} record={record} />
        ))}
      </RowList>
    </Section>
  );
}

export function OverdueSection({ insights: { overdue }, filter }: SectionProps): ReactNode {
  const { t } = useTranslation('insights');
  const navigation = useScreens();
  const labels = useLocal(readLabels);
  return (
    <Section title={t('overdue.title')}>
      <RowList emptyText={t('overdue.empty')}>
        {overdue.map(({ gradeId, ...counts }) => {
          const grade = labels?.grades.get(gradeId);
          const intervalDays = grade?.visitIntervalDays;
          return (
            <Row
              key={gradeId}
              leading={<GradeTile grade={grade} />}
              title={t('overdue.count', counts)}
              body={intervalDays ? t('overdue.interval', { count: intervalDays }) : undefined}
              onPress={() =>
                navigation.push('InsightRecords', { ...filter, kind: 'overdue', gradeId })
              }
            />
          );
        })}
      </RowList>
    </Section>
  );
}

function RowList({ emptyText, children }: { emptyText: string; children: ReactNode[] }): ReactNode {
  if (children.length > 0) return <RowGroup>{children}</RowGroup>;
  return (
    <Card>
      <ThemedText color="secondary">{emptyText}</ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.cards },
  bar: {
    height: 5,
    minWidth: 5,
    marginTop: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
