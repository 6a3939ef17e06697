import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Clock } from '../../src/domain/clock';
import type { Database } from './database/tables';
import type { Mailer } from './mail/mailer';
import type { TileSource } from './maps/tileSource';

/** What the server needs from outside. */
export interface ServerDependencies {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  photoDir: string;
  /** The file URL of the module that parses import files in a child process. */
  importWorkerUrl: string;
  /** Without it the server has no map tiles, and addresses have no street. */
  tileSource?: TileSource;
}

export type SubjectRoutes = FastifyPluginAsyncZod<ServerDependencies>;
