import { documentCommands } from '@trace/domain/documents/commands';
import { MAX_DOCUMENT_BYTES, paperInput } from '@trace/domain/documents/records';
import { input, needChecked } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { supplierPlotsInput } from '@trace/domain/exchange/declaration';
import { filePlots } from '@trace/domain/exchange/plots-on-file';
import { correctSubmission, recordSubmission } from '@trace/domain/forms/submissions';
import { answerRequest } from '@trace/domain/suppliers/requests';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { keepFile } from '../documents/files.ts';
import type { Routes } from '../http/routes.ts';
import type { PhotoStore } from '../photos/store.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';
import { needOpenLink, nextDocumentId, readDesk, submissionIdOf, type Link } from './links.ts';

/** Room for the most plots that one file may hold. */
const MAX_PLOTS_BYTES = 30e6;

/** What a supplier sends without an account. Its link stands in the header `x-invitation`, and is checked before any body is read. */
export const deskRoutes: Routes<Committer & { photos: PhotoStore }> = (app, services) => {
  const { db, photos } = services;
  const links = new WeakMap<FastifyRequest, Link & { supplier_id: string }>();

  async function onRequest(request: FastifyRequest): Promise<void> {
    const link = await needOpenLink(db, String(request.headers['x-invitation']));
    links.set(request, { ...link, supplier_id: link.supplier_id ?? refuse('invitation_ended') });
  }

  function take(
    path: string,
    summary: string,
    act: (link: Link & { supplier_id: string }, body: unknown) => Promise<object | void>,
    bodyLimit?: number,
  ): void {
    const config = { access: 'public', rateLimit: { max: 60, timeWindow: '1 minute' } } as const;
    app.post(
      `/auth/invitation/${path}`,
      { config, onRequest, bodyLimit, schema: { summary } },
      async (request) => (await act(links.get(request) ?? refuse('invitation_ended'), request.body)) ?? {},
    );
  }

  take(
    'plots',
    "Replaces a supplier's plots on file",
    ({ org_id, supplier_id }, body) =>
      runAsServer(services, org_id, filePlots, {
        ...needChecked(z.object({ plots: supplierPlotsInput }), body),
        supplier_id,
      }),
    MAX_PLOTS_BYTES,
  );

  take(
    'file',
    "Stores the file of a supplier's document",
    async ({ org_id, id }, body) => ({ file_key: await keepFile(photos, org_id, id, body) }),
    MAX_DOCUMENT_BYTES,
  );

  take('documents', "Adds a supplier's document", async (link, body) => {
    const paper = needChecked(paperInput, body);
    const id = await nextDocumentId(db, link);
    await runAsServer(services, link.org_id, documentCommands.create, {
      ...paper,
      id,
      supplier_id: link.supplier_id,
    });
  });

  take('withdrawals', 'Takes back a document that was sent through the link', async (link, body) => {
    const { id } = needChecked(z.object({ id: input.id }), body);
    if (!(await readDesk(db, link))?.documents.some((sent) => sent.id === id)) refuse('no_such_record');
    await runAsServer(services, link.org_id, documentCommands.archive, { id });
  });

  take('replies', "Answers one of the buyer's requests", async (link, body) => {
    const reply = needChecked(answerRequest.schema, body);
    if (!(await readDesk(db, link))?.requests.some(({ id }) => id === reply.id)) refuse('no_such_record');
    await runAsServer(services, link.org_id, answerRequest, reply);
  });

  take('answers', "Saves the answers to the link's form, in place of any sent before", async (link, body) => {
    const { form } = (await readDesk(db, link)) ?? {};
    const { id: form_id, is_answered } = form ?? refuse('no_such_record');
    const answered = recordSubmission.schema.pick({
      answers: true,
      answers_open: true,
      answers_commercial: true,
      form_language: true,
    });
    const answers = { ...needChecked(answered, body), id: submissionIdOf(link) };
    if (is_answered)
      await runAsServer(services, link.org_id, correctSubmission, { ...answers, reason: link.name });
    else
      await runAsServer(services, link.org_id, recordSubmission, {
        ...answers,
        form_id,
        supplier_name: await supplierNameOf(db, link),
      });
  });
};

const supplierNameOf = async (db: Database, { org_id, supplier_id }: Link): Promise<string> =>
  (
    await db
      .selectFrom('suppliers')
      .select('name')
      .where('org_id', '=', org_id)
      .where('id', '=', supplier_id)
      .executeTakeFirstOrThrow()
  ).name;
