import { grievanceUrl } from '@trace/domain/fair-work/grievance-url';
import { cases, labourRules, people } from '@trace/domain/fair-work/records';
import { labourRuleCommands } from '@trace/domain/fair-work/rules';
import type { FairWorkTotals } from '@trace/domain/fair-work/totals';
import { caseTriggerCommands } from '@trace/domain/fair-work/triggers';
import { priceCommands } from '@trace/domain/money/prices';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flag from 'lucide-react-native/icons/flag';
import Printer from 'lucide-react-native/icons/printer';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useSyncStatus } from '~/data/device';
import { withFilters } from '~/data/with-filters';
import { useWorkplace } from '~/data/workplace';
import { useOwnFigures } from '~/features/base/dashboards/last-figures';
import { useSectionFilter } from '~/features/base/section-filter';
import { dotted } from '~/i18n/format';
import { reader } from '~/i18n/language';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { namedOptions, Choice } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { FilterChip } from '~/ui/filter-chip';
import { Item } from '~/ui/item';
import { LANGUAGE_OPTIONS } from '~/ui/language-choice';
import { Row } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { tryAction } from '~/ui/overlays';
import { Picker } from '~/ui/picker';
import { Screen } from '~/ui/screen';
import { Online, OfflineFigures } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { NewCaseDialog } from './case-dialogs';
import { printPoster } from './poster';
import { useCaseWorkers } from './queries';
import { FairWorkFigures } from './totals';
import { CaseTriggers } from './triggers';

function PosterDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { org, liveFacilities, facility } = useWorkplace();
  const { publicUrl = '' } = useSyncStatus();
  const [site, setSite] = useState<string | null>(null);
  const [language, setLanguage] = useState<string | null>(reader().language);
  const print = (): Promise<boolean> =>
    tryAction(() =>
      printPoster(grievanceUrl(publicUrl, org.id, site), dotted(org.name, facility(site)?.name), language),
    );
  return (
    <Dialog
      title={t('Poster for grievances')}
      onClose={onClose}
      primary={{ label: t('Print'), icon: Printer, onPress: print }}
    >
      <Text color="muted">
        {t(
          'Its code opens a page on which anyone can write to the case workers. Receipts carry such a code too.',
        )}
      </Text>
      <Picker
        label={t('Site')}
        optional
        options={namedOptions(liveFacilities)}
        value={site}
        onChange={setSite}
      />
      <Choice label={t('Language')} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
    </Dialog>
  );
}

function OwnTotals(): ReactNode {
  const params = useListParams('');
  const { filter } = useSectionFilter(params);
  const figures = useOwnFigures<FairWorkTotals>(
    withFilters('/api/dashboards/fair-work', { section: params.values.section }),
  );
  return (
    <Online query={figures}>
      {({ data, at, isStored }) => (
        <>
          {filter && (
            <Row>
              <FilterChip {...filter} params={params} />
            </Row>
          )}
          {isStored && <OfflineFigures at={at} />}
          <FairWorkFigures totals={data} />
        </>
      )}
    </Online>
  );
}

export function FairWorkScreen(): ReactNode {
  const { can, reads, hasFarms } = useWorkplace();
  const workers = useCaseWorkers();
  const [open, setOpen] = useState<'report' | 'poster'>();
  const close = (): void => setOpen(undefined);
  const isManager = can(labourRuleCommands.create);

  return (
    <Screen
      title={t('Fair work')}
      primary={{
        label: reads(cases) ? t('New case') : t('Report a concern'),
        icon: Flag,
        onPress: () => setOpen('report'),
      }}
      actions={[
        Boolean(workers?.length) && {
          label: t('Poster for grievances'),
          icon: Printer,
          onPress: () => setOpen('poster'),
        },
      ]}
    >
      {workers?.length === 0 && (
        <Notice tone="warn" title={t('Nobody is a case worker yet')}>
          {t('Only case workers read reports and grievances. An admin gives someone that role in Settings.')}
        </Notice>
      )}
      {(isManager || reads(cases)) && <OwnTotals />}
      <Card list>
        {reads(cases) && (
          <Item icon={ShieldCheck} title={t('Cases')} detail={t('From identified to closed')} href="/cases" />
        )}
        {reads(people) && (
          <Item
            icon={Users}
            title={t('People')}
            detail={t('Household members and workers, with their wages')}
            href="/fair-work/people"
          />
        )}
        {hasFarms && can(priceCommands.create) && (
          <Item
            icon={ChartColumn}
            title={t('Living income')}
            detail={t('Net household income, against what a household needs')}
            href="/payments/living-income"
          />
        )}
        {reads(labourRules) && (
          <Item
            icon={Scale}
            title={t('Rules by country')}
            detail={t('Ages, hours, deadlines, wages and living income')}
            href="/fair-work/rules"
          />
        )}
      </Card>
      {can(caseTriggerCommands.create) && <CaseTriggers />}
      {open === 'report' && <NewCaseDialog onClose={close} />}
      {open === 'poster' && <PosterDialog onClose={close} />}
    </Screen>
  );
}
