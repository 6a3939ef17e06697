// Each test here runs twice: on the in-memory stand-in, and on the real server through the app's HTTP client.
import { afterAll, beforeAll, beforeEach, describe, expect } from 'vitest';
import { fakeClock } from '../support/fakeClock';
import { memoryBackend } from '../support/memoryBackend';
import { startTeam, type Person, type TestTeam } from '../support/people';
import { realBackend } from '../support/realBackend';
import { at } from '../support/samples';
import type { TestBackend } from '../support/testBackend';

declare module 'vitest' {
  interface TestContext {
    backend: TestBackend;
    team: TestTeam;
    admin: Person;
    rep: Person;
  }
}

/** Gives each test a new team with an admin and a rep, at 18:00 in Jakarta. */
export function onBothBackends(tests: () => void) {
  describe.each([
    ['the stand-in', memoryBackend],
    ['the server', realBackend],
  ])('%s', (_name, start) => {
    let backend: TestBackend;
    beforeAll(async () => {
      backend = await start(fakeClock(at('18:00')));
    });
    afterAll(() => backend.close());
    beforeEach(async (context) => {
      backend.clock.set(at('18:00'));
      const team = await startTeam(backend);
      Object.assign(context, { backend, team, admin: team.admin, rep: await team.join() });
    });
    tests();
  });
}

export function expectProblem(call: Promise<unknown>, code: string, failure = 'refused') {
  return expect(call).rejects.toMatchObject({ failure, body: { code } });
}
