import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import {
  FILING_STATES,
  type CheckResult,
  type Filing,
  type FilingState,
} from '@trace/domain/due-diligence/records';
import { refuse } from '@trace/domain/engine/refusals';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { isWithinServerLimit } from '../http/server-rate-limit.ts';

const WSDL = fileURLToPath(new URL('./eu-service.wsdl', import.meta.url));

/**
 * The app gives a request 40 seconds. Filing makes two calls to the EU's system, and both must fit into that.
 */
const TIMEOUT_MS = { submitDds: 25_000, amendDds: 25_000, other: 10_000 };

/** The system takes 5 calls a second from one address, which all of a server's processes may share. */
const PACE = { max: 1, windowMs: 220 };

export const MOST_UUIDS = 100;

export interface EuAccount {
  /** The system's address, ending in `/tracesnt/`. */
  url: string;
  username: string;
  key: string;
  client_id: string;
}

/** The system read the request and said no, so it has done nothing. After any other error, it may have. */
export class EuRefusal extends Error {}

const REFUSALS =
  /BusinessRulesValidationException|PermissionDeniedException|SAXParseException|Unauthenticated|Authentication failed|NotFoundException/i;

interface Fault {
  faultcode?: unknown;
  faultstring?: unknown;
  detail?: unknown;
}

/** Every text in a part of a fault, however deep. */
const textsIn = (part: unknown): string[] =>
  part instanceof Object
    ? Object.entries(part).flatMap(([name, value]) => (name === 'attributes' ? [] : textsIn(value)))
    : [typeof part === 'string' ? part : ''];

type Operation =
  'submitDds' | 'amendDds' | 'withdrawDds' | 'getDds' | 'getDdsByInternalReference' | 'verifyDeclaration';

async function call(
  db: Database,
  account: EuAccount,
  operation: Operation,
  request: object,
): Promise<unknown> {
  const { createClientAsync, WSSecurity } = await import('soap');
  const service =
    operation === 'verifyDeclaration'
      ? 'EUDRVerifyDeclarationServiceV3'
      : 'EUDRDueDiligenceStatementServiceV3';
  const client = await createClientAsync(WSDL, {
    endpoint: `${account.url.replace(/\/$/, '')}/ws/${service}`,
  });
  client.addSoapHeader(
    { WebServiceClientId: account.client_id },
    '',
    'base',
    'http://ec.europa.eu/sanco/tracesnt/base/v4',
  );
  client.setSecurity(
    new WSSecurity(account.username, account.key, { passwordType: 'PasswordDigest', hasNonce: true }),
  );
  while (!(await isWithinServerLimit(db, 'calls to the EU', PACE))) await sleep(PACE.windowMs / 2);
  const timeout =
    operation === 'submitDds' || operation === 'amendDds' ? TIMEOUT_MS[operation] : TIMEOUT_MS.other;
  try {
    return ((await client[`${operation}Async`](request, { timeout, maxRedirects: 0 })) as unknown[])[0];
  } catch (error) {
    const fault = (error as { root?: { Envelope?: { Body?: { Fault?: Fault } } } }).root?.Envelope?.Body
      ?.Fault;
    // The library's error holds the whole request, with the credentials, so it is not passed on.
    if (!fault || !REFUSALS.test(JSON.stringify(fault))) return refuse('eu_unreachable');
    const words = [...textsIn(fault.faultstring), ...textsIn(fault.detail)]
      .filter(Boolean)
      .join(': ')
      .slice(0, 1000);
    throw new EuRefusal(words, { cause: JSON.stringify(fault) });
  }
}

const statusSchema = z.string().toLowerCase().pipe(z.enum(FILING_STATES));

const overviewsSchema = z
  .object({
    ddsOverviewList: z
      .array(
        z.object({
          uuid: z.string(),
          status: statusSchema,
          referenceNumber: z.string().nullish(),
          verificationNumber: z.string().nullish(),
          rejectionReason: z.string().nullish(),
          communicationToOperator: z.object({ content: z.string() }).nullish(),
        }),
      )
      .default([]),
  })
  .nullish();

/** What the system holds of a statement, in a filing's terms. */
export type Overview = Pick<Filing, 'state' | 'message'> & {
  uuid: string;
  reference_number?: string;
  verification_number?: string;
};

const VERDICTS = {
  EXISTING_USABLE: 'usable',
  EXISTING_NON_USABLE: 'not_usable',
  NON_EXISTENT: 'unknown',
} as const;

/** The Commission's information system, as one organization's web service user calls it. */
export class EuService {
  readonly #db: Database;
  readonly #account: EuAccount;

  constructor(db: Database, account: EuAccount) {
    this.#db = db;
    this.#account = account;
  }

  async #ask<Schema extends z.ZodType>(
    operation: Operation,
    request: object,
    answer: Schema,
  ): Promise<z.output<Schema>> {
    const { success, data } = answer.safeParse(await call(this.#db, this.#account, operation, request));
    return success ? data : refuse('eu_unreachable');
  }

  async #look(operation: Operation, request: object): Promise<Overview[]> {
    const found = await this.#ask(operation, request, overviewsSchema).catch((error: unknown) =>
      error instanceof EuRefusal && String(error.cause).includes('NotFoundException')
        ? undefined
        : Promise.reject(error),
    );
    return (found?.ddsOverviewList ?? []).map((each) => ({
      uuid: each.uuid,
      state: each.status,
      reference_number: each.referenceNumber || undefined,
      verification_number: each.verificationNumber || undefined,
      message: each.rejectionReason || each.communicationToOperator?.content || null,
    }));
  }

  async submit(statement: object): Promise<string> {
    return (
      await this.#ask('submitDds', { operatorRole: 'OPERATOR', statement }, z.object({ uuid: z.string() }))
    ).uuid;
  }

  async amend(uuid: string, statement: object): Promise<FilingState> {
    return (await this.#ask('amendDds', { uuid, statement }, z.object({ status: statusSchema }))).status;
  }

  async withdraw(uuid: string): Promise<FilingState> {
    return (await this.#ask('withdrawDds', { uuid }, z.object({ status: statusSchema }))).status;
  }

  /** A statement may be missing here for a while after it was submitted. */
  withUuids(uuidList: readonly string[]): Promise<Overview[]> {
    return this.#look('getDds', { uuidList });
  }

  withReference(internalReference: string): Promise<Overview[]> {
    return this.#look('getDdsByInternalReference', { internalReference });
  }

  async verify(referenceNumber: string, verificationNumber: string): Promise<CheckResult> {
    const verdict = z.object({ result: z.enum(Object.keys(VERDICTS) as (keyof typeof VERDICTS)[]) });
    return VERDICTS[
      (await this.#ask('verifyDeclaration', { referenceNumber, verificationNumber }, verdict)).result
    ];
  }
}
