import type { Backend, Connect } from '../../src/api/backend';
import { BackendError, type Failure } from '../../src/api/backendError';

type CallName = keyof Backend;

/** With `answer_lost` the server does the work, and the caller times out. */
type Fault = Failure | 'answer_lost' | BackendError;

export interface Call {
  name: CallName;
  args: unknown[];
}

/** Stands between a caller and the server. `pass` makes the call. */
export type Interceptor = (call: Call, pass: () => Promise<unknown>) => Promise<unknown>;

/** The way to a server, which a test can cut, delay or listen in on. */
export class Line {
  /** Every call that was attempted, oldest first. */
  readonly calls: Call[] = [];
  private interceptor: Interceptor | null = null;

  /** Fails calls until `mend`: all of them, or those named `only`, or just the next `times`. */
  fail(fault: Fault, { only, times = Infinity }: { only?: CallName; times?: number } = {}) {
    let left = times;
    this.intercept(async ({ name }, pass) => {
      if ((only && name !== only) || left-- <= 0) return pass();
      if (fault instanceof BackendError) throw fault;
      if (fault !== 'answer_lost') throw new BackendError(fault);
      await pass().catch(() => undefined);
      throw new BackendError('timed_out');
    });
  }

  intercept(interceptor: Interceptor) {
    this.interceptor = interceptor;
  }

  mend() {
    this.interceptor = null;
  }

  /** The first argument of each attempt at one call. */
  sent<N extends CallName>(name: N) {
    return this.calls
      .filter((call) => call.name === name)
      .map(({ args }) => args[0] as Parameters<Backend[N]>[0]);
  }

  carry(connect: Connect): Connect {
    return (connection) => {
      const calls = Object.entries(connect(connection)).map(([name, make]) => [
        name,
        (...args: unknown[]) => {
          const call = { name: name as CallName, args };
          this.calls.push(call);
          const pass = async () => make(...args);
          return this.interceptor ? this.interceptor(call, pass) : pass();
        },
      ]);
      return Object.fromEntries(calls);
    };
  }
}
