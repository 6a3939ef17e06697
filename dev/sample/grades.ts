import type { UserSession } from './accounts';

/** Rounds are weekly, so a grade A shop falls due between rounds and a grade B shop on its day. */
const VISIT_INTERVAL_DAYS: Record<string, number> = { A: 5, B: 7, C: 14, D: 30 };

export async function seedVisitIntervals({ client, snapshot }: UserSession): Promise<void> {
  for (const grade of snapshot.grades) {
    const visitIntervalDays = VISIT_INTERVAL_DAYS[grade.code] ?? null;
    await client.postJson('/grades', { ...grade, visitIntervalDays });
  }
}
