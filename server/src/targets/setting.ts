import { Problem } from '../../../src/domain/problems';
import { isOutdated, unusedId, type Handler } from '../sync/work';

export const targetHandler: Handler<'targets'> = {
  summary: "Set a month's target for someone below you",

  async apply(input, work) {
    const { ledger, sender, sight, at } = work;
    const { userId, month } = await sight.require(input, 'userId');
    if (userId === sender.id && sender.role !== 'admin') throw new Problem('managers_only');

    const stored = await ledger.targets.one({ userId, month });
    const id = stored?.id ?? (await unusedId(ledger.targets, input.id));
    if (!isOutdated(work, stored?.editedAt)) ledger.targets.put({ ...input, id, editedAt: at });
    return { id };
  },
};
