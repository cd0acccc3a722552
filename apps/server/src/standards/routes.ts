import { idParams, recordId, type Routes } from '../http/routes.ts';
import { readCatalogue, readCataloguePage } from './catalogue.ts';

const MEMBERS = { access: 'member', admitsSections: true, module: 'certification' } as const;

export const catalogueRoutes: Routes = (app, { db }) => {
  app.get(
    '/api/catalogue',
    { config: MEMBERS, schema: { summary: 'The standards that any organization can apply' } },
    async ({ caller }) => ({ items: await readCatalogue(db, caller.orgId) }),
  );

  app.get(
    '/api/catalogue/:id',
    {
      config: MEMBERS,
      schema: { summary: 'A standard in the catalogue, with its requirements', params: idParams },
    },
    ({ caller, params }) => readCataloguePage(db, caller.orgId, recordId(params)),
  );
};
