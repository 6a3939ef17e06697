import { fileURLToPath } from 'node:url';
import { systemClock } from '../../src/domain/clock';
import { connectDatabase } from './database/connect';
import { createSmtpMailer } from './mail/smtpMailer';
import { openMapFile } from './maps/mapFile';
import { serve } from './serve';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  const mapFile = settings.MAP_FILE ? await openMapFile(settings.MAP_FILE) : undefined;
  const db = connectDatabase(settings.DATABASE_URL);
  // Registered first, because `serve` accepts requests while it catches up on scheduled work.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const server = await serve({
    db,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM, systemClock),
    clock: systemClock,
    photoDir: settings.PHOTO_DIR,
    importWorkerUrl: new URL('importWorker.js', import.meta.url).href,
    tileSource: mapFile,
    webDir: fileURLToPath(new URL('../../dist/web', import.meta.url)),
    trustProxy: settings.TRUST_PROXY,
    logger: { level: 'warn' },
    host: settings.HOST,
    port: settings.PORT,
  });
  console.log(`Roundbook is listening on ${server.url}`);

  await stopSignal;
  await server.close();
  await db.destroy();
  await mapFile?.close();
} catch (error) {
  console.error(`Roundbook cannot run: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
