import { randomUUID } from 'node:crypto';
import { toInstant } from '../../../src/domain/days';
import { memoryBackend } from '../../support/memoryBackend';
import { startTeam } from '../../support/people';
import { phone, START_POSITION } from './fakePhone';

/** Creates an in-memory backend that shares the phone's clock. */
export const createBackend = () => memoryBackend(phone.clock);

/** Creates a team on a new backend, with a rep who is clocked in at `START_POSITION`. */
export async function createClockedInRep() {
  const team = await startTeam(createBackend());
  const rep = await team.join();
  const at = toInstant(phone.clock.now());
  const record = { inAt: at, inLat: START_POSITION.lat, inLng: START_POSITION.lng };
  await rep.api.push({ operations: [{ id: randomUUID(), kind: 'attendance', at, record }] });
  return { ...rep, team };
}
