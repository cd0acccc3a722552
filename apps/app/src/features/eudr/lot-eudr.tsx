import {
  BLOCKER_LABELS,
  GAPS,
  type Cause,
  type KeptExport,
  type LotReport,
  type Readiness,
} from '@trace/domain/eudr/reports';
import { toGrams } from '@trace/domain/quantity';
import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Send from 'lucide-react-native/icons/send';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import type { LotRow } from '~/features/lots/lot-rows';
import { dotted, formatDay, formatHectares, formatMoment, formatNumber, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button, type Action } from '~/ui/button';
import { Card, Facts, Item, NoItems } from '~/ui/card';
import { Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { BLOCKER_REMEDIES } from './labels';
import { PlotScreeningDialog } from './plot-screening';
import { useDownload, useVerdict } from './queries';
import { PrepareStatementDialog, Statements } from './statements';

const sayKg = (kg: number): string => formatQuantity(toGrams(kg));

function Blocker({ kind, kg, causes }: Readiness['blockers'][number]): ReactNode {
  const [opened, open] = useState<Cause>();
  function wayTo(cause: Cause): Pick<Action, 'href' | 'onPress'> {
    if (cause.plot_id) return { onPress: () => open(cause) };
    if (cause.lot_id) return { href: `/lots/${cause.lot_id}` };
    return { href: cause.producer_id && `/producers/${cause.producer_id}` };
  }
  return (
    <Card list title={dotted(t(BLOCKER_LABELS[kind]), sayKg(kg))}>
      <NoItems>{t(BLOCKER_REMEDIES[kind])}</NoItems>
      {causes.map((cause) => (
        <Item
          key={JSON.stringify(cause)}
          title={cause.lot_id ? t('Open the intake') : cause.name}
          {...wayTo(cause)}
        />
      ))}
      {opened?.plot_id && (
        <PlotScreeningDialog id={opened.plot_id} name={opened.name} onClose={() => open(undefined)} />
      )}
    </Card>
  );
}

function FileButton({
  make,
  ...action
}: Action & { make: () => Promise<unknown>; kind?: 'primary' }): ReactNode {
  const [isBusy, setBusy] = useState(false);
  async function press(): Promise<void> {
    setBusy(true);
    await tryAction(make);
    setBusy(false);
  }
  return <Button {...action} busy={isBusy} onPress={press} />;
}

function Report({
  lot,
  report,
  refresh,
}: {
  lot: LotRow;
  report: LotReport;
  refresh: () => unknown;
}): ReactNode {
  const [{ api }, { download, downloadKept }] = [useDevice(), useDownload()];
  const [isPreparing, setPreparing] = useState(false);
  const isComplete = !report.blockers.some(({ kind }) => GAPS.includes(kind));
  const path = `/api/lots/${lot.id}`;
  async function exportLot(body: object): Promise<void> {
    const kept = await api.post<KeptExport>(`${path}/eudr/exports`, body);
    refresh();
    await downloadKept(kept);
  }
  return (
    <>
      {report.ready ? (
        <Notice tone="good" title={t('Ready for the EU')}>
          {t('Every plot behind this lot is located and clear of forest loss after 2020.')}
        </Notice>
      ) : (
        <Notice tone="bad" title={t('Not ready for the EU')}>
          {t('{{blocked}} of {{all}} is blocked, and any part fails the whole lot.', {
            blocked: sayKg(report.blocked_kg),
            all: sayKg(report.kg),
          })}
        </Notice>
      )}
      {report.blockers.map((blocker) => (
        <Blocker key={blocker.kind} {...blocker} />
      ))}
      <Card>
        <Facts
          facts={[
            [t('Plots'), formatNumber(report.plots)],
            [t('Area'), formatHectares(report.area_ha)],
            [t('Supplier-declared'), report.supplier_declared_kg > 0 && sayKg(report.supplier_declared_kg)],
            [t('Decided by a manager'), report.overruled_plots > 0 && formatNumber(report.overruled_plots)],
            [t('Screened'), report.screened_on && formatDay(report.screened_on)],
            [t('Forest data'), report.datasets.join(', ')],
          ]}
        />
        <Row wrap>
          <FileButton
            kind="primary"
            label={t('Geolocation file')}
            icon={MapPinned}
            disabled={!isComplete}
            make={() => exportLot({})}
          />
          <Button
            label={t('Prepare a statement')}
            icon={FileCheck}
            disabled={!report.ready}
            onPress={() => setPreparing(true)}
          />
          <FileButton
            label={t('Dossier')}
            icon={FileText}
            make={() => download(`${path}/eudr.pdf`, `${lot.code}-dossier.pdf`, 'application/pdf')}
          />
          {lot.state === 'dispatched' && (
            <FileButton
              label={t('Package for the buyer')}
              icon={Send}
              disabled={!isComplete}
              make={() =>
                download(`${path}/package.geojson`, `${lot.code}-package.geojson`, 'application/geo+json')
              }
            />
          )}
          <FileButton
            label={t('EPCIS history')}
            icon={Waypoints}
            make={() => download(`${path}/epcis.json`, `${lot.code}-epcis.json`, 'application/ld+json')}
          />
        </Row>
      </Card>
      <Statements lotId={lot.id} upstream={report.statements.filter(({ upstream }) => upstream)} />
      {report.exports.length > 0 && (
        <Card list title={t('Exports, kept as they were made')}>
          {report.exports.map((kept) => (
            <Item
              key={kept.id}
              icon={Download}
              title={kept.kind === 'statement' ? t('Statement papers') : t('Geolocation file')}
              detail={dotted(formatMoment(kept.at), plural(kept.plots, '{{count}} plot', '{{count}} plots'))}
              onPress={() => void tryAction(() => downloadKept(kept))}
            />
          ))}
        </Card>
      )}
      {isPreparing && (
        <PrepareStatementDialog
          defaults={{ description: lot.commodity?.slice(0, 150), net_mass_kg: report.kg }}
          prepare={(statement) => exportLot({ statement })}
          onClose={() => setPreparing(false)}
        />
      )}
    </>
  );
}

export function LotEudr({ lot }: { lot: LotRow }): ReactNode {
  const query = useVerdict<LotReport>(`/api/lots/${lot.id}/eudr`);
  return (
    <Online query={query}>{(report) => <Report lot={lot} report={report} refresh={query.refetch} />}</Online>
  );
}
