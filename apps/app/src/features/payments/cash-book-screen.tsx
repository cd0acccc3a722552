import type { LocalDb } from '@trace/device/storage/tables';
import { FIELD_ROLES, hasAnyRole } from '@trace/domain/organizations/roles';
import { cashInHand, recordCash } from '@trace/domain/payments/cash-book';
import { distributePremium } from '@trace/domain/payments/premiums';
import { useState, type ReactNode } from 'react';
import { useNewId } from '~/data/ids';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { exportRows, momentCell, moneyCells } from '~/features/files/exported';
import { sayProducer } from '~/features/producers/labels';
import { ChoiceField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatMoment, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { namedOptions, optionsOf } from '~/ui/choice';
import { Column } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { CASH_KIND_LABELS, PAYMENT_KIND_LABELS } from './labels';
import { MoneyFields } from './money-fields';

interface Book {
  inHand: { currency: string; amount: string }[];
  lines: { id: string; at: string; title: string; detail?: string; amount: string; currency: string }[];
}

async function readBook(db: LocalDb, agentId: string): Promise<Book> {
  const entries = await db.selectFrom('cash_entries').selectAll().where('agent_id', '=', agentId).execute();
  const payouts = await db
    .selectFrom('payments')
    .leftJoin('producers', 'producers.id', 'producer_id')
    .select(['payments.id', 'at', 'kind', 'amount', 'currency', 'name'])
    .where('agent_id', '=', agentId)
    .execute();
  const lines = [
    ...entries.map((entry) => ({
      ...entry,
      title: t(CASH_KIND_LABELS[entry.kind]),
      detail: entry.counted
        ? t('Counted {{amount}}', { amount: formatMoney(entry.counted, entry.currency) })
        : undefined,
    })),
    ...payouts.map((payout) => ({
      ...payout,
      title: sayProducer(payout.name) ?? '',
      detail: t(PAYMENT_KIND_LABELS[payout.kind]),
      amount: `-${payout.amount}`.replace('--', ''),
    })),
  ];
  return {
    inHand: [...new Set(lines.map(({ currency }) => currency))].map((currency) => ({
      currency,
      amount: cashInHand(entries, payouts, currency),
    })),
    lines: lines.sort((a, b) => b.at.localeCompare(a.at)),
  };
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
  const form = useCommandForm({
    command: recordCash,
    defaults: {
      id: useNewId(),
      agent_id,
      kind: isManager ? 'top_up' : 'count',
      currency: useWorkplace().org.currency,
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
  const { org, user, can } = useWorkplace();
  const isManager = can(distributePremium);
  const [agentId, setAgentId] = useState(user.id);
  const [isOpen, setOpen] = useState(false);
  const [shown, setShown] = useState(20);
  const staff =
    useLocal(['agents'], (db) =>
      db.selectFrom('users').select(['id', 'name', 'roles']).orderBy('name').execute(),
    ) ?? [];
  const book = useLocal(['cash book', agentId], (db) => readBook(db, agentId));
  return (
    <Screen
      kind="narrow"
      title={t('Cash book')}
      back="/payments"
      actions={[
        Boolean(book?.lines.length) &&
          exportRows(t('Cash book'), book?.lines ?? [], ({ at, title, detail, amount, currency }) => ({
            [t('Date')]: momentCell(at),
            [t('Agent')]: staff.find(({ id }) => id === agentId)?.name,
            [t('Description')]: title,
            [t('Details')]: detail,
            ...moneyCells(amount, currency),
          })),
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
        {(book?.inHand.length ? book.inHand : [{ amount: '0', currency: org.currency }]).map(
          ({ amount, currency }) => (
            <Column key={currency}>
              <Text variant="small">{t('Should be in the cash box')}</Text>
              <Text variant="title" color="primary">
                {formatMoney(amount, currency)}
              </Text>
            </Column>
          ),
        )}
      </Card>
      {book?.inHand.some(({ amount }) => Number(amount) < 0) && (
        <Notice tone="warn">
          {t('More was paid out than was handed over. An admin or a manager records the float here.')}
        </Notice>
      )}
      <RowsCard
        listing={{
          rows: book?.lines.slice(0, shown),
          total: book?.lines.length,
          showMore: () => setShown(shown * 5),
        }}
        empty={t('No float has been given, and no cash paid out.')}
        item={({ title, detail, at, amount, currency }) => ({
          title,
          detail: dotted(detail, formatMoment(at)),
          trailing: <Text variant="strong">{formatMoney(amount, currency)}</Text>,
        })}
      />
      {isOpen && <CashDialog agent_id={agentId} isManager={isManager} onClose={() => setOpen(false)} />}
    </Screen>
  );
}
