import { answerDiligence } from '@trace/domain/due-diligence/assessments';
import {
  BLOCKER_LABELS,
  MOST_CAUSES,
  type Cause,
  type LotReport,
  type Readiness,
} from '@trace/domain/eudr/reports';
import { sayIngredient } from '@trace/domain/ledger/ingredient';
import { toGrams } from '@trace/domain/values/quantity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useVerdict } from '~/data/eudr';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import type { LotRow } from '~/features/ledger/lot-rows';
import { dotted, formatDay, formatHectares, formatNumber, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Icon } from '~/ui/icon';
import { Item, NoItems, type ItemProps } from '~/ui/item';
import { Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { LotDuty } from './diligence/conclusion';
import { ForestData } from './forest-data';
import { BLOCKER_REMEDIES } from './labels';
import { LotPapers } from './lot-papers';
import { PlotScreeningDialog } from './plot-screening';

const sayKg = (kg: number): string => formatQuantity(toGrams(kg));

/** So that one blocker's causes do not push the others out of sight. */
const FIRST_SHOWN = 5;

function Blocker({ kind, kg, causes }: Readiness['blockers'][number]): ReactNode {
  const [opened, open] = useState<Cause>();
  const [shown, setShown] = useState(FIRST_SHOWN);
  function wayTo(cause: Cause): Partial<ItemProps> {
    if (cause.plot_id)
      return { onPress: () => open(cause), trailing: <Icon glyph={ChevronRight} size={18} /> };
    if (cause.lot_id) return { href: `/lots/${cause.lot_id}` };
    return { href: cause.producer_id && `/producers/${cause.producer_id}` };
  }
  return (
    <>
      <Card list title={dotted(t(BLOCKER_LABELS[kind]), sayKg(kg))}>
        <NoItems>{t(BLOCKER_REMEDIES[kind])}</NoItems>
        {causes.slice(0, shown).map((cause) => (
          <Item
            key={JSON.stringify(cause)}
            title={cause.lot_id ? t('Open the intake') : sayProducer(cause.name)}
            {...wayTo(cause)}
          />
        ))}
        {causes.length > shown && (
          <Button kind="quiet" label={t('Show more')} onPress={() => setShown(MOST_CAUSES)} />
        )}
        {shown === MOST_CAUSES && causes.length === MOST_CAUSES && (
          <NoItems>
            {t('These are the first {{count}}. Plot quality lists all of your own.', { count: MOST_CAUSES })}
          </NoItems>
        )}
      </Card>
      {opened?.plot_id && (
        <PlotScreeningDialog id={opened.plot_id} name={opened.name} onClose={() => open(undefined)} />
      )}
    </>
  );
}

function Verdict({ report, duty }: { report: LotReport; duty: ReactNode }): ReactNode {
  return (
    <>
      {report.ready ? (
        <Notice tone="good" title={t('Located and clear')}>
          {t('Every plot behind this lot is located and clear of forest loss after 2020.')}
        </Notice>
      ) : (
        <Notice tone="bad" title={t('Not ready for the EU')}>
          {t('{{blocked}} of {{all}} is blocked, and any part fails the whole lot.', {
            blocked: sayKg(report.blocked_kg),
            all: sayKg(report.ingredient_kg),
          })}
        </Notice>
      )}
      {duty}
      {!report.ready && report.ingredient === null && (
        <Notice tone="neutral">
          {t(
            'Goods without an HS code always count. Give each commodity its code in Settings, and ingredients such as sugar stop blocking.',
          )}
        </Notice>
      )}
      {report.blockers.map((blocker) => (
        <Blocker key={blocker.kind} {...blocker} />
      ))}
      <Card>
        <Facts
          facts={[
            [
              t('Relevant ingredient'),
              report.ingredient_kg < report.kg &&
                dotted(sayIngredient(report.ingredient, t), sayKg(report.ingredient_kg)),
            ],
            [t('Plots'), formatNumber(report.plots)],
            [t('Area'), formatHectares(report.area_ha)],
            [t('Supplier-declared'), report.supplier_declared_kg > 0 && sayKg(report.supplier_declared_kg)],
            [t('Decided by a manager'), report.overruled_plots > 0 && formatNumber(report.overruled_plots)],
            [
              t('Left out as mapping mistakes'),
              report.mistaken_plots > 0 && formatNumber(report.mistaken_plots),
            ],
            [t('Screened'), report.screened_on && formatDay(report.screened_on)],
          ]}
        />
        <ForestData datasets={report.datasets} />
      </Card>
    </>
  );
}

export function LotEudr({ lot }: { lot: LotRow }): ReactNode {
  const { can } = useWorkplace();
  const query = useVerdict<LotReport>(`/api/lots/${lot.id}/eudr`);
  return (
    <Online query={query}>
      {(report) => (
        <>
          {report.ingredient === 'exempt' ? (
            <Notice tone="neutral" title={t('Outside the EUDR')}>
              {t(
                'By its HS code, the regulation does not cover these goods. They block nothing that they are blended into.',
              )}
            </Notice>
          ) : (
            <Verdict report={report} duty={can(answerDiligence) && <LotDuty lotId={lot.id} />} />
          )}
          <LotPapers lot={lot} report={report} refresh={query.refetch} />
        </>
      )}
    </Online>
  );
}
