import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoiceField } from '../../components/fields/FormChoiceField';
import { isEligibleManager } from '../../domain/reportingLines';
import { newInviteSchema, type Invite, type Member } from '../../domain/teams';
import { useBook } from '../../hooks/contexts';
import { RequestSheet } from '../auth/RequestSheet';
import { useRequestForm } from '../auth/useRequestForm';
import { useManagerFieldProps, useRoleFieldProps } from './memberChoices';

interface NewInviteSheetProps {
  members: readonly Member[];
  defaultManagerId: string | null;
  onCreated(invite: Invite): void;
  onClose(): void;
}

export function NewInviteSheet({
  members,
  defaultManagerId,
  onCreated,
  onClose,
}: NewInviteSheetProps): ReactNode {
  const { t } = useTranslation('members');
  const book = useBook();
  const roleFieldProps = useRoleFieldProps();
  const managerFieldProps = useManagerFieldProps(members.filter(isEligibleManager));
  const form = useRequestForm({
    schema: newInviteSchema,
    defaultValues: { role: 'rep', managerId: defaultManagerId },
    send: async (values) => onCreated(await book.backend.createInvite(values)),
  });
  return (
    <RequestSheet
      title={t('invites.new')}
      request={form}
      action={{ label: t('invites.create'), icon: Ticket }}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormChoiceField control={form.control} name="role" {...roleFieldProps} />
      <FormChoiceField control={form.control} name="managerId" {...managerFieldProps} />
    </RequestSheet>
  );
}
