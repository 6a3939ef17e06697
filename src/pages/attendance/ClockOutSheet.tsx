import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MainButton, SideButton } from '../../components/buttons';
import { ConfirmSlider } from '../../components/ConfirmSlider';
import { DayFigures } from '../../components/DayFigures';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import type { VisitDraft } from '../../domain/visitDraft';
import { useBook } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useWorkday } from '../../hooks/useWorkday';
import { discardVisit } from '../../services/visits/actions';
import { readOpenVisit } from '../../services/visits/openVisit';
import { useScreens } from '../navigation';

/** Confirms a clock-out. An open visit replaces the slider until it is finished or discarded. */
export function ClockOutSheet({
  clockOut,
  onClose,
}: {
  clockOut: Task;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const book = useBook();
  const screens = useScreens();
  const confirm = useConfirm();
  const workday = useWorkday(useToday());
  const openVisit = useLocal(readOpenVisit);
  const { waiting, failed } = useSyncSummary();

  const discardOpenVisit = useAction(async ({ id, customerName }: VisitDraft) => {
    const isConfirmed = await confirm({
      title: t('clockOutSheet.discardTitle', { shop: customerName }),
      body: t('clockOutSheet.discardBody'),
      confirm: t('common:discard'),
      icon: Trash,
      destructive: true,
    });
    if (isConfirmed) await discardVisit(book, id);
  });
  const resumeVisit = ({ customerId }: VisitDraft): void => {
    onClose();
    screens.navigate('Visit', { customerId });
  };
  const openSyncScreen = (): void => {
    onClose();
    screens.navigate('Sync');
  };

  if (!workday || openVisit === undefined || discardOpenVisit.busy) return null;
  return (
    <Sheet title={t('clockOutSheet.title')} onClose={onClose}>
      <ThemedText color="secondary">{t('clockOutSheet.body')}</ThemedText>
      <DayFigures counts={workday.counts} onCard />
      {failed > 0 && (
        <Banner
          tone="error"
          message={t('clockOutSheet.failed', { count: failed })}
          action={{ label: t('clockOutSheet.review'), onPress: openSyncScreen }}
        />
      )}
      {waiting > 0 && (
        <Banner
          tone="warning"
          icon={CloudChange}
          message={t('clockOutSheet.waiting', { count: waiting })}
        />
      )}
      {openVisit ? (
        <>
          <Banner
            tone="accent"
            icon={Shop}
            message={t('clockOutSheet.openVisit', { shop: openVisit.customerName })}
          />
          <MainButton
            label={t('clockOutSheet.finishVisit')}
            onPress={() => resumeVisit(openVisit)}
          />
          <SideButton
            onCard
            destructive
            label={t('clockOutSheet.discardVisit')}
            onPress={() => discardOpenVisit.run(openVisit)}
          />
        </>
      ) : (
        <ConfirmSlider
          label={t(clockOut.busy ? 'locating' : 'clockOutSheet.slide')}
          busy={clockOut.busy}
          onConfirm={clockOut.run}
        />
      )}
    </Sheet>
  );
}
