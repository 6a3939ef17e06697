import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { FormChoiceField } from '../../components/fields/FormChoiceField';
import type { Deactivation } from '../../domain/handover';
import { listSuccessors } from '../../domain/reportingLines';
import type { Member } from '../../domain/teams';
import { showSuccessToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { deactivateMember } from '../../services/handover';
import { RequestSheet } from '../auth/RequestSheet';
import { useRequestForm } from '../auth/useRequestForm';
import { buildMemberChoice, useManagerFieldProps } from './memberChoices';
import type { AssignmentsState } from './useAssignments';

export type HandoverField = keyof Deactivation;

/** The form value for a field that is omitted from the request. */
const OMITTED = 'omitted';

const formSchema = z.record(z.string(), z.string().min(1).nullable());

interface DeactivationSheetProps {
  member: Member;
  members: readonly Member[];
  /** The fields that need a choice. */
  fields: readonly HandoverField[];
  assignments: AssignmentsState;
  onClose(): void;
}

/** Deactivates `member` with a hand-over. For a deactivated member it only hands over. */
export function DeactivationSheet({
  member,
  members,
  fields,
  assignments: { counts, lastSyncText, isSyncStale },
  onClose,
}: DeactivationSheetProps): ReactNode {
  const { t } = useTranslation(['members', 'handover']);
  const book = useBook();
  const { name, active } = member;
  const form = useRequestForm({
    schema: formSchema,
    defaultValues: Object.fromEntries(fields.map((field) => [field, ''])),
    async send(values) {
      const entries = Object.entries(values).filter(([, value]) => value !== OMITTED);
      await deactivateMember(book, member.id, Object.fromEntries(entries));
      showSuccessToast(active ? t('deactivation.done', { name }) : t('deactivation.handedOver'));
      onClose();
    },
  });

  // An empty `stopsTo` takes the value of `customersTo`.
  const { control, getValues, setValue } = form;
  const customersTo = useWatch({ control, name: 'customersTo' });
  useEffect(() => {
    if (customersTo && getValues('stopsTo') === '')
      setValue('stopsTo', customersTo, { shouldValidate: true });
  }, [customersTo, getValues, setValue]);

  const recipientChoices = members
    .filter((other) => other.active && other.id !== member.id)
    .map(buildMemberChoice);
  const omittedChoice = {
    value: OMITTED,
    label: t('deactivation.later'),
    detail: t('deactivation.laterDetail'),
  };
  const fieldProps = {
    customersTo: {
      icon: Shop,
      label: t('deactivation.customersTo', { count: counts?.customerCount ?? 0 }),
      options: [omittedChoice, ...recipientChoices],
    },
    stopsTo: {
      icon: Routing,
      label: t('deactivation.stopsTo', { count: counts?.stopCount ?? 0 }),
      options: [
        omittedChoice,
        { value: null, label: t('deactivation.removeStops') },
        ...recipientChoices,
      ],
    },
    subordinatesTo: {
      ...useManagerFieldProps(listSuccessors(member, members)),
      label: t('fields.subordinatesTo'),
    },
  };

  return (
    <RequestSheet
      title={active ? t('deactivation.title', { name }) : t('actions.remainder')}
      request={form}
      action={
        active
          ? { label: t('deactivation.action'), icon: UserRemove, destructive: true }
          : { label: t('handover:action'), icon: ArrowSwapHorizontal }
      }
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      {active && (
        <Banner
          tone={isSyncStale ? 'warning' : 'neutral'}
          message={t('deactivation.warning', { lastSync: lastSyncText })}
        />
      )}
      {fields.map((field) => (
        <FormChoiceField
          key={field}
          control={control}
          name={field}
          placeholder={t('handover:choose')}
          {...fieldProps[field]}
        />
      ))}
    </RequestSheet>
  );
}
