import { isRemoval } from '../../domain/fields';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import type { OutboxEntry } from '../../services/outbox/entries';
import { reopenRefusedVisit } from '../../services/visits/actions';
import { useScreens } from '../navigation';
import { useBlockerPrompt } from '../visit/useBlockerPrompt';

/** Returns a handler that opens the form for the failed `entry`, or null if its record has no form. */
export function useEditHandler(entry: OutboxEntry | null): (() => void) | null {
  const book = useBook();
  const screens = useScreens();
  const confirm = useConfirm();
  const getPrompt = useBlockerPrompt();

  const editVisit = useAction(async (visitEntry: OutboxEntry & { kind: 'visits' }) => {
    const draft = await reopenRefusedVisit(book, visitEntry);
    if (!draft) return;
    const { customerId, customerName } = draft;
    if (draft.id === visitEntry.record.id) return screens.navigate('Visit', { customerId });
    // Only one visit can be open, and `draft` belongs to a different one.
    const { action, ...question } = getPrompt({ kind: 'other_visit', customerId, customerName });
    if (await confirm({ ...question, confirm: action.label })) action.onPress();
  });

  if (!entry || isRemoval(entry.record)) return null;
  switch (entry.kind) {
    case 'customers':
      return () => screens.navigate('CustomerForm', { customerId: entry.record.id });
    case 'products':
      return () => screens.navigate('ProductForm', { productId: entry.record.id });
    case 'reports':
      return () => screens.navigate('DailyReport', { date: entry.record.date });
    case 'orderCorrections':
      return () => screens.navigate('OrderCorrection', { visitId: entry.record.visitId });
    case 'attendanceCorrections':
      return () =>
        screens.navigate('MemberDay', { userId: entry.record.userId, date: entry.record.date });
    case 'targets':
      return () => screens.navigate('Targets', { month: entry.record.month });
    case 'visits':
      return () => void editVisit.run(entry);
    default:
      return null;
  }
}
