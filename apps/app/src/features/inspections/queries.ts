import type { Tables } from '@trace/device/storage/tables';
import type { Inspection } from '@trace/domain/inspections/records';
import { sql } from 'kysely';
import { useLocal, type Local } from '~/data/queries';
import { isAbout } from '~/features/standards/queries';
import { subjectName } from './inspection-rows';
import { draftName } from './visit';

export const useActionsOf = (inspectionId: string): Local<Tables['corrective_actions'][]> =>
  useLocal(['actions of', inspectionId], (db) =>
    db
      .selectFrom('corrective_actions')
      .selectAll()
      .where('inspection_id', '=', inspectionId)
      .orderBy('due')
      .execute(),
  );

export const useNewerVisit = (
  id: string,
  inspection: Inspection,
  family_id: string,
  date: string,
  at: string,
): Local<{ id: string; date: string }> =>
  useLocal(['newer visit', id], (db) =>
    db
      .selectFrom('inspections')
      .select(['id', 'date'])
      .where(isAbout(inspection, 'inspections'))
      .where('family_id', '=', family_id)
      .where('state', '<>', 'rejected')
      .where(sql<boolean>`(date, at) > (${date}, ${at})`)
      .orderBy('date', 'desc')
      .executeTakeFirst(),
  );

export const useInspection = (
  id: string,
): Local<
  Tables['inspections'] & {
    code: string | null;
    edition: string;
    name: string;
    producer: string;
    inspector: string | null;
  }
> =>
  useLocal(['inspection', id], (db) =>
    db
      .selectFrom('inspections')
      .leftJoin('producers', 'producers.id', 'producer_id')
      .leftJoin('facilities', 'facilities.id', 'facility_id')
      .innerJoin('standards', 'standards.id', 'standard_id')
      .leftJoin('users', 'users.id', 'inspector_id')
      .selectAll('inspections')
      .select([subjectName.as('producer'), 'code', 'standards.name', 'edition', 'users.name as inspector'])
      .where('inspections.id', '=', id)
      .executeTakeFirst(),
  );

export const usePlotBounds = (
  producerId: string | null | undefined,
): Local<Pick<Tables['plots'], 'west' | 'south' | 'east' | 'north'>[]> =>
  useLocal(['plot bounds', producerId], (db) =>
    db
      .selectFrom('plots')
      .select(['west', 'south', 'east', 'north'])
      .where('producer_id', '=', producerId ?? '')
      .where('deleted_at', 'is', null)
      .execute(),
  );

export const useUnfinishedInspections = (): Local<
  { id: string; standard: string; producer: { id: string; name: string } | undefined }[]
> =>
  useLocal(['unfinished inspections'], async (db) => {
    const rows = await db
      .selectFrom('drafts')
      .select('name')
      .where('name', 'like', draftName('%', '%'))
      .execute();
    const visits = rows.map(({ name }) => name.split(' ').slice(1) as [string, string]);
    const producers = await db
      .selectFrom('producers')
      .select(['id', 'name'])
      .where(
        'id',
        'in',
        visits.map(([id]) => id),
      )
      .execute();
    return visits.map(([id, standard]) => ({
      id,
      standard,
      producer: producers.find((each) => each.id === id),
    }));
  });
