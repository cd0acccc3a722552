import { matches } from '@trace/device/search';
import type { LocalDb } from '@trace/device/storage/tables';
import { isSameField } from '@trace/domain/farms/plots/same-field';
import {
  keysOf,
  likelyTwins,
  plotsAlike,
  type Person,
  type Sign,
} from '@trace/domain/farms/producers/duplicates';
import type { Producer } from '@trace/domain/farms/producers/records';
import { compareKeys } from '@trace/domain/values/order';
import { sql, type RawBuilder } from 'kysely';
import { dotted } from '~/i18n/format';
import { msg, t } from '~/i18n/t';

const SIGN_LABELS: Record<Sign, string> = {
  national_id: msg('Same national id'),
  plot: msg('Same plot'),
  code: msg('Same code'),
  name: msg('Same name and village'),
  phone: msg('Same phone number'),
};

export const saySigns = (signs: readonly Sign[]): string =>
  dotted(...signs.map((sign) => t(SIGN_LABELS[sign])));

const COMPARED = ['id', 'name', 'code', 'village', 'mobile_money', 'national_id', 'created_at'] as const;
export type Compared = Pick<Producer, (typeof COMPARED)[number]>;

const unspaced = (column: string): RawBuilder<string> =>
  sql`replace(replace(replace(${sql.ref(column)}, ' ', ''), '-', ''), '.', '')`;

/** Those already registered who may be the person that is being typed in. */
export async function findTwinsOf(
  db: LocalDb,
  typed: Omit<Person, 'id' | 'code'>,
): Promise<(Compared & { signs: Sign[] })[]> {
  const person = { ...typed, id: '' };
  const { phone, national_id } = keysOf(person);
  const words = typed.name.split(/[\s'’-]+/).filter((word) => word.length > 2);
  const clues = [
    ...words.map((word) => matches(word, 'producers.search')),
    ...(phone ? [sql<boolean>`${unspaced('mobile_money')} like ${`%${phone}`}`] : []),
    ...(national_id ? [sql<boolean>`${unspaced('national_id')} like ${national_id}`] : []),
  ];
  const candidates = await db
    .selectFrom('producers')
    .select(COMPARED)
    .where('deleted_at', 'is', null)
    .where((eb) => eb.or(clues))
    .execute();
  return likelyTwins([person, ...candidates])
    .filter(({ ids }) => ids[0] === person.id)
    .map(({ ids, signs }) =>
      Object.assign(candidates.find(({ id }) => id === ids[1]) as Compared, { signs }),
    );
}

async function readOnSameField(db: LocalDb): Promise<[string, string][]> {
  const live = db.selectFrom('plots').where('deleted_at', 'is', null);
  const alike = plotsAlike(
    await live.select(['id', 'producer_id', 'west', 'south', 'east', 'north']).execute(),
  );
  const rows = await live
    .select(['id', 'geometry', 'area_ha'])
    .where(sql<boolean>`id in (select value from json_each(${alike.flat().map(({ id }) => id)}))`)
    .execute();
  const shapes = new Map(rows.map((row) => [row.id, row]));
  return alike.flatMap(([one, other]): [string, string][] => {
    const a = shapes.get(one.id);
    const b = shapes.get(other.id);
    return a && b && isSameField(a, b) ? [[one.producer_id, other.producer_id]] : [];
  });
}

export interface Pair {
  id: string;
  older: Compared;
  newer: Compared;
  signs: Sign[];
  /** Someone has found them to be two people. */
  isApart: boolean;
}

export async function readLikelyPairs(db: LocalDb): Promise<Pair[]> {
  const people = await db
    .selectFrom('producers')
    .select([...COMPARED, 'distinct_from'])
    .where('deleted_at', 'is', null)
    .execute();
  const byId = new Map(people.map((person) => [person.id, person]));
  return likelyTwins(people, await readOnSameField(db)).flatMap(({ ids, signs }) => {
    const [older, newer] = ids
      .flatMap((id) => byId.get(id) ?? [])
      .sort((a, b) => compareKeys(a.created_at, b.created_at));
    if (!older || !newer) return [];
    const isApart = older.distinct_from.includes(newer.id) || newer.distinct_from.includes(older.id);
    return [{ id: ids.join(), older, newer, signs, isApart }];
  });
}
