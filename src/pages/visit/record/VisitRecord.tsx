import Share from 'iconsax-react-nativejs/dist/esm/Send2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MainButton } from '../../../components/buttons';
import { RowSlice } from '../../../components/Card';
import { Page, PageList } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import { isOrder, type Visit } from '../../../domain/visits';
import { useFormats } from '../../../hooks/contexts';
import { dotted } from '../../../i18n/formats';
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
      status={dotted(format.day(visit.date, 'dated'), repName)}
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
      <Row
        title={entry.title}
        body={entry.body}
        trailing={
          <Words type="strong" figures style={styles.value}>
            {entry.value}
          </Words>
        }
      />
    </RowSlice>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.cards },
  value: { maxWidth: '62%', textAlign: 'right' },
});
