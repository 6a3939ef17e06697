import Share from 'iconsax-react-nativejs/dist/esm/Share';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MainButton, SideButton } from '../../components/buttons';
import { Sheet } from '../../components/Sheet';
import { ThemedText } from '../../components/ThemedText';
import type { Invite } from '../../domain/teams';
import { showSuccessToast } from '../../feedback/toast';
import { useBook, useIdentity, usePlatform } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useStoreState } from '../../redux/storeHooks';
import { colors, radii, space } from '../../theme/tokens';
import { useInviteText } from './useInviteText';

interface InviteSheetProps {
  invite: Invite;
  /** The formatted role and manager of `invite`. */
  position: string;
  onWithdrawn(): void;
  onClose(): void;
}

/** Shows the code of `invite`, with the actions that share and withdraw it. */
export function InviteSheet({
  invite,
  position,
  onWithdrawn,
  onClose,
}: InviteSheetProps): ReactNode {
  const { t } = useTranslation('members');
  const book = useBook();
  const confirm = useConfirm();
  const { handoff } = usePlatform();
  const { team } = useIdentity();
  const serverUrl = useStoreState(({ session }) => session.current?.serverUrl ?? '');
  const { code, expiry } = useInviteText(invite);

  const shareTask = useAction(async () => {
    const message = t('invites.message', { team: team.name, serverUrl, code, expiry });
    if ((await handoff.shareText(message)) === 'copied') showSuccessToast(t('invites.copied'));
  });

  const withdrawTask = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('invites.withdrawTitle', { code }),
      body: t('invites.withdrawBody'),
      confirm: t('invites.withdrawConfirm'),
      icon: Trash,
      destructive: true,
    });
    if (!isConfirmed) return;
    await book.backend.withdrawInvite(invite.code);
    showSuccessToast(t('invites.withdrawn'));
    onWithdrawn();
  });

  return (
    <Sheet title={t('invites.code')} onClose={onClose}>
      <View style={styles.codeBox}>
        <ThemedText testID="invite-code" type="brand" color="heading" centered selectable>
          {code}
        </ThemedText>
        <ThemedText type="status" color="secondary" centered>
          {position}
        </ThemedText>
      </View>
      <ThemedText color="secondary" centered>
        {t('invites.validity', { expiry })}
      </ThemedText>
      <MainButton icon={Share} label={t('invites.share')} onPress={shareTask.run} />
      <SideButton onCard destructive label={t('invites.withdraw')} onPress={withdrawTask.run} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeBox: {
    gap: 4,
    paddingVertical: space.sections,
    paddingHorizontal: space.cards,
    borderRadius: radii.card,
    backgroundColor: colors.accentWash,
  },
});
