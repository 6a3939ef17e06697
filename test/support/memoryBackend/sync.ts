import type { Clock } from '../../../src/domain/clock';
import { toInstant } from '../../../src/domain/days';
import type { PullPage, PullQuery } from '../../../src/domain/feed';
import { clockFlags } from '../../../src/domain/flags';
import { LIMITS } from '../../../src/domain/limits';
import {
  HELD_STATUS,
  INPUT_SCHEMAS,
  type Operation,
  type OperationKind,
  type OperationResult,
  type Push,
  type PushAnswer,
} from '../../../src/domain/operations';
import { FieldProblem, Problem } from '../../../src/domain/problems';
import { zoneOf, type Member } from '../../../src/domain/teams';
import { attendance, closeForgottenDays, pings, reports, travelOf, visits } from './dayWrites';
import type { Ledger } from './ledger';
import { answerTo, checked } from './refusals';
import * as sharedWrites from './sharedWrites';
import { sees } from './write';

// This backend lists no flags, so every review has an unknown id, which the server ignores too.
const flags = () => undefined;

const HANDLERS = { ...sharedWrites, flags, attendance, pings, reports, visits };

/** Answers with the problem to refuse an operation for, or with nothing to let it through. */
export type Veto = (operation: Operation) => Problem | false | undefined;

/** The sync calls of one member. */
export class MemberSync {
  constructor(
    private readonly clock: Clock,
    readonly ledger: Ledger,
    readonly user: Member,
  ) {
    closeForgottenDays(ledger, toInstant(clock.now()));
  }

  push({ operations, mark }: Push, deviceNow: number, veto: Veto | null): PushAnswer {
    this.ledger.versionOf(mark);
    const failed = new Set<string>();
    const results = operations.map((operation): OperationResult => {
      const { id, after = [] } = operation;
      const key = `${this.user.id}/${id}`;
      if (this.ledger.done.has(key)) return { id, status: 200 };
      failed.add(id);
      if (after.some((earlier) => failed.has(earlier))) return { id, status: HELD_STATUS };
      try {
        const objection = veto?.(operation);
        if (objection) throw objection;
        this.apply(operation, deviceNow);
      } catch (problem) {
        return { id, ...answerTo(problem) };
      }
      failed.delete(id);
      this.ledger.done.add(key);
      return { id, status: 200 };
    });
    return { results, mark: this.ledger.mark };
  }

  pull(query: PullQuery): PullPage {
    const { ledger, user } = this;
    const now = toInstant(this.clock.now());
    const open = ledger.find('attendance', { userId: user.id, state: 'in' });
    const travel = open ? [{ date: open.date, ...travelOf(ledger, open) }] : [];
    return { ...ledger.page(user, query, now), now, travel };
  }

  uploadPhoto(id: string, jpeg: Uint8Array) {
    if (jpeg.length > LIMITS.photoBytes) throw new Problem('too_large', { limit: '5 MB' });
    const photo = this.ledger.photos.get(id);
    if (photo?.userId !== this.user.id) throw new Problem('not_found', { field: 'id' });
    if (jpeg[0] !== 0xff || jpeg[1] !== 0xd8) throw new Problem('not_an_image');
    photo.jpeg ??= jpeg;
  }

  downloadPhoto(id: string) {
    const photo = this.ledger.photos.get(id);
    if (!photo?.jpeg || !sees(this, photo.userId)) throw new Problem('not_found', { field: 'id' });
    return photo.jpeg;
  }

  private apply({ kind, record, at, ranBackMs, replay = false }: Operation, deviceNow: number) {
    const { ledger, user } = this;
    const kinds = Object.keys(INPUT_SCHEMAS);
    if (!kinds.includes(kind))
      throw new FieldProblem('kind', { rule: 'oneOf', limit: kinds.join(', ') });
    const serverNow = this.clock.now();
    const now = toInstant(serverNow);
    HANDLERS[kind as OperationKind](
      {
        ledger,
        user,
        zone: zoneOf(user, ledger.team),
        now,
        at: at && at < now ? at : now,
        replay,
        clockFlags: (recordedAt) => clockFlags({ serverNow, deviceNow, recordedAt, ranBackMs }),
      },
      checked(INPUT_SCHEMAS[kind as OperationKind], record) as never,
    );
  }
}
