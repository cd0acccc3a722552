import type { ServerManifest } from '../http/manifest.ts';
import type { PhotoStore } from '../photos/store.ts';
import type { SignInNeeds } from '../sign-in/identity.ts';
import { deskRoutes } from './desk-routes.ts';
import { invitationRoutes } from './invitation-routes.ts';

export const invitationsManifest: ServerManifest<SignInNeeds & { photos: PhotoStore }> = {
  routes: [invitationRoutes, deskRoutes],
};
