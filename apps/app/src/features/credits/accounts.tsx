import { CREDIT_FIGURES, type CreditLine, type CreditStatement } from '@trace/domain/credits/statement';
import type { ReactNode } from 'react';
import { sayCreditForm } from '~/features/claims/credit-statement';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { exportRows, type Cells } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { Column, Row } from '~/ui/layout';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { CREDIT_FIGURE_WORDS, sayCredits, sayFigure, sayShortfall } from './labels';

const cellsOf = (line: CreditLine): Cells => ({
  [t('Standard')]: line.standard,
  [t('Site')]: line.site,
  [t('Commodity')]: sayCreditForm(line),
  ...Object.fromEntries(
    CREDIT_FIGURES.map((figure) => [`${t(CREDIT_FIGURE_WORDS[figure].label)} (kg)`, line[figure]]),
  ),
});

function FormAccount({ line }: { line: CreditLine }): ReactNode {
  const figures = CREDIT_FIGURES.filter((figure) => figure !== 'closing' && line[figure] !== 0);
  return (
    <Column gap={12} style={{ padding: 16 }}>
      <Row align="flex-start">
        <Column fill gap={2}>
          <Text variant="strong">{sayCreditForm(line)}</Text>
          {line.next_expiry && (
            <Text variant="small">
              {t('The oldest credits last until {{day}}', { day: formatDay(line.next_expiry) })}
            </Text>
          )}
        </Column>
        <Column gap={2} style={{ alignItems: 'flex-end' }}>
          <Text variant="title">{sayCredits(line.closing)}</Text>
          <Text variant="small">{t('Credits left')}</Text>
        </Column>
      </Row>
      <Facts
        facts={figures.map((figure) => [t(CREDIT_FIGURE_WORDS[figure].label), sayFigure(line, figure)])}
      />
    </Column>
  );
}

/** A card for each standard at each site. Only their holder can open the lots of `shortfalls`. */
export function AccountCards({
  statement,
  isOwn,
}: {
  statement: CreditStatement;
  isOwn?: boolean;
}): ReactNode {
  const { lines, shortfalls } = statement;
  const titleOf = ({ standard, site }: CreditLine): string =>
    t('{{standard}} credits at {{site}}', { standard, site });
  return (
    <>
      {shortfalls.map((shortfall) => (
        <Notice
          key={shortfall.lot_id + shortfall.standard_id}
          tone="bad"
          title={t('Sold without enough credits')}
          action={isOwn ? { label: t('Open the lot'), href: `/lots/${shortfall.lot_id}` } : undefined}
        >
          {sayShortfall(shortfall)}
        </Notice>
      ))}
      {[...new Set(lines.map(titleOf))].map((title) => {
        const own = lines.filter((line) => titleOf(line) === title);
        return (
          <Card key={title} list title={title} tool={exportRows(title, own, cellsOf)}>
            {own.map((line, index) => (
              <FormAccount key={index} line={line} />
            ))}
          </Card>
        );
      })}
    </>
  );
}
