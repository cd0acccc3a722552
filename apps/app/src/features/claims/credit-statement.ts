import { creditStatement, type CreditLine, type CreditStatement } from '@trace/domain/credits/statement';
import { useLocal, type Local } from '~/data/queries';
import { useToday } from '~/data/today';
import { countryName, dotted } from '~/i18n/format';
import { t } from '~/i18n/t';

/**
 * The credit accounts as this device knows them. Null while the organization keeps none. For `'balances'` it reads
 * no entry, of which there is one for each purchase, and gives only what is left today.
 */
export function useCreditStatement(detail: 'balances' | 'movements'): Local<CreditStatement> {
  const today = useToday();
  return useLocal(['credit statement', today, detail], async (db) => {
    const book = await db.selectFrom('credit_books').selectAll().executeTakeFirst();
    if (!book) return null;
    const facts = {
      ...(detail === 'balances'
        ? { from: book.pools, entries: [] }
        : { entries: await db.selectFrom('credit_entries').selectAll().execute() }),
      standards: await db.selectFrom('standards').selectAll().execute(),
      commodities: await db.selectFrom('commodities').select(['id', 'name', 'hs_code']).execute(),
      facilities: await db.selectFrom('facilities').select(['id', 'name']).execute(),
    };
    return creditStatement(facts, today);
  });
}

export const sayCreditForm = ({ form, country }: CreditLine): string =>
  dotted(form, country !== null && (country ? countryName(country) : t('Unknown origin')));
