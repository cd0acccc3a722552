import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { refuse } from '@trace/domain/engine/refusals';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Database } from '../database/database.ts';

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, Logger, ZodTypeProvider>;

/** One feature's routes, with the services that they need. */
export type Routes<Needs = { db: Database }> = (app: App, services: Needs) => void;

export const idParams = z.object({ id: z.string() });

/** A malformed id names no record, so it gets the same answer as any other that names none. */
export const recordId = ({ id }: { id: string }): string =>
  z.guid().toLowerCase().safeParse(id).data ?? refuse('no_such_record');
