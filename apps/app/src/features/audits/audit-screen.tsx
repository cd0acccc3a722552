import type { AuditDashboard } from '@trace/domain/audits/reports';
import Dices from 'lucide-react-native/icons/dices';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { withFilters } from '~/data/with-filters';
import { useWorkplace } from '~/data/workplace';
import { DashboardFilters } from '~/features/base/dashboards/filters';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useListParams } from '~/ui/list-params';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Tabs } from '~/ui/tabs';
import { SampleDialog } from './audit-dialogs';
import { Audited } from './audited';
import { Records } from './records';
import { printAuditReport } from './report';
import { SampleAndFindings } from './sample';
import { Volume } from './volume';

export function AuditScreen(): ReactNode {
  const params = useListParams('');
  const [isDrawing, setDrawing] = useState(false);
  const { api } = useDevice();
  const { org, user } = useWorkplace();
  const [isPrinting, setPrinting] = useState(false);
  const { org: orgId = '', season, region, view = 'sample' } = params.values;
  const query = useOnline<AuditDashboard>(withFilters(`/api/audits/${orgId}/dashboard`, { season, region }));
  const draw = view === 'sample' && query.isSuccess && { icon: Dices, onPress: () => setDrawing(true) };
  const hasSample = Boolean(query.data?.sample);
  async function print(): Promise<void> {
    setPrinting(true);
    await tryAction(() => printAuditReport(api, { orgId, by: dotted(user.name, org.name), season, region }));
    setPrinting(false);
  }
  return (
    <Screen
      title={query.data?.name ?? t('Audit')}
      subtitle={t('Read only. The organization sees what you open.')}
      back="/audits"
      primary={!hasSample && draw && { ...draw, label: t('Draw a sample') }}
      actions={[
        query.isSuccess && { label: t('Print report'), icon: Printer, busy: isPrinting, onPress: print },
        hasSample && draw && { ...draw, label: t('Draw another sample') },
      ]}
    >
      <Tabs
        value={view}
        onChange={(chosen) => params.set({ view: chosen })}
        options={[
          { value: 'sample', label: t('Sample') },
          { value: 'volume', label: t('Certified volume') },
          { value: 'records', label: t('Records') },
        ]}
      />
      <Audited query={query}>
        {(dashboard) => {
          if (view === 'records') return <Records orgId={orgId} params={params} />;
          return view === 'volume' ? (
            <>
              <DashboardFilters choices={{ seasons: dashboard.seasons }} params={params} />
              <Volume orgId={orgId} season={season} />
            </>
          ) : (
            <>
              <DashboardFilters choices={dashboard} params={params} />
              <SampleAndFindings orgId={orgId} dashboard={dashboard} />
            </>
          );
        }}
      </Audited>
      {isDrawing && <SampleDialog orgId={orgId} season={season} onClose={() => setDrawing(false)} />}
    </Screen>
  );
}
