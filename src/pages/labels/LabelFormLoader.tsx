import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminGuard } from '../../components/AdminGuard';
import { EmptyNote } from '../../components/EmptyNote';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import type { LabelCollection } from '../../domain/labels';
import { useLocal } from '../../hooks/useLocal';
import { readLabels, type Labels } from '../../services/customers/labels';
import { LABEL_ICONS } from './labelIcons';

interface LabelFormLoaderProps {
  collection: LabelCollection;
  /** Undefined for a new label. */
  labelId: string | undefined;
  renderForm(labels: Labels): ReactNode;
}

/** Renders the form once its label is loaded, and keeps it mounted if the label is then removed. */
export function LabelFormLoader({
  collection,
  labelId,
  renderForm,
}: LabelFormLoaderProps): ReactNode {
  const { t } = useTranslation('labels');
  const labels = useLocal(readLabels);
  const [isFormOpen, setFormOpen] = useState(labelId === undefined);
  if (!isFormOpen && labelId && labels?.[collection].has(labelId)) setFormOpen(true);

  if (labels && isFormOpen) return <AdminGuard namespace="labels">{renderForm(labels)}</AdminGuard>;
  return (
    <Page title={t(labelId ? `${collection}.edit` : `${collection}.new`)}>
      {labels ? (
        <EmptyNote
          icon={LABEL_ICONS[collection]}
          title={t(`${collection}.missing`)}
          body={t('missingBody')}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
