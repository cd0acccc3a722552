import { isSectioned } from '@trace/domain/engine/command';
import type { Module } from '@trace/domain/engine/organization';
import { Refusal, refuse } from '@trace/domain/engine/refusals';
import { hasAnyRole, type Role } from '@trace/domain/engine/roles';
import type { Database } from '../database/database.ts';
import { allowance } from './allowance.ts';
import type { Caller } from './caller.ts';
import { requireModule } from './module-switch.ts';
import type { App } from './routes.ts';

/** Who may call a route: anyone, any signed-in member, or the holders of some roles. */
export type Access = 'public' | 'member' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** The route is refused while the caller's organization has this module off. */
    module?: Module;
    /** Whether a session that an admin has ended may call the route too. */
    admitsEnded?: boolean;
    /**
     * Whether a user who is limited to some sections may call the route. It must then read through `readAs`,
     * or show nothing that belongs to a section.
     */
    admitsSections?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

/** Guards every route added to `app` from here on. One that names no rule stops the server from starting. */
export function enforceAccess(
  app: App,
  db: Database,
  callerWith: (bearer: string) => Promise<Caller>,
  badTokensPerMinute: number,
): void {
  app.decorateRequest('caller');
  const spendGuess = allowance(badTokensPerMinute, 60);

  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} does not say who may call it.`);
    const documented = { security: access === 'public' ? [] : [{ bearer: [] }], 'x-access': access };
    route.schema = { ...route.schema, ...documented };
  });

  app.addHook('onRequest', async (request, reply) => {
    const { access = 'member', module, admitsEnded, admitsSections } = request.routeOptions.config;
    if (access === 'public') return;
    reply.header('cache-control', 'no-store');
    const secret = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    try {
      request.caller = await callerWith(secret ?? refuse('signed_out'));
    } catch (error) {
      // Only failed sign-ins are counted and limited. Otherwise one caller could lock out everyone who uses
      // the same network address.
      if (error instanceof Refusal && error.code === 'signed_out') await spendGuess(request.ip);
      throw error;
    }
    if (request.caller.isEnded && !admitsEnded) refuse('signed_out', { cause: 'revoked' });
    if (access !== 'member' && !hasAnyRole(request.caller.actor.roles, access)) refuse('role_not_allowed');
    if (isSectioned(request.caller.actor) && !admitsSections) refuse('needs_all_sections');
    if (module) await requireModule(db, request.caller.orgId, module);
  });
}
