import type { Handler } from '../sync/operationContext';
import { isOutdated } from '../sync/replays';

export const flagReviewHandler: Handler<'flags'> = {
  summary: 'Mark a flag of someone below you as seen or unseen',

  async preload(reviews, { ledger }) {
    await ledger.flags.preload(reviews.map(({ id }) => ({ id })));
  },

  async apply({ id, status }, context) {
    const { ledger, sender, accessScope, at } = context;
    const stored = await ledger.flags.one({ id });
    // A flag can be cleared while its review waits in the outbox, for example by a late clock-out.
    // An unknown id is therefore a no-op, and so is an inaccessible one.
    if (!stored || stored.userId === sender.id || !(await accessScope.hasMember(stored.userId)))
      return { id };

    if (!isOutdated(context, stored.reviewedAt ?? undefined))
      ledger.flags.put({ ...stored, status, reviewedBy: sender.id, reviewedAt: at });
    return { id };
  },
};
