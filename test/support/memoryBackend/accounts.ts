import { randomInt, randomUUID } from 'node:crypto';
import type { Account, SignedIn, SignIn, SignUp, Verification } from '../../../src/domain/accounts';
import { DAY, MINUTE, type Clock } from '../../../src/domain/clock';
import { Problem } from '../../../src/domain/problems';
import type { Ledger } from './ledger';

export interface Mail {
  to: string;
  code: string;
}

export interface Login {
  id: string;
  email: string;
  name: string;
  password: string;
  ledger: Ledger | null;
}

interface MailedCode {
  code: string;
  name: string;
  expiresAt: number;
  triesLeft: number;
}

export function accountOf({ id, email, name, ledger }: Login): Account {
  const alone = {
    teamId: null,
    role: 'rep',
    managerId: null,
    active: true,
    timeZone: null,
  } as const;
  return ledger?.get('members', id) ?? { id, email, name, ...alone };
}

export class Accounts {
  readonly mails: Mail[] = [];
  private readonly logins = new Map<string, Login>();
  private readonly codes = new Map<string, MailedCode>();
  private readonly tokens = new Map<string, { login: Login; usedAt: number }>();

  constructor(private readonly clock: Clock) {}

  signUp({ email, name }: SignUp) {
    if (!this.logins.has(email)) this.mailCode(email, name);
  }

  verify(details: Verification & { name?: string }) {
    const { email, password } = details;
    if (this.logins.has(email)) throw new Problem('wrong_code');
    const { name } = this.spendCode(details);
    const login = { id: randomUUID(), email, name: details.name ?? name, password, ledger: null };
    this.logins.set(email, login);
    return this.admit(login);
  }

  signIn({ email, password }: SignIn) {
    const login = this.logins.get(email);
    if (login?.password !== password) throw new Problem('wrong_login');
    return this.admit(login);
  }

  forgotPassword(email: string) {
    const login = this.logins.get(email);
    if (login) this.mailCode(email, login.name);
  }

  resetPassword(details: Verification) {
    const login = this.logins.get(details.email);
    if (!login) throw new Problem('wrong_code');
    this.spendCode(details);
    return this.setPassword(login, details.password);
  }

  setPassword(login: Login, password: string) {
    login.password = password;
    this.endTokens(login.id);
    return this.admit(login);
  }

  signOut(token = '') {
    this.holderOf(token);
    this.tokens.delete(token);
  }

  endTokens(userId: string) {
    for (const [token, { login }] of this.tokens)
      if (login.id === userId) this.tokens.delete(token);
  }

  holderOf(token = '') {
    const held = this.tokens.get(token);
    if (!held || this.clock.now() - held.usedAt > 90 * DAY) throw new Problem('unauthorized');
    held.usedAt = this.clock.now();
    return held.login;
  }

  private admit(login: Login): SignedIn {
    const token = randomUUID();
    this.tokens.set(token, { login, usedAt: this.clock.now() });
    return { token, user: accountOf(login), team: login.ledger?.team ?? null };
  }

  private mailCode(to: string, name: string) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    this.codes.set(to, { code, name, expiresAt: this.clock.now() + 10 * MINUTE, triesLeft: 5 });
    this.mails.push({ to, code });
  }

  private spendCode({ email, code }: Verification) {
    const mailed = this.codes.get(email);
    const isLive = mailed && mailed.triesLeft-- > 0 && this.clock.now() < mailed.expiresAt;
    if (!isLive || mailed.code !== code) throw new Problem('wrong_code');
    this.codes.delete(email);
    return mailed;
  }
}
