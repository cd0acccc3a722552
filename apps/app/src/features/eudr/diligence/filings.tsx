import { isChangeable, isInForce } from '@trace/domain/due-diligence/filings';
import { EU_COUNTRIES, type EuSystem, type Filing } from '@trace/domain/due-diligence/records';
import { filingInput, type DiligenceReport, type EuAccountShown } from '@trace/domain/due-diligence/reports';
import { compareNames } from '@trace/domain/values/order';
import { toGrams } from '@trace/domain/values/quantity';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { useNow } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import type { LotRow } from '~/features/ledger/lot-rows';
import { ChoiceField, NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useForm } from '~/forms/use-form';
import { countryName, dotted, formatMoment, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Facts } from '~/ui/facts';
import { Item, NoItems } from '~/ui/item';
import { confirm, tryAction } from '~/ui/overlays';
import { Badge, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { ACTIVITY_LABELS } from '../labels';
import { useFilings } from './queries';
import { FILING_LOOKS, SYSTEM_LABELS } from './words';

interface Props {
  lot: LotRow;
  report: DiligenceReport;
}

const confirmReal = (yes: string): Promise<boolean> =>
  confirm({
    title: t('In the EU’s real system?'),
    text: t(
      'This is a legal declaration in your organization’s name. It can be changed or withdrawn for 72 hours at most.',
    ),
    yes,
  });

/** Files a statement or, given one, amends it. */
function FilingDialog({
  lot,
  report: { facts },
  amended,
  onClose,
}: Props & { amended?: Filing; onClose: () => void }): ReactNode {
  const device = useDevice();
  const { org } = useWorkplace();
  const accounts = useOnline<{ items: EuAccountShown[] }>('/api/eudr/accounts').data?.items;
  const goods = amended?.goods ?? {
    activity: 'IMPORT',
    country: EU_COUNTRIES.includes(org.country) ? org.country : undefined,
    hs_heading: facts.hs_code?.slice(0, 6),
    description: facts.commodity.slice(0, 150),
    net_mass_kg: facts.kg,
  };
  const form = useForm({
    schema: filingInput,
    defaults: { goods, system: amended?.system ?? 'training' },
    async save({ system, ...declared }) {
      const confirmed = system === 'production';
      if (confirmed && !(await confirmReal(t('File for real')))) return;
      // The device syncs after a failure too, since the server records a failed filing with its reason.
      await (
        amended
          ? device.api.post(`/api/filings/${amended.id}/amendment`, { ...declared, confirmed })
          : device.api.post(`/api/lots/${lot.id}/eudr/filings`, { ...declared, system, confirmed })
      ).finally(() => device.sync());
      onClose();
    },
  });
  const system = form.state.watch('system') as EuSystem;
  return (
    <FormDialog
      form={form}
      title={amended ? t('Amend the statement') : t('File a statement')}
      save={amended ? t('Amend') : t('File the statement')}
      onClose={onClose}
    >
      {!amended && (
        <>
          <ChoiceField
            form={form}
            name="system"
            label={t('Where')}
            options={optionsOf(SYSTEM_LABELS)}
            hint={system === 'training' ? t('A statement there has no legal force.') : undefined}
          />
          {accounts?.every((account) => account.system !== system) && (
            <Notice
              tone="warn"
              action={{
                label: t('Add account'),
                onPress: () => (onClose(), router.push('/eudr?view=setup')),
              }}
            >
              {t('Your organization has no account with this system yet.')}
            </Notice>
          )}
          <ChoiceField
            form={form}
            name="goods.activity"
            label={t('Activity')}
            options={optionsOf(ACTIVITY_LABELS)}
          />
        </>
      )}
      <PickerField
        form={form}
        name="goods.country"
        label={t('Member state')}
        options={EU_COUNTRIES.map((value) => ({
          value,
          label: value === 'XI' ? t('Northern Ireland') : countryName(value),
        })).sort((a, b) => compareNames(a.label, b.label))}
      />
      <TextField form={form} name="goods.hs_heading" label={t('HS heading')} inputMode="numeric" />
      <TextField form={form} name="goods.description" label={t('Description')} />
      <NumberField form={form} name="goods.net_mass_kg" label={t('Net mass')} suffix="kg" />
    </FormDialog>
  );
}

function FiledDialog({
  filing,
  onAmend,
  onClose,
}: {
  filing: Filing;
  onAmend: () => void;
  onClose: () => void;
}): ReactNode {
  const device = useDevice();
  const mayChange = isChangeable(filing, useNow());
  const [isBusy, setBusy] = useState(false);
  const { id, system, state, goods, message } = filing;

  async function ask(what: string, body: object = {}): Promise<void> {
    setBusy(true);
    await tryAction(() => device.api.post(`/api/filings/${id}/${what}`, body).then(() => device.sync()));
    setBusy(false);
  }

  async function withdraw(): Promise<void> {
    const question = {
      title: t('Withdraw this statement?'),
      text: t('That is final. Its numbers stop being valid, and you can file a new one.'),
      yes: t('Withdraw'),
    };
    if (await confirm({ ...question, destructive: true })) await ask('withdrawal', { confirmed: true });
  }

  return (
    <Dialog
      title={t(SYSTEM_LABELS[system])}
      onClose={onClose}
      primary={
        isInForce(filing)
          ? { label: t('Check now'), icon: RefreshCw, busy: isBusy, onPress: () => ask('check') }
          : undefined
      }
      actions={[
        mayChange && state === 'available' && { label: t('Amend'), onPress: onAmend },
        mayChange && { label: t('Withdraw'), destructive: true, onPress: withdraw },
      ]}
    >
      <Badge {...FILING_LOOKS[state]} />
      {state === 'sending' && (
        <Notice tone="warn">
          {t(
            'The reply was lost, so it may or may not have arrived. It is looked for by its own reference, and never sent twice.',
          )}
        </Notice>
      )}
      {state === 'submitted' && (
        <Notice>
          {t('Its numbers come once the system has processed it. They are asked for after half an hour.')}
        </Notice>
      )}
      {message && (
        <Notice tone="warn" title={t('The system says')}>
          {message}
        </Notice>
      )}
      <Facts
        facts={[
          [t('Reference number'), filing.reference_number],
          [t('Verification number'), filing.verification_number],
          [t('Activity'), t(ACTIVITY_LABELS[goods.activity])],
          [t('Net mass'), formatQuantity(toGrams(goods.net_mass_kg))],
          [t('HS heading'), goods.hs_heading],
          [t('Sent'), formatMoment(filing.sent_at)],
        ]}
      />
      <Text variant="small" selectable>
        {t('Own reference: {{reference}}', { reference: filing.internal_reference })}
      </Text>
    </Dialog>
  );
}

export function Filings({ lot, report }: Props): ReactNode {
  const { org } = useWorkplace();
  const [opened, open] = useState<{ id?: string; isWriting?: boolean }>();
  const filed = useFilings(lot.id) ?? [];
  const mayFile = report.state === 'negligible';
  if (!mayFile && filed.length === 0) return null;
  const filing = filed.find(({ id }) => id === opened?.id);
  const close = (): void => open(undefined);
  const file =
    org.eudr_role === 'operator'
      ? { label: t('File a statement'), icon: Send, onPress: () => open({ isWriting: true }) }
      : { label: t('Set your role'), href: '/eudr?view=setup' };
  return (
    <>
      <Card list title={t('Filed with the EU')} action={mayFile && file}>
        {filed.map((each) => (
          <Item
            key={each.id}
            title={each.reference_number ?? formatMoment(each.sent_at)}
            detail={dotted(
              t(SYSTEM_LABELS[each.system]),
              formatQuantity(toGrams(each.goods.net_mass_kg)),
              each.parts > 1 && `${each.part}/${each.parts}`,
            )}
            trailing={<Badge {...FILING_LOOKS[each.state]} />}
            onPress={() => open({ id: each.id })}
          />
        ))}
        {filed.length === 0 && (
          <NoItems>
            {org.eudr_role === 'operator'
              ? t('Nothing is filed for this lot yet.')
              : t('Only an operator files statements.')}
          </NoItems>
        )}
      </Card>
      {opened?.isWriting && <FilingDialog {...{ lot, report }} amended={filing} onClose={close} />}
      {filing && !opened?.isWriting && (
        <FiledDialog
          filing={filing}
          onAmend={() => open({ id: filing.id, isWriting: true })}
          onClose={close}
        />
      )}
    </>
  );
}
