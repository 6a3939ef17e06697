import type { Role } from '../../src/domain/teams';

export const SAMPLE_PASSWORD = 'roundbook-dev';

/**
 * A user's progress through today's round at seed time. `wallClock` follows the time of day; the
 * other values hold at any hour.
 */
export type Scenario = 'midRound' | 'notClockedIn' | 'atShop' | 'wallClock';

export interface SampleUser {
  name: string;
  email: string;
  role: Role;
  manager: SampleUser | null;
  scenario: Scenario;
}

function createUser(
  name: string,
  role: Role,
  manager: SampleUser | null,
  scenario: Scenario = 'wallClock',
): SampleUser {
  const firstName = name.slice(0, name.indexOf(' '));
  return { name, email: `${firstName.toLowerCase()}@example.com`, role, manager, scenario };
}

export const ADMIN = createUser('Maya Santoso', 'admin', null);
const MANAGER = createUser('Budi Hartono', 'manager', ADMIN);
const SUPERVISOR = createUser('Sinta Halim', 'manager', MANAGER);

/** Ordered so that each user follows their manager. */
export const SAMPLE_USERS: readonly SampleUser[] = [
  ADMIN,
  MANAGER,
  SUPERVISOR,
  createUser('Dewi Lestari', 'rep', MANAGER, 'midRound'),
  createUser('Arif Pratama', 'rep', MANAGER, 'notClockedIn'),
  createUser('Rina Wijaya', 'rep', MANAGER),
  createUser('Eko Saputra', 'rep', SUPERVISOR, 'atShop'),
  createUser('Putri Utami', 'rep', SUPERVISOR),
];
