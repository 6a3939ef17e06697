import { toInstant } from '../../domain/days';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { readVisitBlocker } from '../../services/visits/openVisit';
import { useScreens } from '../navigation';
import { useBlockerPrompt } from './useBlockerPrompt';

/** Returns a function that starts or resumes a visit, or shows the prompt for its blocker. */
export function useStartVisit(): (customerId: string) => void {
  const book = useBook();
  const screens = useScreens();
  const confirm = useConfirm();
  const getBlockerPrompt = useBlockerPrompt();

  const startTask = useAction(async (customerId: string) => {
    const blocker = await book.db.read((sql) =>
      readVisitBlocker(sql, book.userId, customerId, toInstant(book.clock.now())),
    );
    if (!blocker) return screens.navigate('Visit', { customerId });
    const { action, ...prompt } = getBlockerPrompt(blocker);
    if (!(await confirm({ ...prompt, confirm: action.label }))) return;
    // Attendance closes after the clock-in, and the Visit screen beneath it then checks in.
    if (blocker.kind === 'not_in') screens.navigate('Visit', { customerId });
    action.onPress();
  });
  return (customerId) => void startTask.run(customerId);
}
