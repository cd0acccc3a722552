import { noteStatementCheck } from '@trace/domain/due-diligence/filings';
import { CHECK_RESULTS, EU_SYSTEMS, filings, type EuSystem } from '@trace/domain/due-diligence/records';
import { euAccountInput, filingInput } from '@trace/domain/due-diligence/reports';
import { needChecked } from '@trace/domain/engine/input';
import { present } from '@trace/domain/engine/present';
import { inputsOf } from '@trace/domain/engine/record-type';
import { refuse } from '@trace/domain/engine/refusals';
import { MANAGER_ROLES } from '@trace/domain/engine/roles';
import { statements } from '@trace/domain/exchange/records';
import { z } from 'zod';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { runAsServer } from '../sync/push.ts';
import { listAccounts, saveAccount, serviceFor, type FilingNeeds } from './accounts.ts';
import { EuRefusal } from './eu-service.ts';
import { amendFiling, fileLot, needFiling, withdrawFiling } from './file.ts';
import { followFilings } from './follow.ts';

/** The EU's own words reach the user, since they say which rule was broken. */
const telling = <Result>(work: Promise<Result>): Promise<Result> =>
  work.catch((error: unknown) =>
    error instanceof EuRefusal ? refuse('eu_refused', { problem: error.message }) : Promise.reject(error),
  );

export const filingRoutes: Routes<FilingNeeds> = (app, services) => {
  const { db } = services;
  // All organizations share the few calls that the EU allows this server.
  const rateLimit = { max: 60, timeWindow: '1 minute' };
  const config = { access: MANAGER_ROLES, module: 'eudr', rateLimit } as const;
  const ofAccount = {
    config: { ...config, access: ['admin'] },
    params: z.object({ system: z.enum(EU_SYSTEMS) }),
  } as const;
  const shown = async (orgId: string, id: string): Promise<object> =>
    present(filings, await needFiling(db, orgId, id));

  app.get(
    '/api/eudr/accounts',
    {
      config: { access: MANAGER_ROLES, module: 'eudr' },
      schema: { summary: "The organization's accounts with the EU's system, without their keys" },
    },
    async ({ caller }) => ({ items: await listAccounts(db, caller.orgId) }),
  );

  app.put(
    '/api/eudr/accounts/:system',
    {
      config: ofAccount.config,
      attachValidation: true,
      schema: { summary: 'Tries an account, and keeps it', params: ofAccount.params, body: euAccountInput },
    },
    async ({ caller, params, body }) => {
      await telling(
        saveAccount(
          services,
          caller.orgId,
          needChecked(ofAccount.params, params).system,
          needChecked(euAccountInput, body),
        ),
      );
      return {};
    },
  );

  app.delete(
    '/api/eudr/accounts/:system',
    { config: ofAccount.config, schema: { summary: 'Forgets an account', params: ofAccount.params } },
    async ({ caller, params }) => {
      await db
        .deleteFrom('eu_accounts')
        .where('org_id', '=', caller.orgId)
        .where('system', '=', params.system)
        .execute();
      return {};
    },
  );

  app.post(
    '/api/lots/:id/eudr/filings',
    {
      config,
      attachValidation: true,
      schema: {
        summary: "Files a lot's statement, by default in the training system",
        params: idParams,
        body: filingInput,
      },
    },
    async ({ caller, params, body }) => {
      const filed = await telling(
        fileLot(services, caller, recordId(params), needChecked(filingInput, body)),
      );
      return { items: filed.map((filing) => present(filings, filing)) };
    },
  );

  app.post(
    '/api/filings/:id/check',
    { config, schema: { summary: "Asks the EU's system after a statement now", params: idParams } },
    async ({ caller: { orgId }, params }) => {
      await telling(followFilings(services, [await needFiling(db, orgId, recordId(params))]));
      return shown(orgId, recordId(params));
    },
  );

  const amendment = filingInput.omit({ system: true });
  app.post(
    '/api/filings/:id/amendment',
    {
      config,
      attachValidation: true,
      schema: { summary: 'Amends a statement within 72 hours', params: idParams, body: amendment },
    },
    async ({ caller: { orgId }, params, body }) => {
      await telling(amendFiling(services, orgId, recordId(params), needChecked(amendment, body)));
      return shown(orgId, recordId(params));
    },
  );

  app.post(
    '/api/filings/:id/withdrawal',
    {
      config,
      schema: {
        summary: 'Withdraws a statement within 72 hours',
        params: idParams,
        body: filingInput.pick({ confirmed: true }),
      },
    },
    async ({ caller: { orgId }, params, body }) => {
      await telling(withdrawFiling(services, orgId, recordId(params), body.confirmed));
      return shown(orgId, recordId(params));
    },
  );

  const numbers = inputsOf(statements).pick({ reference_number: true, verification_number: true });
  app.post(
    '/api/eudr/verification',
    {
      config,
      schema: {
        summary:
          "Asks whether a supplier's statement exists and may be used. It asks the real system if there is an account with it.",
        body: numbers,
        response: { 200: z.object({ system: z.enum(EU_SYSTEMS), result: z.enum(CHECK_RESULTS) }) },
      },
    },
    async ({ caller: { orgId }, body }) => {
      const isReal = (await listAccounts(db, orgId)).some((account) => account.system === 'production');
      const system: EuSystem = isReal ? 'production' : 'training';
      const eu = await serviceFor(services, orgId, system);
      const result = await telling(eu.verify(body.reference_number, body.verification_number));
      await runAsServer(services, orgId, noteStatementCheck, { ...body, system, result });
      return { system, result };
    },
  );
};
