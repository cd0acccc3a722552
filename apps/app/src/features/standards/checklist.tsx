import type { Wording } from '@trace/domain/standards/example-standard';
import type { Standard } from '@trace/domain/standards/records';
import { SCHEME_NAMES } from '@trace/domain/standards/schemes';
import type { ReactNode } from 'react';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { exportRows } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { NoItems } from '~/ui/item';
import { Column, Row } from '~/ui/layout';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { CRITICAL, CUSTODY_LABELS, EVIDENCE_LABELS, INSPECTED_LABELS, SUSPENSION_LABELS } from './labels';

export function StandardFacts({
  first,
  standard: { custody, compliant_months, scheme, inspects, suspension },
  checklist,
}: {
  first: readonly [label: string, value: ReactNode];
  standard: Pick<Standard, 'custody' | 'compliant_months' | 'scheme' | 'inspects' | 'suspension'>;
  checklist: readonly Wording[];
}): ReactNode {
  return (
    <Card>
      <Facts
        facts={[
          first,
          [t('Written for'), t(INSPECTED_LABELS[inspects])],
          [t('Well-known scheme'), scheme && SCHEME_NAMES[scheme]],
          [t('Chain of custody'), inspects === 'producers' && t(CUSTODY_LABELS[custody])],
          [t('A suspension'), inspects === 'producers' && t(SUSPENSION_LABELS[suspension])],
          [t('Compliant status lasts'), t('{{count}} months', { count: compliant_months })],
          [t('Requirements'), checklist.length],
          [t('Critical'), checklist.filter(({ critical }) => critical).length],
        ]}
      />
    </Card>
  );
}

/** What a requirement says besides its wording, a line for each. */
export const detailsOf = ({
  guidance,
  questions = [],
  condition,
  calculation,
  evidence,
}: Wording): string[] =>
  [
    guidance,
    ...questions.map(({ name, label }) => `${label} (\${${name}})`),
    condition && dotted(t('Applies when'), condition),
    calculation && dotted(t('Met when'), calculation),
    evidence && dotted(t('Required evidence'), t(EVIDENCE_LABELS[evidence])),
  ].flatMap((line) => line ?? []);

const withoutFormulas = (wording: Wording): Wording => ({
  ...wording,
  questions: [],
  condition: null,
  calculation: null,
});

interface Props<Entry> {
  name: string;
  checklist: readonly Entry[];
  action?: Action | false;
  /** The buttons beside a requirement. */
  tools?: (requirement: Entry, index: number) => ReactNode;
  /** For those who only answer the requirements, and have no use for the formulas behind them. */
  isPlain?: boolean;
}

export function Checklist<Entry extends Wording>({
  name,
  checklist,
  action,
  tools,
  isPlain,
}: Props<Entry>): ReactNode {
  const exportAll = exportRows(name, checklist, ({ code, text, critical, level, chapter, guidance }) => ({
    [t('Code')]: code,
    [t('Requirement')]: text,
    [t('Critical')]: critical,
    [t('Level')]: level,
    [t('Chapter')]: chapter,
    [t('Guidance')]: guidance,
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
              <Text variant="small">
                {dotted(requirement.chapter, t('Level {{level}}', { level: requirement.level }))}
              </Text>
              {requirement.critical && <Badge {...CRITICAL} />}
            </Row>
            <Text>{requirement.text}</Text>
            {detailsOf(isPlain ? withoutFormulas(requirement) : requirement).map((line) => (
              <Text key={line} variant="small">
                {line}
              </Text>
            ))}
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
