import { correctSale } from '@trace/domain/credits/commands';
import type { CreditEntry } from '@trace/domain/credits/records';
import { lackingIn } from '@trace/domain/credits/shortfalls';
import { rulingVersions } from '@trace/domain/credits/versions';
import { claimBeneathCredits } from '@trace/domain/ledger/claimed';
import { claimName } from '@trace/domain/standards/schemes';
import { toKg } from '@trace/domain/values/quantity';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { SoldAsFields, soldAsFor } from '~/features/exchange/shipments/sold-as-fields';
import { useClaimWords } from '~/features/ledger/claim-words';
import type { LotRow } from '~/features/ledger/lot-rows';
import { sayAmount } from '~/features/ledger/pieces';
import { useStandards } from '~/features/standards/queries';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { sayShortfall } from './labels';
import { useCreditSale } from './queries';

function CorrectionDialog({
  lot,
  sale,
  onClose,
}: {
  lot: LotRow;
  sale: CreditEntry;
  onClose: () => void;
}): ReactNode {
  const { sold_as, qty_g } = sale;
  const form = useCommandForm({
    command: correctSale,
    defaults: {
      lot_id: lot.id,
      sold_as: sold_as && {
        standard_id: sold_as.standard_id,
        qty: sold_as.qty_g === qty_g ? null : toKg(sold_as.qty_g),
      },
    },
    toData: (values) => ({ ...values, sold_as: soldAsFor(values, toKg(qty_g)) }),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Correct the sale')} save={t('Correct the sale')} onClose={onClose}>
      <Text color="muted">
        {t(
          'The sale is set against today’s credits, and the buyer’s certification follows. Save it unchanged to cover it with credits bought since.',
        )}
      </Text>
      <SoldAsFields form={form} facilityId={sale.facility_id} lot={lot} />
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}

/** What a lot's claim owes to credits: how it was sold, and what is really in it. */
export function CreditSaleCard({ lot }: { lot: LotRow }): ReactNode {
  const { can } = useWorkplace();
  const sale = useCreditSale(lot.id);
  const sayClaim = useClaimWords();
  const ruling = rulingVersions(useStandards() ?? []);
  const [isCorrecting, setCorrecting] = useState(false);
  const beneath = claimBeneathCredits(lot);
  if (!beneath && (!sale || ruling.size === 0)) return null;
  const nameOf = (family: string): string => claimName(ruling.get(family) ?? { name: '' });
  const asked = sale?.sold_as?.qty_g ? sale.sold_as : undefined;
  return (
    <Card
      title={t('Mass balance')}
      action={
        Boolean(sale) &&
        can(correctSale) && { label: t('Correct the sale'), onPress: () => setCorrecting(true) }
      }
    >
      {sale &&
        lackingIn(sale).map(([family, grams]) => (
          <Notice key={family} tone="bad" title={t('Sold without enough credits')}>
            {sayShortfall({ lot_code: lot.code, standard: nameOf(family), kg: toKg(Math.round(grams)) })}
          </Notice>
        ))}
      <Facts
        facts={[
          [t('Sold as'), asked && dotted(nameOf(asked.standard_id), sayAmount(lot, asked.qty_g))],
          [t('Certification'), sayClaim(lot)],
          [t('Really from certified farms'), beneath && formatShare(beneath.certified_share)],
        ]}
      />
      {beneath && (
        <Text variant="small">
          {t('Credits change neither the origins of these goods nor their readiness for the EU.')}
        </Text>
      )}
      {isCorrecting && sale && (
        <CorrectionDialog lot={lot} sale={sale} onClose={() => setCorrecting(false)} />
      )}
    </Card>
  );
}
