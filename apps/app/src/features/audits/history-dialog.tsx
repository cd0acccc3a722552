import type { FieldChange, HistoryEntry } from '@trace/domain/audits/reports';
import type { ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import type { Names } from '~/features/sync/entry-names';
import { fieldLabel, FieldValue } from '~/features/sync/field-value';
import { commandLabel } from '~/features/sync/labels';
import { dotted, formatDay, formatMoment } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Dialog } from '~/ui/dialog';
import { Facts } from '~/ui/facts';
import { Column, Row } from '~/ui/layout';
import { Online } from '~/ui/states';
import { Text } from '~/ui/text';

export interface Subject {
  records: string;
  id: string;
}

function Change({ field, from, to, names }: FieldChange & { names: Names }): ReactNode {
  return (
    <Row wrap gap={6}>
      {from !== undefined && (
        <>
          <FieldValue field={field} value={from} names={names} />
          <Text color="muted">→</Text>
        </>
      )}
      <FieldValue field={field} value={to} names={names} />
    </Row>
  );
}

export function HistoryDialog({
  orgId,
  records,
  id,
  onClose,
}: Subject & { orgId: string; onClose: () => void }): ReactNode {
  const history = useOnline<{ items: HistoryEntry[]; names: Names }>(
    `/api/audits/${orgId}/history/${records}/${id}`,
  );
  return (
    <Dialog title={t('History')} onClose={onClose}>
      <Online query={history}>
        {({ items, names }) =>
          items.map((entry) => (
            <Card key={entry.id}>
              <Column>
                <Text variant="strong">{dotted(commandLabel(entry.type), formatDay(entry.acted_at))}</Text>
                <Text variant="small">
                  {dotted(
                    entry.user_name ?? t('The server'),
                    t('Reached the server {{moment}}', { moment: formatMoment(entry.received_at) }),
                  )}
                </Text>
              </Column>
              {entry.changes.length > 0 && (
                <Facts
                  facts={entry.changes.map((change) => [
                    names[change.field] ?? fieldLabel(entry.type, change.field),
                    <Change key={change.field} {...change} names={names} />,
                  ])}
                />
              )}
            </Card>
          ))
        }
      </Online>
    </Dialog>
  );
}
