import { onBehalfOf } from '../database/turns.ts';
import type { App } from './routes.ts';

/** A request takes its organization's turns at the database. A route that needs no sign-in has turns of its own. */
export function takeTurns(app: App): void {
  app.addHook('onRoute', (route) => {
    const { handler, url } = route;
    route.handler = function (request, reply) {
      return onBehalfOf(request.caller?.orgId ?? url, () => handler.call(this, request, reply));
    };
  });
}
