import { FIELD_ROLES, hasAnyRole } from '@trace/domain/engine/roles';
import { correctCash, recordCash } from '@trace/domain/money/cash-book';
import type { CashKind, PaymentKind } from '@trace/domain/money/records';
import { currencySign } from '@trace/domain/values/money';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useHeldSince } from '~/data/older';
import { allOf, useListing, useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { ChoiceField, NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatMoment, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { namedOptions, optionsOf } from '~/ui/choice';
import { EarlierSeasons } from '~/ui/earlier';
import { exportRows, momentCell, moneyCells } from '~/ui/exported';
import { Column } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { readCashInHand, selectCashLines, type CashLine } from './cash-lines';
import { isAmountMeant, isCountMeant } from './doubts';
import { CASH_KIND_LABELS, PAYMENT_KIND_LABELS, unsigned } from './labels';
import { MoneyFields } from './money-fields';
import { readRecentTopUps, useAgents } from './queries';

function describe({ is_payout, kind, name, counted, currency, amends_id }: CashLine): {
  title: string;
  detail?: string;
} {
  if (is_payout) {
    const label = t(PAYMENT_KIND_LABELS[kind as PaymentKind]);
    return {
      title: sayProducer(name) ?? t('Member of another section'),
      detail: amends_id ? dotted(t('Reversal'), label) : label,
    };
  }
  const label = t(CASH_KIND_LABELS[kind as CashKind]);
  if (amends_id) return { title: t('Correction'), detail: label };
  return {
    title: label,
    detail: counted ? t('Counted {{amount}}', { amount: formatMoney(counted, currency) }) : undefined,
  };
}

function CorrectionDialog({ line, onClose }: { line: CashLine; onClose: () => void }): ReactNode {
  const form = useCommandForm({ command: correctCash, defaults: { entry_id: line.id }, onSaved: onClose });
  return (
    <FormDialog form={form} title={t('Correct this entry')} save={t('Save')} onClose={onClose}>
      <Text variant="strong">
        {dotted(
          describe(line).title,
          describe(line).detail ?? formatMoney(unsigned(line.amount), line.currency),
          formatMoment(line.at),
        )}
      </Text>
      <NumberField
        form={form}
        name="amount"
        label={t('The right amount')}
        hint={line.kind === 'count' ? undefined : t('If it never happened, enter 0.')}
        suffix={currencySign(line.currency)}
        exact
      />
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}

function CashDialog({
  agent_id,
  isManager,
  onClose,
}: {
  agent_id: string;
  isManager: boolean;
  onClose: () => void;
}): ReactNode {
  const { db } = useDevice();
  const form = useCommandForm({
    command: recordCash,
    defaults: {
      id: useNewId(),
      agent_id,
      kind: isManager ? 'top_up' : 'count',
      currency: useWorkplace().org.currency,
    },
    async shouldSave(entry) {
      if (entry.kind === 'count') return isCountMeant(entry, await readCashInHand(db, agent_id));
      return isAmountMeant(entry, await readRecentTopUps(db, entry.currency));
    },
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={isManager ? t('Record cash') : t('Count the cash')}
      save={t('Save')}
      onClose={onClose}
    >
      {isManager && (
        <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(CASH_KIND_LABELS)} />
      )}
      <MoneyFields form={form} />
    </FormDialog>
  );
}

export function CashBookScreen(): ReactNode {
  const { org, user, can, hasAllSections } = useWorkplace();
  const isManager = can(correctCash) && hasAllSections;
  const [agentId, setAgentId] = useState(user.id);
  const since = useHeldSince();
  const [isOpen, setOpen] = useState(false);
  const [corrected, setCorrected] = useState<CashLine>();
  const staff = useAgents() ?? [];
  const listing = useListing(['cash book', agentId], (db) => selectCashLines(db, agentId), 20);
  const inHand = useLocal(['cash in hand', agentId], (db) => readCashInHand(db, agentId));
  return (
    <Screen
      kind="narrow"
      title={t('Cash book')}
      back="/payments"
      actions={[
        Boolean(listing.total) &&
          exportRows(
            t('Cash book'),
            allOf(listing),
            (line) => ({
              [t('Date')]: momentCell(line.at),
              [t('Agent')]: staff.find(({ id }) => id === agentId)?.name,
              [t('Description')]: describe(line).title,
              [t('Details')]: describe(line).detail,
              ...moneyCells(line.amount, line.currency),
            }),
            since,
          ),
      ]}
      primary={{ label: isManager ? t('Record cash') : t('Count the cash'), onPress: () => setOpen(true) }}
    >
      <Card>
        {isManager && (
          <Picker
            label={t('Agent')}
            options={namedOptions(staff.filter(({ roles }) => hasAnyRole(roles, FIELD_ROLES)))}
            value={agentId}
            onChange={(id) => setAgentId(id ?? user.id)}
          />
        )}
        {(inHand?.length ? inHand : [{ amount: '0', currency: org.currency }]).map(({ amount, currency }) => (
          <Column key={currency}>
            <Text variant="small">{t('Should be in the cash box')}</Text>
            <Text variant="title" color="primary">
              {formatMoney(amount, currency)}
            </Text>
          </Column>
        ))}
      </Card>
      {inHand?.some(({ amount }) => Number(amount) < 0) && (
        <Notice tone="warn">
          {t('More was paid out than was handed over. An admin or a manager records the float here.')}
        </Notice>
      )}
      <RowsCard
        listing={listing}
        empty={t('No float has been given, and no cash paid out.')}
        item={(line) => ({
          title: describe(line).title,
          detail: dotted(describe(line).detail, formatMoment(line.at)),
          trailing: <Text variant="strong">{formatMoney(line.amount, line.currency)}</Text>,
          onPress: isManager && !line.is_payout && !line.amends_id ? () => setCorrected(line) : undefined,
        })}
      />
      <EarlierSeasons />
      {corrected && <CorrectionDialog line={corrected} onClose={() => setCorrected(undefined)} />}
      {isOpen && <CashDialog agent_id={agentId} isManager={isManager} onClose={() => setOpen(false)} />}
    </Screen>
  );
}
