import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Choice } from '../../components/ChoiceSheet';
import { GradeTile } from '../../components/GradeTile';
import { useIdentity } from '../../hooks/contexts';
import type { Labels } from '../../services/customers/labels';

export type LabelField = 'categoryId' | 'gradeId' | 'ownerId';

/** What each of a customer's labels can be set to, or filtered by. */
export function useLabelChoices(
  labels: Labels | undefined,
): Record<LabelField, Choice<string | null>[]> {
  const { t } = useTranslation('customers');
  const { user } = useIdentity();
  const named = ({ id, name }: { id: string; name: string }): Choice<string> => ({
    value: id,
    label: name,
  });
  const colleagues = [...(labels?.members.values() ?? [])].filter(({ id }) => id !== user.id);
  return {
    categoryId: [...(labels?.categories.values() ?? [])].map(named),
    gradeId: [...(labels?.grades.values() ?? [])].map((grade) => ({
      value: grade.id,
      label: t('grade', { code: grade.code }),
      leading: (
        <View aria-hidden>
          <GradeTile grade={grade} />
        </View>
      ),
    })),
    ownerId: [
      { value: user.id, label: t('list.mine'), detail: user.name },
      ...colleagues.map(named),
    ],
  };
}
