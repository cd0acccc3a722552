import { answerDiligence } from '@trace/domain/due-diligence/assessments';
import { GAPS, type KeptExport, type LotReport } from '@trace/domain/eudr/reports';
import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Send from 'lucide-react-native/icons/send';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import type { LotRow } from '~/features/ledger/lot-rows';
import { dotted, formatMoment } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import { Button, type Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Column, Grid } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { useDiligence } from './diligence/queries';
import { PrepareStatementDialog, Statements } from './statements';

interface PaperProps extends Action {
  /** What it is for or, while it is disabled, what it waits for. */
  about: string;
  kind?: 'primary';
  make: () => unknown;
}

function Paper({ about, make, ...action }: PaperProps): ReactNode {
  const [isBusy, setBusy] = useState(false);
  async function press(): Promise<void> {
    setBusy(true);
    await tryAction(async () => make());
    setBusy(false);
  }
  return (
    <Column gap={6}>
      <Button {...action} busy={isBusy} onPress={press} />
      <Text variant="small">{about}</Text>
    </Column>
  );
}

interface Props {
  lot: LotRow;
  report: LotReport;
  refresh: () => unknown;
}

export function LotPapers({ lot, report, refresh }: Props): ReactNode {
  const { api } = useDevice();
  const [isPreparing, setPreparing] = useState(false);
  const { org, can } = useWorkplace();
  const diligence = useDiligence(lot.id, can(answerDiligence)).data;
  const mayPrepare = diligence?.state === 'negligible';
  const isComplete = !report.blockers.some(({ kind }) => GAPS.includes(kind));
  const incomplete = t('It needs every plot behind the lot.');
  const download = async (route: string, ending: string, type: string): Promise<void> =>
    saveFile(`${lot.code}-${ending}`, await api.download(`/api/lots/${lot.id}/${route}`), type);
  const downloadKept = async ({ id, file_name, media_type }: KeptExport): Promise<void> =>
    saveFile(file_name, await api.download(`/api/eudr/exports/${id}`), media_type);
  async function exportLot(body: object): Promise<void> {
    const kept = await api.post<KeptExport>(`/api/lots/${lot.id}/eudr/exports`, body);
    refresh();
    await downloadKept(kept);
  }
  return (
    <>
      <Card title={t('Papers for the EU')}>
        <Grid min={220}>
          <Paper
            kind="primary"
            label={t('Geolocation file')}
            about={isComplete ? t('The plots, in the form that the EU’s system takes.') : incomplete}
            icon={MapPinned}
            disabled={!isComplete}
            make={() => exportLot({})}
          />
          <Paper
            label={t('Prepare a statement')}
            about={
              mayPrepare
                ? t('All that a due diligence statement needs.')
                : t('It needs a signed conclusion of negligible risk.')
            }
            icon={FileCheck}
            disabled={!mayPrepare}
            make={() => setPreparing(true)}
          />
          <Paper
            label={t('Dossier')}
            about={t('Origins, map, screening and certificates, as a PDF.')}
            icon={FileText}
            make={() => download('eudr.pdf', 'dossier.pdf', 'application/pdf')}
          />
          {lot.state === 'dispatched' && (
            <Paper
              label={t('Package for the buyer')}
              about={isComplete ? t('Plots and papers, for a buyer on another server.') : incomplete}
              icon={Send}
              disabled={!isComplete}
              make={() => download('package.geojson', 'package.geojson', 'application/geo+json')}
            />
          )}
          <Paper
            label={t('EPCIS history')}
            about={t('The lot’s events, for another traceability system.')}
            icon={Waypoints}
            make={() => download('epcis.json', 'epcis.json', 'application/ld+json')}
          />
        </Grid>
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
          defaults={{
            description: lot.commodity?.slice(0, 150),
            net_mass_kg: report.kg,
            hs_heading: diligence?.facts.hs_code?.slice(0, 6),
            eori: org.eori,
          }}
          prepare={(statement) => exportLot({ statement })}
          onClose={() => setPreparing(false)}
        />
      )}
    </>
  );
}
