import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MainButton, SideButton } from '../../components/buttons';
import { ExpandableRows } from '../../components/ExpandableRows';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import type { Dependents } from '../../services/queue/actions';
import type { ChangeSummary } from '../../services/queue/summaries';
import { ChangeRow } from './ChangeRow';

const GROUPS = [
  { name: 'discarded', tone: 'error' },
  { name: 'unblocked', tone: 'accent' },
] as const;

interface DiscardSheetProps {
  summary: ChangeSummary;
  dependents: Dependents<ChangeSummary>;
  onConfirm(): void;
  onClose(): void;
}

/** Confirms a discard, and lists the operations that depend on the discarded one. */
export function DiscardSheet({
  summary,
  dependents,
  onConfirm,
  onClose,
}: DiscardSheetProps): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  return (
    <Sheet title={t('discard.title')} onClose={onClose}>
      <ChangeRow summary={summary} tone="error" />
      <ThemedText color="secondary">{t('discard.body')}</ThemedText>
      {GROUPS.filter(({ name }) => dependents[name].length > 0).map(({ name, tone }) => (
        <Section key={name} title={t(`discard.${name}`)}>
          <ExpandableRows>
            {dependents[name].map((dependent, index) => (
              <ChangeRow key={index} summary={dependent} tone={tone} />
            ))}
          </ExpandableRows>
        </Section>
      ))}
      <MainButton destructive icon={Trash} label={t('common:discard')} onPress={onConfirm} />
      <SideButton onCard label={t('common:cancel')} onPress={onClose} />
    </Sheet>
  );
}
