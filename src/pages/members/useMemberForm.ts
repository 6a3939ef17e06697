import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changedFields } from '../../domain/edits';
import { getSubtreeIds, isEligibleManager, listSuccessors } from '../../domain/reportingLines';
import { memberChangeSchema, type Member, type MemberChange } from '../../domain/teams';
import { showSuccessToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useConfirm } from '../../hooks/useConfirm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { changeMember } from '../../services/members';
import { useRequestForm, type RequestForm } from '../auth/useRequestForm';
import { useScreens } from '../navigation';

interface MemberFormState {
  form: RequestForm<MemberChange>;
  managerCandidates: Member[];
  /** Whether the selected role requires another manager for the member's direct reports. */
  needsSuccessor: boolean;
}

export function useMemberForm(member: Member, members: readonly Member[]): MemberFormState {
  const { t } = useTranslation('members');
  const book = useBook();
  const confirm = useConfirm();
  const screens = useScreens();
  const { id, name, role, managerId, timeZone } = member;
  const [defaultValues] = useState<MemberChange>(() => ({
    role,
    managerId,
    timeZone,
    subordinatesTo:
      listSuccessors(member, members).find((successor) => successor.id === managerId)?.id ?? null,
  }));

  const confirmOwnDemotion = (): Promise<boolean> =>
    confirm({
      title: t('ownDemotion.title'),
      body: t('ownDemotion.body'),
      confirm: t('ownDemotion.confirm'),
      destructive: true,
    });

  const form: RequestForm<MemberChange> = useRequestForm({
    schema: memberChangeSchema,
    defaultValues,
    async send({ subordinatesTo, ...values }) {
      const change = changedFields(defaultValues, values);
      if (id === book.userId && change.role && !(await confirmOwnDemotion())) return;
      await changeMember(book, id, needsSuccessor ? { ...change, subordinatesTo } : change);
      showSuccessToast(t('form.saved', { name }));
      markSaved();
      if (screens.isFocused()) screens.goBack();
    },
  });
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const selectedRole = useWatch({ control: form.control, name: 'role' });
  const needsSuccessor = selectedRole === 'rep' && members.some((other) => other.managerId === id);

  const subtreeIds = getSubtreeIds(member, members);
  // The current manager is listed even if deactivated, so that the field can show its value.
  const managerCandidates = members.filter(
    (other) => other.id === managerId || (isEligibleManager(other) && !subtreeIds.has(other.id)),
  );
  return { form, managerCandidates, needsSuccessor };
}
