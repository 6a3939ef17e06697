import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import Hierarchy from 'iconsax-react-nativejs/dist/esm/Hierarchy';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../../components/ChoiceSheet';
import type { ChoiceFieldProps } from '../../components/fields/ChoiceField';
import { Initials } from '../../components/Initials';
import { roleSchema, type Member, type Role } from '../../domain/teams';

type FieldOptions<Value> = Pick<ChoiceFieldProps<Value>, 'label' | 'icon' | 'options'>;

/** The email address distinguishes members who have the same name. */
export function buildMemberChoice({ id, name, email }: Member): Choice<string> {
  return { value: id, label: name, detail: email, leading: <Initials name={name} size={38} /> };
}

export function useRoleFieldProps(): FieldOptions<Role> {
  const { t } = useTranslation(['members', 'settings']);
  return {
    label: t('fields.role'),
    icon: Briefcase,
    options: roleSchema.options.map((role) => ({
      value: role,
      label: t(`settings:roles.${role}`),
      detail: t(`roleDetails.${role}`),
    })),
  };
}

export function useManagerFieldProps(candidates: readonly Member[]): FieldOptions<string | null> {
  const { t } = useTranslation('members');
  return {
    label: t('fields.manager'),
    icon: Hierarchy,
    options: [
      { value: null, label: t('fields.noManager'), detail: t('fields.noManagerDetail') },
      ...candidates.map(buildMemberChoice),
    ],
  };
}
