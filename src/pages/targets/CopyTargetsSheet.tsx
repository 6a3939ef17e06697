import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { MainButton, SideButton } from '../../components/buttons';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import { shiftMonth, type Month } from '../../domain/days';
import { groupCopyableTargets, type MemberTargets } from '../../domain/targets';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useFormats } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { copyPreviousTargets } from '../../services/targets/actions';

interface CopyTargetsSheetProps {
  month: Month;
  rows: readonly MemberTargets[];
  onClose(): void;
}

/** Copies the previous month's targets of `rows`. Replacing existing targets is a separate action. */
export function CopyTargetsSheet({ month, rows, onClose }: CopyTargetsSheetProps): ReactNode {
  const { t } = useTranslation('targets');
  const book = useBook();
  const format = useFormats();
  const { unset, conflicting } = groupCopyableTargets(rows);
  const monthNames = {
    from: format.day(shiftMonth(month, -1), 'month'),
    to: format.day(month, 'month'),
  };

  const copyTask = useAction(async (members: readonly MemberTargets[]) => {
    showSuccessToast(t('saved', { count: await copyPreviousTargets(book, month, members) }));
    onClose();
  });

  return (
    <Sheet title={t('copy.title', monthNames)} onClose={onClose}>
      {unset.length > 0 && (
        <>
          <ThemedText color="secondary">
            {t('copy.body', { ...monthNames, count: unset.length })}
          </ThemedText>
          <MainButton
            label={t('copy.fill', { count: unset.length })}
            icon={Copy}
            busy={copyTask.busy}
            onPress={() => copyTask.run(unset)}
          />
        </>
      )}
      {conflicting.length > 0 && (
        <>
          <Banner
            tone="warning"
            message={t('copy.conflicts', { ...monthNames, count: conflicting.length })}
          />
          <SideButton
            onCard
            label={t('copy.replace')}
            onPress={() => copyTask.run([...unset, ...conflicting])}
          />
        </>
      )}
    </Sheet>
  );
}
