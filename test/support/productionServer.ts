import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import { createTestDatabase } from './postgres';

export async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function until(what, look) {
  for (let tries = 0; tries < 600; tries++) {
    const found = await look();
    if (found) return found;
    await sleep(50);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

async function startMailServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      text(stream).then((message) => {
        inbox.push({
          to: envelope.rcptTo[0].address,
          body: message.slice(message.indexOf('\r\n\r\n')),
        });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    inbox,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise((done) => smtp.close(done)),
  };
}

/** Runs what `npm start` runs, on its own database, photo folder and SMTP server. Needs `npm run build`. */
export async function startProductionServer(settings = {}) {
  const [database, mail, photoDir, port] = await Promise.all([
    createTestDatabase(),
    startMailServer(),
    mkdtemp(join(tmpdir(), 'roundbook-photos-')),
    findFreePort(),
  ]);
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      SMTP_URL: mail.url,
      MAIL_FROM: 'roundbook@example.com',
      PHOTO_DIR: photoDir,
      HOST: '127.0.0.1',
      PORT: String(port),
      ...settings,
    },
  });
  const exited = once(child, 'exit');

  async function close() {
    child.kill();
    await exited;
    await Promise.all([database.drop(), mail.close(), rm(photoDir, { recursive: true })]);
  }

  try {
    await until('the server', () => {
      if (child.exitCode !== null) throw new Error('The server stopped. Has `npm run build` run?');
      return fetch(`${url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    });
  } catch (error) {
    await close();
    throw error;
  }

  /** Waits for the next mail to an address, and answers with the code in it. */
  async function mailedCode(email) {
    const found = await until(`mail to ${email}`, () => mail.inbox.find(({ to }) => to === email));
    mail.inbox.splice(mail.inbox.indexOf(found), 1);
    return found.body.replaceAll('=\r\n', '').match(/\b\d{6}\b/)?.[0];
  }

  return { url, pid: child.pid, databaseUrl: database.url, mailedCode, close };
}
