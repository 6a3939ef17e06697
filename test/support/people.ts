// Signed-in people and their phones, on either backend:
//   const team = await startTeam(memoryBackend(clock));
//   const { book, device } = await openPhone(await team.join());
import { randomUUID } from 'node:crypto';
import type { Backend } from '../../src/api/backend';
import type { SignedIn } from '../../src/domain/accounts';
import type { NewInvite, NewTeam } from '../../src/domain/teams';
import type { Book } from '../../src/services/book';
import { loadSession, saveSession, type Session } from '../../src/services/session';
import { openBook } from '../../src/services/openBook';
import { nodeDevice, type NodeDevice } from './nodeDevice';
import type { TestBackend } from './testBackend';

export const PASSWORD = 'a long walk to the shops';

export interface Person {
  id: string;
  email: string;
  session: Session;
  /** The server, called with this person's token. */
  api: Backend;
  backend: TestBackend;
}

export interface Phone {
  device: NodeDevice;
  book: Book;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** The server as someone with this token, or with none, reaches it. */
export function apiOf(backend: TestBackend, token?: string) {
  return backend.connector(backend.clock)({ serverUrl: backend.url, token });
}

function personOf(backend: TestBackend, signedIn: SignedIn): Person {
  const { id, email } = signedIn.user;
  const session = { ...signedIn, serverUrl: backend.url };
  return { id, email, session, api: apiOf(backend, signedIn.token), backend };
}

/** Someone with a new account and no team. */
export async function signUp(backend: TestBackend, name = 'Sari Wijaya', email = newEmail()) {
  const details = { email, password: PASSWORD };
  await apiOf(backend).signUp({ ...details, name });
  const code = await backend.codeFor(details.email);
  return personOf(backend, await apiOf(backend).verify({ ...details, code }));
}

/** The same person with a new token. */
export async function signInAgain({ backend, email }: Person, password = PASSWORD) {
  return personOf(backend, await apiOf(backend).signIn({ email, password }));
}

export async function startTeam(backend: TestBackend, details: Partial<NewTeam> = {}) {
  const founder = await signUp(backend, 'Dewi Lestari');
  const founded = await founder.api.createTeam({
    name: 'Nusantara Snacks',
    timeZone: 'Asia/Jakarta',
    currency: 'USD',
    ...details,
  });
  const admin = personOf(backend, { ...founder.session, ...founded });
  return {
    ...founded.team,
    admin,
    /** A new member: a rep with no manager, unless told otherwise. */
    async join({
      name,
      accountEmail,
      ...invite
    }: Partial<NewInvite> & { name?: string; accountEmail?: string } = {}) {
      const { code } = await admin.api.createInvite({ role: 'rep', managerId: null, ...invite });
      const person = await signUp(backend, name, accountEmail);
      return personOf(backend, { ...person.session, ...(await person.api.redeemInvite(code)) });
    },
  };
}

export type TestTeam = Awaited<ReturnType<typeof startTeam>>;

/** Signs a person in on a device and opens their book, without syncing. */
export async function signInOn(device: NodeDevice, { session }: Person): Promise<Phone> {
  await saveSession(device.secureStorage, session);
  return launch(device);
}

/** A new phone on which this person is signed in, after its first sync. */
export async function openPhone(person: Person, clock = person.backend.clock): Promise<Phone> {
  const phone = await signInOn(nodeDevice(clock, person.backend.connector(clock)), person);
  await phone.book.sync.run();
  return phone;
}

/** Kills the app and opens it again, without syncing. */
export function restartPhone({ device }: Phone): Promise<Phone> {
  return launch(device.restart());
}

async function launch(device: NodeDevice): Promise<Phone> {
  const session = await loadSession(device.secureStorage);
  const book = session && (await openBook(device, session));
  if (!book) throw new Error('No member of a team is signed in on this device');
  return { device, book };
}
