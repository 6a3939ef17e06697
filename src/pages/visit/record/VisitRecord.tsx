import Share from 'iconsax-react-nativejs/dist/esm/Send2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MainButton } from '../../../components/buttons';
import { RowSlice } from '../../../components/Card';
import { Page, PageList } from '../../../components/Page';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { isOrder, type Visit } from '../../../domain/visits';
import { useFormats } from '../../../hooks/contexts';
import { joinWithDots } from '../../../i18n/formats';
import { space } from '../../../theme/tokens';
import { useVisitRecord, type RecordEntry } from './useVisitRecord';
import { VisitDetails } from './VisitDetails';

export function VisitRecord({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation('visit');
  const format = useFormats();
  const { repName, entries, share } = useVisitRecord(visit);
  return (
    <Page
      list
      title={visit.customerName}
      status={joinWithDots(format.day(visit.date, 'dated'), repName)}
      dock={
        isOrder(visit) && (
          <MainButton
            fill
            label={t('share.action')}
            icon={Share}
            busy={share.busy}
            onPress={share.run}
          />
        )
      }
    >
      <PageList
        // A record may contain no control, so the list takes the focus for keyboard scrolling.
        tabIndex={0}
        data={entries}
        ListHeaderComponent={<VisitDetails visit={visit} />}
        renderItem={({ item }) => <Entry entry={item} />}
      />
    </Page>
  );
}

function Entry({ entry }: { entry: RecordEntry }): ReactNode {
  if ('heading' in entry) {
    return (
      <View style={styles.heading}>
        <Section title={entry.heading} />
      </View>
    );
  }
  return (
    <RowSlice first={entry.first} last={entry.last}>
      <View style={styles.row}>
        <View style={styles.textColumn}>
          <ThemedText type="strong">{entry.title}</ThemedText>
          {entry.body ? (
            <ThemedText type="detail" color="secondary">
              {entry.body}
            </ThemedText>
          ) : null}
        </View>
        <ThemedText type="strong" figures>
          {entry.value}
        </ThemedText>
      </View>
    </RowSlice>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.cards },
  // A long value wraps below the text column instead of narrowing it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    minHeight: 56,
    paddingVertical: 10,
  },
  textColumn: { flexGrow: 1, flexBasis: '45%', gap: 1 },
});
