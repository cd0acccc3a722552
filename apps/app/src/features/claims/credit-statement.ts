import { creditStatement, type CreditLine, type CreditStatement } from '@trace/domain/credits/statement';
import { useLocal, type Local } from '~/data/queries';
import { useToday } from '~/data/today';
import { countryName, dotted } from '~/i18n/format';
import { t } from '~/i18n/t';

/** The credit accounts as this device knows them. Null while the organization keeps none. */
export function useCreditStatement(): Local<CreditStatement> {
  const today = useToday();
  return useLocal(['credit statement', today], async (db) => {
    if (!(await db.selectFrom('credit_books').select('id').executeTakeFirst())) return null;
    const facts = {
      entries: await db.selectFrom('credit_entries').selectAll().execute(),
      standards: await db.selectFrom('standards').selectAll().execute(),
      commodities: await db.selectFrom('commodities').select(['id', 'name', 'hs_code']).execute(),
      facilities: await db.selectFrom('facilities').select(['id', 'name']).execute(),
    };
    return creditStatement(facts, today);
  });
}

export const sayCreditForm = ({ form, country }: CreditLine): string =>
  dotted(form, country !== null && (country ? countryName(country) : t('Unknown origin')));
