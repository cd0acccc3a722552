import type { ServerManifest } from '../http/manifest.ts';
import type { SignInNeeds } from './identity.ts';
import { memberRoutes } from './member-routes.ts';
import { signInRoutes } from './routes.ts';
import { forgetExpiredSecrets } from './secrets.ts';

export const signInManifest: ServerManifest<SignInNeeds> = {
  routes: [signInRoutes, memberRoutes],
  jobs: [
    { name: 'expired secrets', everyMinutes: 60, run: ({ db }) => forgetExpiredSecrets(db) },
    { name: 'members', everyMinutes: 2, run: async ({ identity }) => identity.hosted?.syncMembers() },
  ],
};
