import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/roundbook',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Roundbook <roundbook@example.com>',
  PHOTO_DIR: tmpdir(),
};

/** Runs the server's bundle in a child process, by default on a free loopback port. */
export function spawnServer(settings: Record<string, string>) {
  const env = { ...process.env, ...REQUIRED_SETTINGS, HOST: '127.0.0.1', PORT: '0', ...settings };
  const child = spawn(process.execPath, ['server/dist/main.js'], { env });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const errorOutput = text(child.stderr);
  const listeningUrl = new Promise<string | null>((resolve) => {
    createInterface(child.stdout)
      .on('line', (line) => {
        if (line.startsWith('Roundbook is listening')) resolve(line.slice(line.indexOf('http')));
      })
      .on('close', () => resolve(null));
  });

  return {
    exitCode,
    errorOutput,
    /** Resolves when the startup is complete. Rejects with stderr if the process exits first. */
    async waitForUrl() {
      const url = await listeningUrl;
      if (!url) throw new Error(await errorOutput);
      return url;
    },
    /** Sends `signal`, and resolves with the exit code. */
    sendSignal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}
