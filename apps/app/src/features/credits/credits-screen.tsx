import { openCredits } from '@trace/domain/credits/commands';
import { earns, type CreditEntry } from '@trace/domain/credits/records';
import { toGrams, toKg } from '@trace/domain/values/quantity';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { useCreditStatement } from '~/features/claims/credit-statement';
import { useAreClaimsSettled } from '~/features/ledger/settled';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { dateCell, quantityCells } from '~/ui/exported';
import { confirm, tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { AccountCards } from './accounts';
import { ENTRY_LABELS, sayCredits } from './labels';
import { useCreditEntries } from './queries';

/**
 * The kilograms of an entry. The same goods may be certified under several standards, so this takes the
 * largest amount and not the sum.
 */
const kgOf = ({ kind, amounts, covered }: CreditEntry): number =>
  toKg(Math.round(Math.max(0, ...Object.values(kind === 'sale' ? covered : amounts))));

function Entries(): ReactNode {
  const { facility, commodity } = useWorkplace();
  return (
    <RowsCard
      title={t('Goods behind the accounts')}
      listing={useCreditEntries()}
      item={(entry) => ({
        title: t(ENTRY_LABELS[entry.kind]),
        detail: dotted(
          entry.lot_code,
          formatDay(entry.date),
          commodity(entry.commodity_id)?.name,
          facility(entry.facility_id)?.name,
        ),
        trailing: (
          <Text variant="strong">
            {sayCredits(earns(entry) || entry.to_facility ? kgOf(entry) : -kgOf(entry))}
          </Text>
        ),
        href: `/lots/${entry.lot_id}`,
      })}
      exported={(entry) => ({
        [t('Date')]: dateCell(entry.date),
        [t('What happened')]: t(ENTRY_LABELS[entry.kind]),
        [t('Lot')]: entry.lot_code,
        [t('Site')]: facility(entry.facility_id)?.name,
        [t('Commodity')]: commodity(entry.commodity_id)?.name,
        ...quantityCells(toGrams(kgOf(entry)), 'kg'),
      })}
      empty={t('Goods that you buy under a mass-balance standard earn credits, and show here.')}
    />
  );
}

export function CreditsScreen(): ReactNode {
  const device = useDevice();
  const { can } = useWorkplace();
  const statement = useCreditStatement('movements');
  const isSettled = useAreClaimsSettled();
  async function openAccounts(): Promise<void> {
    const question = {
      title: t('Open credit accounts?'),
      text: t(
        'Each site starts with the certified goods in its stock. From then on, every dispatch draws on its credits. This cannot be undone.',
      ),
      yes: t('Open credit accounts'),
    };
    if (await confirm(question)) await tryAction(() => device.run(openCredits, {}));
  }
  return (
    <Screen
      title={t('Credits')}
      subtitle={t('What may still be sold as certified')}
      back="/stock"
      primary={
        statement === null &&
        can(openCredits) && { label: t('Open credit accounts'), icon: Scale, onPress: openAccounts }
      }
    >
      {statement === undefined && <Loading />}
      {statement === null && (
        <Empty
          icon={Scale}
          title={t('No credit accounts yet')}
          text={t(
            'With credits, you can sell as much wholly certified as you bought, although the goods were mixed.',
          )}
        />
      )}
      {statement && !isSettled && (
        <Notice title={t('Certification being checked')}>
          {t('Certification is being worked out again after a change. Sync again in a minute.')}
        </Notice>
      )}
      {statement && isSettled && (
        <>
          <AccountCards statement={statement} isOwn />
          <Entries />
        </>
      )}
    </Screen>
  );
}
