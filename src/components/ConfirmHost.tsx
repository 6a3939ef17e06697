import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmContext, type Confirm, type Question } from '../hooks/useConfirm';
import { MainButton, SideButton } from './buttons';
import { Sheet } from './Sheet';
import { ThemedText } from './ThemedText';

/** Draws the questions of `useConfirm`, one at a time. */
export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(Question & { resolve(yes: boolean): void })[]>([]);
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => setOpen((earlier) => [...earlier, { ...question, resolve }])),
    [],
  );

  const [asked] = open;
  const answer = (yes: boolean) => (): void => {
    setOpen((all) => all.filter((one) => one !== asked));
    asked?.resolve(yes);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Sheet title={asked.title} onClose={answer(false)}>
          {asked.body ? <ThemedText color="secondary">{asked.body}</ThemedText> : null}
          <MainButton
            label={asked.confirm}
            icon={asked.icon ?? TickCircle}
            destructive={asked.destructive}
            onPress={answer(true)}
          />
          <SideButton onCard label={asked.decline ?? t('cancel')} onPress={answer(false)} />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
