// A stand-in for the server's accounts and sync, held in memory. test/contract holds the two to one behaviour.
import type { Backend } from '../../../src/api/backend';
import { BackendError, failureOf } from '../../../src/api/backendError';
import * as account from '../../../src/domain/accounts';
import type { Clock } from '../../../src/domain/clock';
import { pullQuerySchema } from '../../../src/domain/feed';
import { LIMITS } from '../../../src/domain/limits';
import { reverseGeocodeRequestSchema } from '../../../src/domain/mapData';
import { pushSchema } from '../../../src/domain/operations';
import { Problem } from '../../../src/domain/problems';
import { newInviteSchema, newTeamSchema, redemptionSchema } from '../../../src/domain/teams';
import type { FakeClock } from '../fakeClock';
import { Line } from '../line';
import type { TestBackend } from '../testBackend';
import { accountOf, Accounts, type Mail } from './accounts';
import { answerTo, checked } from './refusals';
import { MemberSync, type Veto } from './sync';
import { membershipOf, Teams } from './teams';

interface MemoryBackend extends TestBackend {
  mails: Mail[];
  /** Times out, is unreachable or loses answers for every device: `line.fail('timed_out')`. */
  line: Line;
  /** Refuses each operation that `veto` has a problem for, until it is called with null. */
  refuse(veto: Veto | null): void;
  /** Ends every token of a user. */
  revokeTokens(userId: string): void;
}

/** Nothing is shared between caller and server, and what JSON cannot carry is lost. */
function overTheWire<T>(value: T): T {
  if (ArrayBuffer.isView(value)) return Uint8Array.from(value as unknown as Uint8Array) as T;
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

function served<Args extends unknown[], Answer>(route: (...args: Args) => Answer) {
  return async (...args: Args) => {
    try {
      return overTheWire(route(...(args.map(overTheWire) as Args)));
    } catch (problem) {
      const { status, error } = answerTo(problem);
      throw new BackendError(failureOf(status, error), error);
    }
  };
}

const notServed = () => Promise.reject(new BackendError('unreachable'));

export function memoryBackend(clock: FakeClock): MemoryBackend {
  const accounts = new Accounts(clock);
  const teams = new Teams(clock);
  const line = new Line();
  let veto: Veto | null = null;

  function connect(deviceClock: Clock, token?: string): Backend {
    const caller = () => accounts.holderOf(token);
    const sync = () => {
      const { ledger, user } = membershipOf(caller());
      return new MemberSync(clock, ledger, user);
    };
    return {
      checkHealth: served(() => undefined),
      signUp: served((body) => accounts.signUp(checked(account.signUpSchema, body))),
      verify: served((body) => accounts.verify(checked(account.signUpVerificationSchema, body))),
      signIn: served((body) => accounts.signIn(checked(account.signInSchema, body))),
      forgotPassword: served((email) =>
        accounts.forgotPassword(checked(account.forgottenPasswordSchema, { email }).email),
      ),
      resetPassword: served((body) =>
        accounts.resetPassword(checked(account.verificationSchema, body)),
      ),
      changePassword: served((body) => {
        const login = caller();
        const { currentPassword, password } = checked(account.passwordChangeSchema, body);
        if (currentPassword !== login.password) throw new Problem('wrong_password');
        return accounts.setPassword(login, password);
      }),
      getAccount: served(() => accountOf(caller())),
      changeProfile: served((body) => {
        const login = Object.assign(caller(), checked(account.profileChangeSchema, body));
        login.ledger?.put('members', { ...membershipOf(login).user, name: login.name });
        return accountOf(login);
      }),
      signOut: served(() => accounts.signOut(token)),
      createTeam: served((body) => teams.create(caller(), checked(newTeamSchema, body))),
      createInvite: served((body) => teams.invite(caller(), checked(newInviteSchema, body))),
      redeemInvite: served((code) =>
        teams.redeem(caller(), checked(redemptionSchema, { code }).code),
      ),

      push: served((body) => {
        if (Buffer.byteLength(JSON.stringify(body)) > LIMITS.pushBytes)
          throw new Problem('too_large', { limit: '5 MB' });
        return sync().push(checked(pushSchema, body), deviceClock.now(), veto);
      }),
      pull: served((query) => sync().pull(checked(pullQuerySchema, query))),
      uploadPhoto: served((id, jpeg) => sync().uploadPhoto(id, jpeg)),
      downloadPhoto: served((id) => sync().downloadPhoto(id)),

      // Behaves as a server with no map file does for a point far from any town.
      getMapInfo: served(() => ({ tiles: null })),
      reverseGeocode: served((point) => {
        membershipOf(caller());
        checked(reverseGeocodeRequestSchema, point);
        return { address: null, alternatives: [] };
      }),

      getTeamOverview: notServed,
      getMemberDay: notServed,
      getInsights: notServed,
      listInsightRecords: notServed,
      downloadFile: notServed,
      inspectImportFile: notServed,
      importFile: notServed,
      getImportRun: notServed,
      listFlags: notServed,
      getPinMove: notServed,
      getThread: notServed,
      listUnreadReplies: notServed,
      listOrderBatches: notServed,
      createOrderBatch: notServed,
      listBatchEntries: notServed,
      listPlanItems: notServed,
      listTargets: notServed,
      visits: notServed,
      visit: notServed,
      report: notServed,
      workedMonth: notServed,
      getTeamDetails: notServed,
      changeTeam: notServed,
      listInvites: notServed,
      withdrawInvite: notServed,
      changeMember: notServed,
      getAssignments: notServed,
      deactivateMember: notServed,
      handOverCustomers: notServed,
      handOverStops: notServed,
      saveCategory: notServed,
      saveGrade: notServed,
      removeLabel: notServed,
    };
  }

  return {
    url: 'https://roundbook.test',
    clock,
    line,
    mails: accounts.mails,
    connector: (deviceClock) => line.carry(({ token }) => connect(deviceClock, token)),
    async codeFor(email) {
      const mail = accounts.mails.findLast(({ to }) => to === email);
      if (!mail) throw new Error(`No code was mailed to ${email}`);
      return mail.code;
    },
    refuse: (next) => void (veto = next),
    revokeTokens: (userId) => accounts.endTokens(userId),
    close: async () => undefined,
  };
}
