import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { refuse } from '@trace/domain/refusals';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Services } from '../services.ts';

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, Logger, ZodTypeProvider>;

/** One feature's routes. */
export type Routes = (app: App, services: Services) => void;

export const idParams = z.object({ id: z.string() });

/** A malformed id names no record, so it gets the same answer as any other that names none. */
export const recordId = ({ id }: { id: string }): string =>
  z.guid().toLowerCase().safeParse(id).data ?? refuse('no_such_record');
