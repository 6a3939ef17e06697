import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getExportPath } from '../../api/exportCalls';
import type { Choice } from '../../components/ChoiceSheet';
import { monthOf, monthSpan } from '../../domain/days';
import {
  getExportFileName,
  type ExportFormat,
  type ExportKind,
  type Period,
} from '../../domain/exports';
import { useIdentity } from '../../hooks/contexts';
import { useAction, type Task } from '../../hooks/useAction';
import { useDownloadFile } from '../../hooks/useDownloadFile';
import { useLocal } from '../../hooks/useLocal';
import { useToday } from '../../hooks/useNow';
import { joinWithDots } from '../../i18n/formats';
import { readVisibleMembers } from '../../services/members';
import { buildMemberChoice } from '../members/memberChoices';

interface ExportSelection extends Period {
  kind: ExportKind;
  /** Undefined selects every member that the user may see. */
  userId?: string;
}

interface RecordExportState {
  selection: ExportSelection;
  changeSelection(change: Partial<ExportSelection>): void;
  memberChoices: Choice<string | undefined>[];
  download: Task;
  /** The error of the last download, until the next one or a change of `selection`. */
  errorMessage: string | undefined;
}

export function useRecordExport(format: ExportFormat): RecordExportState {
  const { t } = useTranslation('exports');
  const { user } = useIdentity();
  const downloadFile = useDownloadFile();
  const members = useLocal(readVisibleMembers, user) ?? [];
  const currentMonth = monthSpan(monthOf(useToday()));
  const [selection, setSelection] = useState<ExportSelection>({ kind: 'orders', ...currentMonth });
  const [errorMessage, setErrorMessage] = useState<string>();

  const download = useAction(
    () => {
      setErrorMessage(undefined);
      const request = { ...selection, format };
      return downloadFile(getExportPath(request), getExportFileName(request));
    },
    (message) => setErrorMessage(message),
  );

  const isTeamWide = user.role === 'admin' || selection.kind === 'customers';
  return {
    selection,
    changeSelection(change) {
      setErrorMessage(undefined);
      setSelection({ ...selection, ...change });
    },
    memberChoices: [
      { value: undefined, label: t(isTeamWide ? 'records.everyone' : 'records.myTeam') },
      ...members.map((member) => ({
        ...buildMemberChoice(member),
        detail: joinWithDots(!member.active && t('records.deactivated'), member.email),
      })),
    ],
    download,
    errorMessage,
  };
}
