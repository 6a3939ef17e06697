import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipStrip, ChoiceChip } from '../../components/chips';
import { ManagerGuard } from '../../components/ManagerGuard';
import type { ExportFormat } from '../../domain/exports';
import { useIdentity } from '../../hooks/contexts';
import { OrderBatchesPage } from './OrderBatchesPage';
import { RecordExportPage } from './RecordExportPage';

const VIEWS = ['batches', 'records'] as const;

/** Record exports for managers and admins, and order batches for admins. */
export function ExportsScreen(): ReactNode {
  const { t } = useTranslation('exports');
  const isAdmin = useIdentity().user.role === 'admin';
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('batches');
  const [fileFormat, setFileFormat] = useState<ExportFormat>('xlsx');

  const viewSwitch = isAdmin && (
    <ChipStrip>
      {VIEWS.map((view) => (
        <ChoiceChip
          key={view}
          role="radio"
          label={t(`views.${view}`)}
          selected={view === selectedView}
          onPress={() => setSelectedView(view)}
        />
      ))}
    </ChipStrip>
  );
  const SelectedPage = isAdmin && selectedView === 'batches' ? OrderBatchesPage : RecordExportPage;

  return (
    <ManagerGuard title={t('title')}>
      <SelectedPage pinned={viewSwitch} fileFormat={fileFormat} onChangeFormat={setFileFormat} />
    </ManagerGuard>
  );
}
