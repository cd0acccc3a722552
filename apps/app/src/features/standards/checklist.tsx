import type { Wording } from '@trace/domain/standards/example-standard';
import type { Standard } from '@trace/domain/standards/records';
import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { exportRows } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { NoItems } from '~/ui/item';
import { Column, Row } from '~/ui/layout';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { CRITICAL, CUSTODY_LABELS } from './labels';

export function StandardFacts({
  first,
  standard: { custody, compliant_months },
  checklist,
}: {
  first: readonly [label: string, value: ReactNode];
  standard: Pick<Standard, 'custody' | 'compliant_months'>;
  checklist: readonly Wording[];
}): ReactNode {
  return (
    <Card>
      <Facts
        facts={[
          first,
          [t('Custody'), t(CUSTODY_LABELS[custody])],
          [t('Compliant status lasts'), t('{{count}} months', { count: compliant_months })],
          [t('Requirements'), checklist.length],
          [t('Critical'), checklist.filter(({ critical }) => critical).length],
        ]}
      />
    </Card>
  );
}

interface Props<Entry> {
  name: string;
  checklist: readonly Entry[];
  action?: Action | false;
  /** The buttons beside a requirement. */
  tools?: (requirement: Entry, index: number) => ReactNode;
}

export function Checklist<Entry extends Wording>({
  name,
  checklist,
  action,
  tools,
}: Props<Entry>): ReactNode {
  const exportAll = exportRows(name, checklist, ({ code, text, critical, level }) => ({
    [t('Code')]: code,
    [t('Requirement')]: text,
    [t('Critical')]: critical,
    [t('Level')]: level,
  }));
  return (
    <Card list title={t('Requirements')} tool={checklist.length > 0 && exportAll} action={action}>
      {checklist.map((requirement, index) => (
        <Row
          key={requirement.code}
          wrap
          gap={0}
          justify="flex-end"
          style={{ paddingLeft: 16, paddingRight: 6, paddingVertical: 10 }}
        >
          <Column gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240, paddingRight: 10 }}>
            <Row wrap>
              <Text variant="strong">{requirement.code}</Text>
              <Text variant="small">{t('Level {{level}}', { level: requirement.level })}</Text>
              {requirement.critical && <Badge {...CRITICAL} />}
            </Row>
            <Text>{requirement.text}</Text>
          </Column>
          {tools && <Row gap={0}>{tools(requirement, index)}</Row>}
        </Row>
      ))}
      {checklist.length === 0 && (
        <NoItems>{t('No requirements yet. Add what an inspector should check.')}</NoItems>
      )}
    </Card>
  );
}
