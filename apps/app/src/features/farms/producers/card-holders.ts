import type { LocalDb } from '@trace/device/storage/tables';
import { cardNumber, readCard } from '@trace/domain/farms/producers/card';
import { sql, type RawBuilder } from 'kysely';
import { t } from '~/i18n/t';

/**
 * True of the producers whom a scanned text stands for: by this product's own card, by another card that was
 * scanned for them, or by a barcode of their national id or member code. A merged record's card leads to the one kept.
 */
export function holdsCard(text: string): RawBuilder<boolean> {
  const id = readCard(text);
  const number = cardNumber(text);
  const isNamed = id
    ? sql`id = ${id}`
    : sql`card = ${number} or national_id = ${number} or code_key = ${number.toUpperCase()}`;
  return sql`producers.id in (select coalesce(merged_into, id) from producers where ${isNamed})`;
}

/** The one producer who can be served on this card, or why there is none. */
export async function holderOf(
  db: LocalDb,
  text: string,
  takesAnyCard = false,
): Promise<{ id: string; problem?: undefined } | { id?: undefined; problem: string }> {
  const holders = await db
    .selectFrom('producers')
    .select(['id', 'deleted_at'])
    .where(holdsCard(text))
    .execute();
  const [holder, another] = holders.filter(({ deleted_at }) => !deleted_at);
  if (another) return { problem: t('Several producers have this card. Search by name.') };
  if (holder) return { id: holder.id };
  if (holders.length > 0) return { problem: t('This producer is archived.') };
  const carded = readCard(text);
  if (carded && takesAnyCard) return { id: carded };
  return {
    problem: carded
      ? t('This device does not hold this producer. They are new, or of another section.')
      : takesAnyCard
        ? t('None of your members has this card. For a member of another section, type their code.')
        : t("No producer has this card. Add it on the producer's form."),
  };
}

/** A live producer, other than this one, whom a scanned card stands for. */
export const readOtherHolder = (
  db: LocalDb,
  text: string,
  producerId: string,
): Promise<{ name: string; code: string } | undefined> =>
  db
    .selectFrom('producers')
    .select(['name', 'code'])
    .where(holdsCard(text))
    .where('id', '<>', producerId)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
