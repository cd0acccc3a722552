import { randomUUID } from 'node:crypto';
import { beginFiling, isChangeable, isInForce, noteFiling } from '@trace/domain/due-diligence/filings';
import type { DeclaredGoods, Filing } from '@trace/domain/due-diligence/records';
import type { filingInput } from '@trace/domain/due-diligence/reports';
import { refuse } from '@trace/domain/engine/refusals';
import { idFromName } from '@trace/domain/values/ids';
import { sum } from '@trace/domain/values/quantity';
import type { z } from 'zod';
import { readOrg, type Database } from '../database/database.ts';
import { readDiligence } from '../eudr/diligence.ts';
import type { Caller } from '../http/caller.ts';
import { runAsServer } from '../sync/push.ts';
import { serviceFor, type FilingNeeds } from './accounts.ts';
import { EuRefusal, type EuService } from './eu-service.ts';
import { dealMass, partsOf, statementOf, type StatementLine } from './statement.ts';

const readFilings = (db: Database, orgId: string, by: 'id' | 'lot_id', id: string): Promise<Filing[]> =>
  readOrg(db, orgId, (tx) =>
    tx.selectFrom('filings').selectAll().where(by, '=', id).orderBy('sent_at').execute(),
  );

export const needFiling = async (db: Database, orgId: string, id: string): Promise<Filing> =>
  (await readFilings(db, orgId, 'id', id))[0] ?? refuse('no_such_record');

/** A statement says that due diligence found a negligible risk, so it needs a conclusion that holds at this moment. */
async function needConclusion(
  services: FilingNeeds,
  orgId: string,
  lotId: string,
  goods: DeclaredGoods,
): Promise<{ assessment_id: string; code: string; parts: StatementLine[][] }> {
  const { org, report, provenance, signed } = await readDiligence(services, orgId, lotId);
  if (org.eudr_role !== 'operator') refuse('only_operators_file');
  if (!signed || report.state !== 'negligible') refuse('conclusion_needed');
  const { hs_code, code } = provenance.lot;
  if (hs_code && !hs_code.startsWith(goods.hs_heading) && !goods.hs_heading.startsWith(hs_code))
    refuse('hs_heading_differs', { field: 'goods.hs_heading', code: hs_code });
  if (goods.net_mass_kg > provenance.lot.first_kg)
    refuse('field_too_large', { field: 'goods.net_mass_kg', maximum: provenance.lot.first_kg });
  return { assessment_id: signed.id, code, parts: partsOf(provenance) };
}

/**
 * Our own reference for a statement, of at most 35 characters. It is the same for each try, so a statement
 * that did arrive is found again, even by a server that was restored and has forgotten it.
 */
function referenceFor(code: string, lotId: string, part: number, earlier: readonly Filing[]): string {
  const ended = earlier.filter(({ state }) => state === 'rejected' || state === 'withdrawn').length;
  return `${code.replace(/[^\w-]/g, '').slice(-22)}-${idFromName(`${lotId} ${part} ${ended}`).slice(-12).toUpperCase()}`;
}

async function send(
  services: FilingNeeds,
  eu: EuService,
  { org_id, id, internal_reference }: Pick<Filing, 'org_id' | 'id' | 'internal_reference'>,
  statement: object,
): Promise<void> {
  const note = (news: Omit<z.input<typeof noteFiling.schema>, 'id'>): Promise<void> =>
    runAsServer(services, org_id, noteFiling, { id, ...news });
  let isSent = false;
  try {
    const known = (await eu.withReference(internal_reference)).find(isInForce);
    if (known) return await note(known);
    isSent = true;
    await note({ state: 'submitted', uuid: await eu.submit(statement) });
  } catch (error) {
    // Without an answer, nobody knows whether the statement arrived. The filing stays as `sending`, which
    // prevents a second one, until a lookup settles it.
    if (isSent && !(error instanceof EuRefusal)) return;
    await note({ state: 'failed', message: error instanceof EuRefusal ? error.message : null });
    throw error;
  }
}

/** Files each part of the lot that has no standing statement yet. */
export async function fileLot(
  services: FilingNeeds,
  { orgId, actor }: Caller,
  lot_id: string,
  { goods, system, confirmed }: z.output<typeof filingInput>,
): Promise<Filing[]> {
  const { assessment_id, code, parts } = await needConclusion(services, orgId, lot_id, goods);
  if (system === 'production' && !confirmed) refuse('filing_unconfirmed', { field: 'confirmed' });
  const eu = await serviceFor(services, orgId, system);
  const earlier = (await readFilings(services.db, orgId, 'lot_id', lot_id)).filter(
    (filing) => filing.system === system,
  );
  const masses = dealMass(
    goods.net_mass_kg,
    parts.map((lines) => sum(lines, ({ share }) => share)),
  );
  const due = parts
    .map((lines, index) => ({
      lines,
      part: index + 1,
      goods: { ...goods, net_mass_kg: masses[index] as number },
    }))
    .filter(({ part }) => !earlier.some((filing) => filing.part === part && isInForce(filing)));
  if (due.length === 0) refuse('already_filed');
  for (const { lines, ...declared } of due) {
    const internal_reference = referenceFor(
      code,
      lot_id,
      declared.part,
      earlier.filter(({ part }) => part === declared.part),
    );
    const id = randomUUID();
    await runAsServer(services, orgId, beginFiling, {
      ...declared,
      id,
      lot_id,
      assessment_id,
      system,
      parts: parts.length,
      internal_reference,
      actor_id: actor.user_id,
    });
    await send(
      services,
      eu,
      { org_id: orgId, id, internal_reference },
      statementOf(internal_reference, declared.goods, lines),
    );
  }
  return readFilings(services.db, orgId, 'lot_id', lot_id);
}

async function needChangeable(
  services: FilingNeeds,
  orgId: string,
  id: string,
  confirmed?: boolean,
): Promise<Filing & { uuid: string }> {
  const filing = await needFiling(services.db, orgId, id);
  if (!filing.uuid || !isChangeable(filing, new Date().toISOString())) refuse('filing_is_final');
  if (filing.system === 'production' && !confirmed) refuse('filing_unconfirmed', { field: 'confirmed' });
  return { ...filing, uuid: filing.uuid };
}

/** Sends the statement again under its numbers, with the plots as they are now. */
export async function amendFiling(
  services: FilingNeeds,
  orgId: string,
  id: string,
  { goods, confirmed }: Omit<z.output<typeof filingInput>, 'system'>,
): Promise<void> {
  const filing = await needChangeable(services, orgId, id, confirmed);
  if (goods.activity !== filing.goods.activity) refuse('activity_is_fixed', { field: 'goods.activity' });
  const { assessment_id, parts } = await needConclusion(services, orgId, filing.lot_id, goods);
  const lines =
    (parts.length === filing.parts ? parts[filing.part - 1] : undefined) ?? refuse('filing_parts_changed');
  const eu = await serviceFor(services, orgId, filing.system);
  const state = await eu.amend(filing.uuid, statementOf(filing.internal_reference, goods, lines));
  await runAsServer(services, orgId, noteFiling, { id, state, goods, assessment_id });
}

export async function withdrawFiling(
  services: FilingNeeds,
  orgId: string,
  id: string,
  confirmed?: boolean,
): Promise<void> {
  const { system, uuid } = await needChangeable(services, orgId, id, confirmed);
  const state = await (await serviceFor(services, orgId, system)).withdraw(uuid);
  await runAsServer(services, orgId, noteFiling, { id, state });
}
