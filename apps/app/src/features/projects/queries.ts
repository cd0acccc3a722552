import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { hasAnyRole } from '@trace/domain/engine/roles';
import type { Gender } from '@trace/domain/farms/producers/records';
import type { Reading } from '@trace/domain/projects/indicators';
import {
  PROJECT_ROLES,
  type Activity,
  type Indicator,
  type Project,
  type Resource,
  type Supply,
} from '@trace/domain/projects/records';
import { sql, type SelectQueryBuilder } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { useOwnFigures } from '~/features/base/dashboards/last-figures';
import { GENDER_LABELS } from '~/features/farms/producers/labels';
import { t } from '~/i18n/t';
import { namedOptions, type Option } from '~/ui/choice';

export const useProject = (id: string): Local<Project> =>
  useLocal(['project', id], (db) =>
    db.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst(),
  );

/** Those who can be given an activity. */
export function useAssignees(): Option[] {
  const staff = useLocal(['project staff'], (db) =>
    db
      .selectFrom('users')
      .select(['id', 'name', 'roles'])
      .where('deleted_at', 'is', null)
      .orderBy('name')
      .execute(),
  );
  return namedOptions((staff ?? []).filter(({ roles }) => hasAnyRole(roles, PROJECT_ROLES)));
}

export interface ActivityRow extends Activity {
  project: string;
  assignee: string | null;
}

/** The live activities of live projects. */
export const selectActivities = (
  db: LocalDb,
): SelectQueryBuilder<Tables, 'activities' | 'projects' | 'users', ActivityRow> =>
  db
    .selectFrom('activities')
    .innerJoin('projects', 'projects.id', 'activities.project_id')
    .leftJoin('users', 'users.id', 'activities.assignee_id')
    .selectAll('activities')
    .select(['projects.name as project', 'users.name as assignee'])
    .where('activities.deleted_at', 'is', null)
    .where('projects.deleted_at', 'is', null) as never;

export const readPlan = (db: LocalDb, projectId: string): Promise<Resource[]> =>
  db
    .selectFrom('resources')
    .selectAll()
    .where('project_id', '=', projectId)
    .where('deleted_at', 'is', null)
    .execute();

/** The plans of all projects that are not closed. */
export const useOpenPlans = (): (Resource & { project: string })[] | undefined =>
  useLocal(['all plans'], (db) =>
    db
      .selectFrom('resources')
      .innerJoin('projects', 'projects.id', 'project_id')
      .selectAll('resources')
      .select('projects.name as project')
      .where('resources.deleted_at', 'is', null)
      .where('projects.deleted_at', 'is', null)
      .where('projects.state', '<>', 'closed')
      .execute(),
  ) ?? undefined;

export interface Reached {
  label: string;
  producers: number;
  received: number;
}

export type Reach = Record<'gender' | 'region', Reached[]>;

/** The producers who came to any of these activities, each counted once. */
export async function readReach(db: LocalDb, activityIds: readonly string[]): Promise<Reach> {
  async function by(column: keyof Reach): Promise<Reached[]> {
    const { rows } = await sql<Omit<Reached, 'label'> & { label: string | null }>`
      select ${sql.ref(column)} as label, count(distinct producer_id) as producers, total(received) as received
      from attendances join producers on producers.id = producer_id
      where attendances.deleted_at is null and activity_id in (select value from json_each(${activityIds}))
      group by 1 order by 2 desc, 1`.execute(db);
    const say = (label: string): string => (column === 'gender' ? t(GENDER_LABELS[label as Gender]) : label);
    return rows.map(({ label, producers, received }) => ({
      label: label ? say(label) : t('Not recorded'),
      producers,
      received,
    }));
  }
  return { gender: await by('gender'), region: await by('region') };
}

export const useSupplies = (): Supply[] | undefined =>
  useLocal(['supplies'], (db) =>
    db.selectFrom('supplies').selectAll().where('deleted_at', 'is', null).orderBy('search').execute(),
  ) ?? undefined;

/** A device does not hold the forms of past seasons, so the figures that forms give are the server's, as last read. */
export function useReadings(projectId: string): (Indicator & Reading)[] | undefined {
  const rows = useLocal(['indicators', projectId], (db) =>
    db
      .selectFrom('indicators')
      .selectAll()
      .where('project_id', '=', projectId)
      .where('deleted_at', 'is', null)
      .orderBy('created_at')
      .orderBy('name')
      .execute(),
  );
  const enabled = Boolean(rows?.some(({ family_id }) => family_id));
  const counted = useOwnFigures<{ items: Reading[] }>(`/api/projects/${projectId}/results`, { enabled }).data
    ?.data.items;
  return rows?.map((row) => {
    const { baseline = null, result = null, answered } = counted?.find(({ id }) => id === row.id) ?? {};
    return row.family_id ? Object.assign({}, row, { baseline, result, answered }) : row;
  });
}

export const useProducerActivities = (
  producerId: string,
): LocalListing<
  Pick<Tables['attendances'], 'date' | 'received' | 'activity_id' | 'id'> & {
    title: string;
    unit: string | null;
    name: string;
  }
> =>
  useListing(
    ['producer activities', producerId],
    (db) =>
      db
        .selectFrom('attendances')
        .innerJoin('activities', 'activities.id', 'activity_id')
        .innerJoin('projects', 'projects.id', 'project_id')
        .select(['attendances.id', 'activity_id', 'title', 'projects.name', 'date', 'received', 'unit'])
        .where('producer_id', '=', producerId)
        .where('attendances.deleted_at', 'is', null)
        .where('activities.deleted_at', 'is', null)
        .orderBy('date', 'desc'),
    5,
  );

export const useOpenProjects = (): LocalListing<Tables['projects']> =>
  useListing(
    ['open projects'],
    (db) =>
      db
        .selectFrom('projects')
        .selectAll()
        .where('deleted_at', 'is', null)
        .where('state', '<>', 'closed')
        .orderBy('end'),
    5,
  );

export const useFarmPlan = (
  producerId: string,
  plotId: string | undefined,
): LocalListing<Tables['farm_actions'] & { ref: string | null }> =>
  useListing(
    ['farm plan', producerId, plotId],
    (db) =>
      db
        .selectFrom('farm_actions')
        .leftJoin('plots', 'plots.id', 'plot_id')
        .selectAll('farm_actions')
        .select('ref')
        .where(plotId ? 'plot_id' : 'farm_actions.producer_id', '=', plotId ?? producerId)
        .where('farm_actions.deleted_at', 'is', null)
        .orderBy('state')
        .orderBy('due'),
    5,
  );

export const useExpectedProducers = (
  activity: Activity,
): LocalListing<Pick<Tables['producers'], 'code' | 'name' | 'village' | 'id'>> =>
  useListing(
    ['expected at', activity.id],
    (db) =>
      db
        .selectFrom('participants')
        .innerJoin('producers', 'producers.id', 'producer_id')
        .select(['producers.id', 'name', 'code', 'village'])
        .where('project_id', '=', activity.project_id)
        .where('participants.deleted_at', 'is', null)
        .where('producers.deleted_at', 'is', null)
        .where('producer_id', 'not in', (inner) =>
          inner
            .selectFrom('attendances')
            .select('attendances.producer_id')
            .where('activity_id', '=', activity.id)
            .where('attendances.deleted_at', 'is', null),
        )
        .orderBy('producers.search'),
    5,
  );

export const useAttendees = (
  activityId: string,
): LocalListing<
  Pick<Tables['attendances'], 'date' | 'producer_id' | 'received' | 'id'> & { code: string; name: string }
> =>
  useListing(
    ['attendees', activityId],
    (db) =>
      db
        .selectFrom('attendances')
        .innerJoin('producers', 'producers.id', 'producer_id')
        .select(['attendances.id', 'producer_id', 'name', 'code', 'date', 'received'])
        .where('activity_id', '=', activityId)
        .where('attendances.deleted_at', 'is', null)
        .orderBy('attendances.created_at', 'desc'),
    20,
  );

export const useParticipants = (
  project_id: string,
): LocalListing<Pick<Tables['producers'], 'code' | 'name' | 'village' | 'id'>> =>
  useListing(
    ['participants', project_id],
    (db) =>
      db
        .selectFrom('participants')
        .innerJoin('producers', 'producers.id', 'producer_id')
        .select(['producers.id', 'name', 'code', 'village'])
        .where('project_id', '=', project_id)
        .where('participants.deleted_at', 'is', null)
        .orderBy('producers.search'),
    20,
  );

export const useProjectFunding = (projectId: string): Local<{ currency: string; amount: string }[]> =>
  useLocal(['project funding', projectId], (db) =>
    db
      .selectFrom('premiums')
      .select(['project_amount as amount', 'currency'])
      .where('project_id', '=', projectId)
      .where('reversed_on', 'is', null)
      .execute(),
  );

export const useSupplyEntries = (supplyId: string): Local<Tables['supply_entries'][]> =>
  useLocal(['supply entries', supplyId], (db) =>
    db
      .selectFrom('supply_entries')
      .selectAll()
      .where('supply_id', '=', supplyId)
      .where('deleted_at', 'is', null)
      .orderBy('date', 'desc')
      .execute(),
  );

export const hasAttended = async (db: LocalDb, producerId: string, activityId: string): Promise<boolean> =>
  Boolean(
    await db
      .selectFrom('attendances')
      .select('id')
      .where('producer_id', '=', producerId)
      .where('activity_id', '=', activityId)
      .where('deleted_at', 'is', null)
      .executeTakeFirst(),
  );

export const readProducersOfVillage = (db: LocalDb, village: string): Promise<{ id: string }[]> =>
  db
    .selectFrom('producers')
    .select('id')
    .where('village', '=', village)
    .where('deleted_at', 'is', null)
    .execute();
