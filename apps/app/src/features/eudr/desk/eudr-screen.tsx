import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { sayLotQuantity, type LotRow } from '~/features/ledger/lot-rows';
import { dotted, formatDay } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import { optionsOf } from '~/ui/choice';
import type { ItemProps } from '~/ui/item';
import { tryAction } from '~/ui/overlays';
import { OptionsDialog } from '~/ui/picker';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Badge, Notice } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { EUDR_ROLE_LABELS, FILING_LOOKS } from '../diligence/words';
import { ForestDatasets } from './forest-datasets';
import { useAssessedLots, useLotsToAssess } from './queries';
import { Register } from './register';
import { EudrSetup } from './setup';

const VIEWS = {
  lots: msg('Due diligence'),
  register: msg('Statements'),
  forest: msg('Forest data'),
  setup: msg('Role and accounts'),
};
type View = keyof typeof VIEWS;

/** The lots on which work has begun, and those in stock that could be next. Whether a conclusion still holds shows on its page. */
function LotsToAssess(): ReactNode {
  const begun = useAssessedLots();
  const waiting = useLotsToAssess();
  const itemOf = (lot: LotRow, more?: string): ItemProps => ({
    icon: Package,
    title: lot.code,
    detail: dotted(lot.commodity, sayLotQuantity(lot), more),
    href: `/eudr/${lot.id}`,
  });
  return (
    <>
      <RowsCard
        title={t('Lots in stock without an assessment')}
        listing={waiting}
        item={(lot) => itemOf(lot)}
        empty={t('None. Goods that you receive or make show here.')}
      />
      {Boolean(begun.total) && (
        <RowsCard
          title={t('Assessments')}
          listing={begun}
          item={(lot) => ({
            ...itemOf(
              lot,
              lot.signed_on ? t('Signed on {{day}}', { day: formatDay(lot.signed_on) }) : t('Draft'),
            ),
            trailing: lot.filed && <Badge {...FILING_LOOKS[lot.filed]} />,
          })}
          empty=""
        />
      )}
    </>
  );
}

export function EudrScreen(): ReactNode {
  const { api } = useDevice();
  const { org } = useWorkplace();
  const year = Number(useToday().slice(0, 4));
  const asked = useLocalSearchParams<{ view?: string }>().view ?? '';
  const [isReporting, setReporting] = useState(false);
  const files = !org.eudr_role || org.eudr_role === 'operator';
  const view = Object.hasOwn(VIEWS, asked) ? (asked as View) : files ? 'lots' : 'register';
  const report = (of: string | null): Promise<boolean> =>
    tryAction(async () =>
      saveFile(
        `due-diligence-${of}.pdf`,
        await api.download(`/api/eudr/report.pdf?year=${of}`),
        'application/pdf',
      ),
    );
  return (
    <Screen
      kind="narrow"
      title={t('EUDR')}
      subtitle={org.eudr_role ? t(EUDR_ROLE_LABELS[org.eudr_role]) : t('The EU’s deforestation regulation')}
      actions={[files && { label: t('Annual report'), icon: FileText, onPress: () => setReporting(true) }]}
    >
      {!org.eudr_role && view !== 'setup' && (
        <Notice action={{ label: t('Set your role'), onPress: () => router.setParams({ view: 'setup' }) }}>
          {t('Your duties follow from your role. An admin sets it.')}
        </Notice>
      )}
      <Tabs value={view} onChange={(next) => router.setParams({ view: next })} options={optionsOf(VIEWS)} />
      {view === 'lots' && <LotsToAssess />}
      {view === 'register' && <Register />}
      {view === 'forest' && <ForestDatasets />}
      {view === 'setup' && <EudrSetup />}
      {isReporting && (
        <OptionsDialog
          title={t('Annual report')}
          options={[0, 1, 2, 3, 4].map((back) => ({
            value: String(year - back),
            label: String(year - back),
          }))}
          value={undefined}
          onPick={(of) => void report(of)}
          onClose={() => setReporting(false)}
        />
      )}
    </Screen>
  );
}
