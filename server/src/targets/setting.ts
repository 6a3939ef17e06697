import { byIds } from '../ledger/teamTables';
import { requireManagedRecord, unusedId, type Handler } from '../sync/operationContext';
import { isOutdated } from '../sync/replays';

export const targetHandler: Handler<'targets'> = {
  summary: "Set a month's target for someone below you",

  async preload(inputs, { ledger }) {
    await ledger.targets.preload(inputs.map(({ userId, month }) => ({ userId, month })));
    await ledger.targets.preload(byIds(inputs.map(({ id }) => id)));
  },

  async apply(input, context) {
    const { ledger, at } = context;
    const { userId, month } = await requireManagedRecord(input, 'userId', context);
    const stored = await ledger.targets.one({ userId, month });
    const id = stored?.id ?? (await unusedId(ledger.targets, input.id));
    if (!isOutdated(context, stored?.editedAt)) ledger.targets.put({ ...input, id, editedAt: at });
    return { id };
  },
};
