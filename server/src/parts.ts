import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Clock } from '../../src/domain/clock';
import type { Database } from './database/tables';
import type { Mailer } from './mail/mailer';

/** What the server needs from outside. */
export interface Parts {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  photoDir: string;
}

export type SubjectRoutes = FastifyPluginAsyncZod<Parts>;
