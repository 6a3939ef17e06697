import { z } from 'zod';
import { MINUTE } from './clock';
import type { Instant } from './days';
import { isInaccurate, type Fix } from './geo';

const flag = <K extends string, S extends z.ZodRawShape>(
  kind: K,
  evidence: S,
): z.ZodObject<{ kind: z.ZodLiteral<K> } & S> =>
  z.object({ kind: z.literal(kind), ...evidence }) as z.ZodObject<{ kind: z.ZodLiteral<K> } & S>;

/** Something about a kept record that a manager would want to know, with its evidence. */
export const flagSchema = z.discriminatedUnion('kind', [
  flag('out_of_range', { distanceM: z.number() }),
  flag('pin_moved', { distanceM: z.number() }),
  flag('pin_moved_since', { distanceM: z.number() }),
  flag('weak_fix', { accuracyM: z.number().nullable() }),
  flag('mocked_fix', {}),
  flag('wrong_clock', { minutes: z.number() }),
  flag('clock_ran_back', { minutes: z.number() }),
  flag('no_clock_out', {}),
  flag('outside_hours', {}),
  flag('price_changed', { productName: z.string(), listPrice: z.string(), unitPrice: z.string() }),
  flag('old_price', { productName: z.string(), listPrice: z.string(), currentPrice: z.string() }),
  flag('inactive_product', { productName: z.string() }),
]);
export type Flag = z.infer<typeof flagSchema>;

export const CLOCK_TOLERANCE_MS = 5 * MINUTE;

export function fixFlags({ accuracyM, mocked, weak }: Omit<Fix, 'lat' | 'lng'>): Flag[] {
  const flags: Flag[] = [];
  if (weak || isInaccurate(accuracyM)) flags.push({ kind: 'weak_fix', accuracyM });
  if (mocked) flags.push({ kind: 'mocked_fix' });
  return flags;
}

interface ClockEvidence {
  serverNow: number;
  /** What the phone's clock said as it sent the push. */
  deviceNow?: number;
  /** The latest time written in the record. */
  recordedAt?: Instant;
  /** How far the phone's clock was behind its previous record when this one was made. */
  ranBackMs?: number;
}

/** Flags a wrong clock. A record that merely arrives late gets none. */
export function clockFlags({
  serverNow,
  deviceNow = serverNow,
  recordedAt,
  ranBackMs = 0,
}: ClockEvidence): Flag[] {
  const flags: Flag[] = [];
  const offMs = Math.abs(deviceNow - serverNow);
  if (offMs > CLOCK_TOLERANCE_MS)
    flags.push({ kind: 'wrong_clock', minutes: Math.round(offMs / MINUTE) });

  // A record from the phone's own future shows that its clock went back between writing and sending.
  const aheadMs = recordedAt ? Date.parse(recordedAt) - deviceNow : 0;
  const backMs = Math.max(ranBackMs, aheadMs > CLOCK_TOLERANCE_MS ? aheadMs : 0);
  // Less than a minute is the system keeping its own time.
  if (backMs >= MINUTE)
    flags.push({ kind: 'clock_ran_back', minutes: Math.round(backMs / MINUTE) });
  return flags;
}

/** The first flag of each kind. */
export function distinctFlags(flags: readonly Flag[]): Flag[] {
  return flags.filter((one, index) => flags.findIndex(({ kind }) => kind === one.kind) === index);
}

/** Clock flags cannot be worked out again from a record, so each rewrite carries them over. */
export function carriedClockFlags(
  earlier: readonly Flag[] = [],
  fresh: readonly Flag[] = [],
): Flag[] {
  const kept = earlier.filter(({ kind }) => kind === 'wrong_clock' || kind === 'clock_ran_back');
  return distinctFlags([...kept, ...fresh]);
}
