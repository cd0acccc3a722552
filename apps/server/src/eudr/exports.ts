import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { refuse } from '@trace/domain/engine/refusals';
import { hasAnyRole, MANAGER_ROLES } from '@trace/domain/engine/roles';
import type { KeptExport, StatementFields } from '@trace/domain/eudr/reports';
import type { Language } from '@trace/domain/locales/languages';
import { splitIntoStatements, writeGeolocation, type Line } from '@trace/formats/eudr/geolocation';
import { zip, type AsyncZippable } from 'fflate';
import { readOrg, type Database } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import type { ForestNeeds } from './datasets.ts';
import { diligenceOf } from './diligence.ts';
import { readPapers } from './papers.ts';
import { readProvenance, type Provenance } from './provenance.ts';
import { holderOf, judge, locate, needComplete, needReady } from './readiness.ts';
import { storeFile } from './stored-files.ts';

export const GEOJSON = 'application/geo+json';
const EXPORT_COLUMNS = ['id', 'kind', 'file_name', 'media_type', 'plots', 'at'] as const;

export const fileStem = ({ lot }: Provenance): string => lot.code.replace(/[^\w-]+/g, '_');

/** The lines of each statement that the lot needs. It is refused if any part of the lot has no plot to show. */
export function geolocationOf(provenance: Provenance, reader = holderOf(provenance)): Line[][] {
  needComplete(judge(provenance));
  return splitIntoStatements(provenance.plots.map((plot) => locate(plot, reader)));
}

/** An assessment is the managers' own work, so only their dossier has it. */
export async function dossierOf(
  services: ForestNeeds,
  { actor }: Caller,
  provenance: Provenance,
  language: Language,
  fields?: StatementFields,
): Promise<Buffer> {
  const { writeDossier } = await import('./dossier.ts');
  const diligence = hasAnyRole(actor.roles, MANAGER_ROLES)
    ? await diligenceOf(services.db, provenance)
    : undefined;
  return writeDossier(provenance, await readPapers(services.db, provenance), language, fields, diligence);
}

/**
 * Exports a lot's geolocation and keeps the export byte for byte. With `fields`, the export has all that a
 * statement needs, and the lot must be ready.
 */
export async function exportLot(
  services: ForestNeeds,
  caller: Caller,
  lotId: string,
  language: Language,
  fields?: StatementFields,
): Promise<KeptExport> {
  const { db } = services;
  const { orgId, actor } = caller;
  const provenance = await readProvenance(services, orgId, lotId, {
    geometry: true,
    screening: Boolean(fields),
  });
  if (fields) needReady(judge(provenance));
  const [statements, stem] = [geolocationOf(provenance), fileStem(provenance)];
  const isSplit = statements.flat().length > 1;
  const files: Record<string, Buffer> = {};
  for (const [statement, lines] of statements.entries()) {
    for (const [line, features] of lines.entries()) {
      const name = isSplit ? `${stem}-statement-${statement + 1}-line-${line + 1}` : stem;
      files[`${name}.geojson`] = Buffer.from(writeGeolocation(features));
    }
  }
  if (fields) {
    const { holder, statements: filed } = await readPapers(db, provenance);
    const statement = {
      operator: holder,
      lot_code: provenance.lot.code,
      ...fields,
      countries: [...new Set(provenance.plots.map(({ country }) => country))],
      geolocation_files: Object.keys(files),
      referenced_statements: filed.filter(({ upstream }) => upstream),
    };
    files['statement.json'] = Buffer.from(JSON.stringify(statement, null, 2));
    files[`${stem}-dossier.pdf`] = await dossierOf(services, caller, provenance, language, fields);
  }

  const [id, single] = [randomUUID(), !fields && !isSplit && files[`${stem}.geojson`]];
  await storeFile(db, id, [single || (await promisify<AsyncZippable, Uint8Array>(zip)(files))]);
  return db
    .insertInto('eudr_exports')
    .values({
      id,
      org_id: orgId,
      lot_id: lotId,
      user_id: actor.user_id,
      kind: fields ? 'statement' : 'geolocation',
      file_name: single ? `${stem}.geojson` : `${stem}-eudr.zip`,
      media_type: single ? GEOJSON : 'application/zip',
      plots: provenance.plots.length,
    })
    .returning(EXPORT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export const readExports = (
  db: Database,
  orgId: string,
  by: 'id' | 'lot_id',
  id: string,
): Promise<KeptExport[]> =>
  readOrg(db, orgId, (tx) =>
    tx
      .selectFrom('eudr_exports')
      .select(EXPORT_COLUMNS)
      .where('org_id', '=', orgId)
      .where(by, '=', id)
      .orderBy('at', 'desc')
      .execute(),
  );

/** A dispatched lot's plots and papers for its buyer: one GeoJSON file, which an intake elsewhere can take. */
export async function packageOf(db: Database, provenance: Provenance, seesNames: boolean): Promise<string> {
  const { orgId, lot } = provenance;
  if (lot.state !== 'dispatched') refuse('not_dispatched', { code: lot.code });
  const sale = await readOrg(db, orgId, (tx) =>
    tx
      .selectFrom('lot_events')
      .select(['to_org_id', 'note'])
      .where('org_id', '=', orgId)
      .where('lot_id', '=', lot.id)
      .where('kind', '=', 'dispatch')
      .orderBy('position', 'desc')
      .executeTakeFirst(),
  );
  const buyer = { id: sale?.to_org_id ?? `${orgId} ${sale?.note ?? lot.id}`, seesNames };
  const features = geolocationOf(provenance, buyer).flat(2);
  const { holder, claims, certificates, statements } = await readPapers(db, provenance);
  return writeGeolocation(features, {
    package: {
      supplier: holder,
      lot_code: lot.code,
      commodity: lot.commodity,
      kg: lot.kg,
      claims,
      certificates: certificates.filter(
        ({ own, standard_id }) => (own || seesNames) && lot.claims[standard_id] === 1,
      ),
      statements,
    },
  });
}
