import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminGuard } from '../../components/AdminGuard';
import { RowSlice } from '../../components/Card';
import { EmptyNote } from '../../components/EmptyNote';
import { Page, PageList } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Spinner } from '../../components/Spinner';
import type { LabelCollection } from '../../domain/labels';
import { useLocal } from '../../hooks/useLocal';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import { countCustomersByLabel } from '../../services/labels/reads';
import { LABEL_ICONS } from './labelIcons';

interface LabelListPageProps<Label> {
  collection: LabelCollection;
  /** Undefined while loading. */
  labels: Label[] | undefined;
  renderRow(label: Label, customerCountText: string): ReactNode;
  /** Hides the add button. */
  isFull: boolean;
  onAdd(): void;
}

export function LabelListPage<Label extends { id: string }>({
  collection,
  labels,
  renderRow,
  isFull,
  onAdd,
}: LabelListPageProps<Label>): ReactNode {
  const { t } = useTranslation('labels');
  const sync = useSyncSummary();
  const customerCounts = useLocal(countCustomersByLabel, collection);
  const addAction = { icon: Add, label: t(`${collection}.add`), onPress: onAdd };

  return (
    <AdminGuard namespace="labels">
      <Page
        list
        title={t(`${collection}.title`)}
        status={joinWithDots(
          labels && t(`${collection}.count`, { count: labels.length }),
          sync.text,
        )}
        actions={labels && !isFull && <RoundButton look="accent" {...addAction} />}
      >
        {labels && customerCounts ? (
          <PageList
            data={labels}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <RowSlice first={index === 0} last={index === labels.length - 1}>
                {renderRow(item, t('customerCount', { count: customerCounts.get(item.id) ?? 0 }))}
              </RowSlice>
            )}
            ListEmptyComponent={
              <EmptyNote
                icon={LABEL_ICONS[collection]}
                title={t(`${collection}.empty.title`)}
                body={t(`${collection}.empty.body`)}
                action={addAction}
              />
            }
          />
        ) : (
          <Spinner />
        )}
      </Page>
    </AdminGuard>
  );
}
