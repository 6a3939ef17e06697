import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/fields/TextField';
import { RoundButton } from '../../components/RoundButton';
import { useIdentity } from '../../hooks/contexts';
import { useLocal } from '../../hooks/useLocal';
import type { CommentTarget } from '../../services/guidance/actions';
import { readCommentDraft } from '../../services/guidance/reads';
import { space } from '../../theme/tokens';
import { useCommentForm } from './useCommentForm';

/** The input for a comment or a reply, prefilled with the saved draft. */
export function CommentComposer({ target }: { target: CommentTarget }): ReactNode {
  const draftText = useLocal(readCommentDraft, target.refId);
  return draftText === undefined ? null : <CommentForm target={target} initialText={draftText} />;
}

function CommentForm({
  target,
  initialText,
}: {
  target: CommentTarget;
  initialText: string;
}): ReactNode {
  const { t } = useTranslation('guidance');
  const mode = useIdentity().user.id === target.ownerId ? 'reply' : 'comment';
  const { control, isEmpty, submit } = useCommentForm(target, initialText);
  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="text"
        multiline
        label={t(`${mode}.label`)}
        placeholder={t(`${mode}.placeholder`)}
        trailing={
          <RoundButton
            look="accent"
            icon={Send2}
            label={t(`${mode}.send`)}
            disabled={isEmpty || submit.busy}
            onPress={submit.run}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { paddingVertical: space.inset } });
