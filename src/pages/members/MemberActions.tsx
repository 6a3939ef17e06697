import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import type { Member } from '../../domain/teams';
import { showSuccessToast } from '../../feedback/toast';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { changeMember } from '../../services/members';
import { useScreens } from '../navigation';
import { SettingRow } from '../settings/rows';
import { DeactivationSheet, type HandoverField } from './DeactivationSheet';
import type { AssignmentsState } from './useAssignments';

interface MemberActionsProps {
  member: Member;
  members: readonly Member[];
  assignments: AssignmentsState;
}

/** The rows that hand over the records of `member`, and deactivate or reactivate them. */
export function MemberActions({ member, members, assignments }: MemberActionsProps): ReactNode {
  const { t } = useTranslation('members');
  const book = useBook();
  const confirm = useConfirm();
  const screens = useScreens();
  // Captured when the sheet opens, so that a refetch does not change its fields.
  const [sheetFields, setSheetFields] = useState<HandoverField[] | null>(null);
  const { id, name, active } = member;
  const { counts } = assignments;

  const handoverFields: HandoverField[] = [];
  if (counts?.customerCount) handoverFields.push('customersTo');
  if (counts?.stopCount) handoverFields.push('stopsTo');
  if (members.some(({ managerId }) => managerId === id)) handoverFields.push('subordinatesTo');
  const openSheet = (): void => setSheetFields(handoverFields);

  const reactivateTask = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('reactivation.title', { name }),
      body: t('reactivation.body'),
      confirm: t('reactivation.action'),
      icon: UserTick,
    });
    if (!isConfirmed) return;
    await changeMember(book, id, { active: true });
    showSuccessToast(t('reactivation.done', { name }));
  });

  return (
    <>
      <RowGroup>
        <SettingRow
          icon={Calendar}
          title={t('actions.days')}
          body={t('actions.daysBody')}
          onPress={() => screens.navigate('MemberDay', { userId: id })}
        />
        {handoverFields.includes('customersTo') && (
          <SettingRow
            icon={Shop}
            title={t('actions.customers')}
            body={t('actions.customersBody')}
            onPress={() => screens.navigate('CustomerHandover', { ownerId: id })}
          />
        )}
        {counts && !active && handoverFields.length > 0 && (
          <SettingRow
            icon={ArrowSwapHorizontal}
            title={t('actions.remainder')}
            body={t('actions.remainderBody')}
            onPress={openSheet}
          />
        )}
        {/* Deactivating oneself would revoke the token that the remaining chunks need. */}
        {counts && active && id !== book.userId && (
          <SettingRow
            icon={UserRemove}
            tone="error"
            titleColor="error"
            title={t('deactivation.action')}
            body={t('actions.deactivateBody')}
            onPress={openSheet}
          />
        )}
        {!active && (
          <SettingRow
            icon={UserTick}
            tone="good"
            title={t('reactivation.action')}
            body={t('actions.reactivateBody')}
            onPress={reactivateTask.run}
          />
        )}
      </RowGroup>
      {sheetFields && (
        <DeactivationSheet
          member={member}
          members={members}
          fields={sheetFields}
          assignments={assignments}
          onClose={() => {
            setSheetFields(null);
            assignments.refetch();
          }}
        />
      )}
    </>
  );
}
