// A replayed operation never overwrites an edit that was made after it.
import type { Instant } from '../../../src/domain/days';
import type { EditTimes } from '../database/tables';
import type { OperationContext } from './operationContext';

/** Whether this is a replay of something older than the edit that the server has. */
export function isOutdated({ replay, at }: OperationContext, editedAt?: Instant): boolean {
  return replay && editedAt !== undefined && editedAt > at;
}

/** The part of an edit that still counts, and the record's edit times once it is applied. */
export function currentEdit<Input extends { id: string }>(
  { id, ...fields }: Input,
  editTimes: EditTimes | undefined,
  context: OperationContext,
): { edit: Input; editTimes: EditTimes } {
  const current = Object.entries(fields).filter(
    ([name]) => !isOutdated(context, editTimes?.[name]),
  );
  return {
    edit: { id, ...Object.fromEntries(current) } as Input,
    editTimes: { ...editTimes, ...Object.fromEntries(current.map(([name]) => [name, context.at])) },
  };
}
