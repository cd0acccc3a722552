import { randomInt } from 'node:crypto';
import { check, input } from '@trace/domain/engine/input';
import { raiseGrievance } from '@trace/domain/fair-work/cases';
import type { Case } from '@trace/domain/fair-work/records';
import { languageAmong } from '@trace/domain/locales/languages';
import { idFromName } from '@trace/domain/values/ids';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import { readOrg, type Database } from '../database/database.ts';
import { languageOf } from '../http/language.ts';
import type { App, Routes } from '../http/routes.ts';
import { isWithinServerLimit } from '../http/server-rate-limit.ts';
import { readerOf, type Reader } from '../public-page/frame.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';
import {
  answerPage,
  grievancePage,
  noAnswerPage,
  noDeskPage,
  raisedPage,
  type Desk,
} from './grievance-pages.ts';

/** No two of these look alike in handwriting. Twelve of them cannot be guessed within the limits below. */
const ALPHABET = '234679ACDEFHJKMNPRTWXY';
const CODE = new RegExp(`^[${ALPHABET}]{12}$`);

const HOUR_MS = 3_600_000;
/** A village may share one network address. */
const LIMITS = {
  fromAddress: { max: 10, windowMs: HOUR_MS },
  forOrganization: { max: 500, windowMs: 24 * HOUR_MS },
  lookups: { max: 60, windowMs: HOUR_MS },
};
const MAX_FORM_BYTES = 64 * 1024;

const newCode = (): string => Array.from({ length: 12 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
const readCode = (typed = ''): string => typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
const inGroups = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

/** The code itself is stored nowhere. */
const caseIdOf = (orgId: string, code: string): string => idFromName(`grievance ${orgId} ${code}`);

/** Undefined unless someone would read what is sent. */
async function findDesk(db: Database, given: string): Promise<Desk | undefined> {
  const orgId = input.id.safeParse(given).data;
  if (!orgId) return undefined;
  const { rows } =
    await sql<Desk>`select id as "orgId", name from organizations where id = ${orgId} and exists (
    select from users where org_id = ${orgId} and deleted_at is null and roles ? 'case_worker')`.execute(db);
  return rows[0];
}

const findCase = (db: Database, { orgId }: Desk, code: string): Promise<Case | undefined> =>
  readOrg(db, orgId, (tx) =>
    tx.selectFrom('cases').selectAll().where('id', '=', caseIdOf(orgId, code)).executeTakeFirst(),
  );

type Answer = [status: number, page: string];
const formSchema = z
  .object({ code: z.string(), site: z.string(), text: z.string(), contact: z.string() })
  .partial();
type Sent = z.output<typeof formSchema>;

async function raise(
  services: Committer,
  reader: Reader,
  desk: Desk,
  sent: Sent,
  address: string,
): Promise<Answer> {
  const [{ db }, { t }] = [services, reader];
  const typed = {
    text: sent.text?.replaceAll('\r\n', '\n').trim(),
    contact: sent.contact?.trim() || undefined,
  };
  let code = CODE.test(readCode(sent.code)) ? readCode(sent.code) : newCode();
  const again = (status: number, problem: string): Answer => [
    status,
    grievancePage(reader, desk, { ...typed, code, site: sent.site }, problem),
  ];

  const facility_id = input.id.safeParse(sent.site).data;
  if (check(raiseGrievance.schema, { ...typed, id: desk.orgId }).problems)
    return again(422, t('Write what happened, in at most 4,000 characters.'));
  const isAllowed =
    (await isWithinServerLimit(db, `grievance from ${address}`, LIMITS.fromAddress)) &&
    (await isWithinServerLimit(db, `grievance for ${desk.orgId}`, LIMITS.forOrganization));
  if (!isAllowed)
    return again(
      429,
      t('Too many messages have come just now. Yours is not sent yet: try again in an hour.'),
    );

  const earlier = await findCase(db, desk, code);
  if (earlier?.text !== typed.text || (typed.contact && typed.contact !== earlier?.contact)) {
    // The code is taken already if someone went back to the form and changed the text or the contact. That is
    // a new grievance, with a new code.
    if (earlier) code = newCode();
    const id = caseIdOf(desk.orgId, code);
    await runAsServer(
      services,
      desk.orgId,
      raiseGrievance,
      { ...typed, text: typed.text ?? '', id, facility_id },
      idFromName(id),
    );
  }
  return [200, raisedPage(reader, desk, inGroups(code))];
}

async function lookUp(
  { db }: Committer,
  reader: Reader,
  desk: Desk,
  sent: Sent,
  address: string,
): Promise<Answer> {
  const { t } = reader;
  if (!(await isWithinServerLimit(db, `grievance lookup ${address}`, LIMITS.lookups)))
    return [429, noAnswerPage(reader, desk, t('Too many codes were tried. Try again in an hour.'))];
  const found = await findCase(db, desk, readCode(sent.code));
  return found
    ? [200, answerPage(reader, desk, found)]
    : [404, noAnswerPage(reader, desk, t('No message has this code. Check each letter.'))];
}

/** Plain pages and forms, which work on any phone's browser and leave nothing on it. */
export const grievanceRoutes: Routes<Committer> = (api, services) => {
  const schema = {
    params: z.object({ org: z.string() }),
    querystring: z.object({ lang: z.string().optional(), site: z.string().optional() }),
  };
  type Asked = FastifyRequest<{ Params: { org: string }; Querystring: { lang?: string } }>;

  async function respond(
    request: Asked,
    reply: FastifyReply,
    answer: (reader: Reader, desk: Desk) => Answer | Promise<Answer>,
  ): Promise<FastifyReply> {
    const reader = readerOf(languageAmong(String(request.query.lang), languageOf(request)));
    const desk = await findDesk(services.db, request.params.org);
    const [status, markup] = desk ? await answer(reader, desk) : [404, noDeskPage(reader)];
    return reply
      .status(status)
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(markup);
  }

  // In a scope of their own, so that no other route takes what another site's form can send.
  void api.register(async (scope) => {
    const app = scope as unknown as App;
    app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(String(body)))),
    );
    const config = { access: 'public' } as const;

    app.get(
      '/g/:org',
      { config, schema: { ...schema, summary: 'The page for grievances, as HTML' } },
      (request, reply) =>
        respond(request, reply, (reader, desk) => [
          200,
          grievancePage(reader, desk, { code: newCode(), site: input.id.safeParse(request.query.site).data }),
        ]),
    );
    for (const [path, summary, act] of [
      ['/g/:org', 'Raise a grievance without an account', raise],
      ['/g/:org/answer', 'Read the answer to a grievance by its code', lookUp],
    ] as const)
      app.post(
        path,
        { config, bodyLimit: MAX_FORM_BYTES, schema: { ...schema, summary, body: formSchema } },
        (request, reply) =>
          respond(request, reply, (reader, desk) => act(services, reader, desk, request.body, request.ip)),
      );
  });
};
