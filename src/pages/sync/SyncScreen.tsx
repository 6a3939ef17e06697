import Refresh2 from 'iconsax-react-nativejs/dist/esm/Refresh2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton } from '../../components/buttons';
import { RowSlice } from '../../components/Card';
import { Page, PageList } from '../../components/Page';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { FailedCard } from './FailedCard';
import { SyncStatusCard } from './SyncStatusCard';
import { useSyncScreen, type QueueRow } from './useSyncScreen';
import { WaitingRow } from './WaitingRow';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { state, lastSyncText, rows, syncNow } = useSyncScreen();
  return (
    <Page
      list
      title={t('common:sections.sync')}
      status={lastSyncText}
      dock={
        <MainButton
          fill
          icon={Refresh2}
          label={t('syncNow')}
          busy={syncNow.busy}
          onPress={syncNow.run}
        />
      }
    >
      <PageList
        // Waiting rows contain no control, so the list takes the focus for keyboard scrolling.
        tabIndex={0}
        data={rows}
        keyExtractor={({ item }) => item.key}
        renderItem={({ item: row }) => <QueueListRow {...row} />}
        ListHeaderComponent={state ? <SyncStatusCard state={state} /> : <Spinner />}
      />
    </Page>
  );
}

/** The first row of each group also renders the group's heading. */
function QueueListRow({ item, index, groupSize }: QueueRow): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <>
      {index === 0 && <Section title={t(`groups.${item.state}`, { count: groupSize })} />}
      {item.state === 'failed' ? (
        <FailedCard item={item} />
      ) : (
        <RowSlice first={index === 0} last={index === groupSize - 1}>
          <WaitingRow item={item} />
        </RowSlice>
      )}
    </>
  );
}
