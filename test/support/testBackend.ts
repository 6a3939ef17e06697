import type { Connect } from '../../src/api/backend';
import type { Clock } from '../../src/domain/clock';
import type { FakeClock } from './fakeClock';

/** What a test needs of a server, be it the real one or the stand-in. */
export interface TestBackend {
  url: string;
  /** The server's own clock. */
  clock: FakeClock;
  /** How a device whose clock is `deviceClock` reaches it. */
  connector(deviceClock: Clock): Connect;
  /** The code in the latest mail to this address. */
  codeFor(email: string): Promise<string>;
  close(): Promise<void>;
}
