import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton, SideButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import type { LabelCollection } from '../../domain/labels';
import { useLocal } from '../../hooks/useLocal';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { joinWithDots } from '../../i18n/formats';
import type { Labels } from '../../services/customers/labels';
import { countCustomersByLabel } from '../../services/labels/reads';
import { RequestErrorBanner } from '../auth/RequestErrorBanner';
import type { RequestState } from '../auth/useRequestForm';
import { RemoveLabelSheet } from './RemoveLabelSheet';

export interface LabelFormProps {
  /** Undefined for a new label. */
  labelId: string | undefined;
  labels: Labels;
}

interface LabelFormPageProps extends LabelFormProps {
  collection: LabelCollection;
  request: RequestState;
  onRemoved(): void;
  /** The form's fields. */
  children: ReactNode;
}

export function LabelFormPage({
  collection,
  labelId,
  labels,
  request,
  onRemoved,
  children,
}: LabelFormPageProps): ReactNode {
  const { t } = useTranslation(['labels', 'common']);
  const sync = useSyncSummary();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const customerCounts = useLocal(countCustomersByLabel, collection);
  const isRemovable = labelId !== undefined && customerCounts !== undefined;
  const customerCount = isRemovable ? (customerCounts.get(labelId) ?? 0) : 0;

  return (
    <Page
      title={t(labelId ? `${collection}.edit` : `${collection}.new`)}
      status={joinWithDots(
        isRemovable ? t('customerCount', { count: customerCount }) : t(`${collection}.title`),
        sync.text,
      )}
      pinned={<RequestErrorBanner request={request} />}
      dock={
        <MainButton
          fill
          label={t('common:save')}
          icon={TickCircle}
          busy={request.busy}
          onPress={request.submit}
        />
      }
    >
      <Card>{children}</Card>
      {isRemovable && (
        <SideButton
          destructive
          icon={Trash}
          label={t(`${collection}.remove`)}
          onPress={() => setSheetOpen(true)}
        />
      )}
      {isRemovable && isSheetOpen && (
        <RemoveLabelSheet
          collection={collection}
          labelId={labelId}
          labels={labels}
          customerCount={customerCount}
          onClose={() => setSheetOpen(false)}
          onRemoved={() => {
            setSheetOpen(false);
            onRemoved();
          }}
        />
      )}
    </Page>
  );
}
