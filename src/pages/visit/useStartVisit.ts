import { toInstant } from '../../domain/days';
import { useBook } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { readHindrance } from '../../services/visits/openVisit';
import { useScreens } from '../navigation';
import { useWayRound } from './useWayRound';

/** Starts or resumes the visit to a customer. If something stands in the way, it offers the way round. */
export function useStartVisit(): (customerId: string) => void {
  const book = useBook();
  const screens = useScreens();
  const confirm = useConfirm();
  const wayRound = useWayRound();

  const start = useAction(async (customerId: string) => {
    const hindrance = await book.db.read((sql) =>
      readHindrance(sql, book.userId, customerId, toInstant(book.clock.now())),
    );
    if (!hindrance) return screens.navigate('Visit', { customerId });
    const { action, ...question } = wayRound(hindrance);
    if (await confirm({ ...question, confirm: action.label })) action.onPress();
  });
  return (customerId) => void start.run(customerId);
}
