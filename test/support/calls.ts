// Pushes and pulls made straight on a backend, with no phone in between.
import { randomUUID } from 'node:crypto';
import type { Records } from '../../src/domain/feed';
import type { Operation, OperationKind, SentRecords } from '../../src/domain/operations';
import type { Person } from './people';

export function operation<K extends OperationKind>(
  kind: K,
  record: SentRecords[K],
  more: Partial<Operation> = {},
): Operation {
  return { id: randomUUID(), kind, record, ...more };
}

export async function statusesOf({ api }: Person, ...operations: Operation[]) {
  const { results } = await api.push({ operations });
  const statuses = new Map(results.map(({ id, status }) => [id, status]));
  return operations.map(({ id }) => statuses.get(id));
}

/** Pushes one record, and answers with the server's error if there is one. */
export async function refusalOf<K extends OperationKind>(
  { api }: Person,
  ...what: Parameters<typeof operation<K>>
) {
  const { results } = await api.push({ operations: [operation(...what)] });
  return results[0]!.error;
}

/** Pushes one record that the server must accept. */
export async function save<K extends OperationKind, R extends SentRecords[K]>(
  person: Person,
  kind: K,
  record: R,
  more?: Partial<Operation>,
) {
  const refusal = await refusalOf(person, kind, record, more);
  if (refusal) throw new Error(`The server refused ${kind}: ${refusal.message}`);
  return record;
}

/** The records that a new phone of this person would hold. */
export async function feedOf({ api }: Person) {
  const { changes } = await api.pull({});
  const live = Object.entries(changes).map(([name, all]) => [
    name,
    all.filter((one) => !('deleted' in one)),
  ]);
  return Object.fromEntries(live) as { [C in keyof Records]: Records[C][] };
}
