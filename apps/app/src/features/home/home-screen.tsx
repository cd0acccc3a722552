import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useWorkplace } from '~/data/workplace';
import { GrantedTotals } from '~/features/audits/granted-totals';
import { ChangedClaims } from '~/features/claims/claim-changes';
import { ActiveHolds } from '~/features/exchange/recalls/active-holds';
import { IncomingShipments, RefusedShipments } from '~/features/exchange/shipments/open-shipments';
import { MyCases } from '~/features/fair-work/case-rows';
import { UnfinishedWalks } from '~/features/farms/plots/unfinished-walks';
import { MySuffixedCodes } from '~/features/farms/producers/record-notices';
import { InboxOnHome } from '~/features/inbox/inbox-screen';
import { OpenProcesses } from '~/features/processing/open-processes';
import { MyActivities } from '~/features/projects/activity-cards';
import { ProjectWork } from '~/features/projects/project-work';
import { SearchBox } from '~/features/search/search-box';
import { PartnerInvitations } from '~/features/settings/partner-invitations';
import { SourcingOnHome } from '~/features/sourcing/dashboard';
import { SyncSummary } from '~/features/sync/sync-summary';
import { SyncWarnings } from '~/features/sync/sync-warnings';
import { t } from '~/i18n/t';
import { usePageTitle } from '~/platform/pages';
import { HelpButton } from '~/ui/help-button';
import { Column, Row } from '~/ui/layout';
import { Logo } from '~/ui/logo';
import { Screen } from '~/ui/screen';
import { Heading, Text } from '~/ui/text';
import { makeStyles, useLayout } from '~/ui/theme';
import { CertificationTiles } from './certification-tiles';
import { Figures } from './figures';
import { FirstSteps } from './first-steps';
import { Jobs } from './jobs';
import { RecentWork } from './recent-work';

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const { org, user } = useWorkplace();
  const { isWide } = useLayout();
  usePageTitle(t('Home'));
  // Each part shows itself only to the roles that it serves.
  const parts = (
    <>
      <SyncWarnings />
      <PartnerInvitations />
      <FirstSteps stage="before_first_lot" />
      <ActiveHolds />
      <ChangedClaims />
      <MySuffixedCodes />
      <UnfinishedWalks />

      <Jobs />
      <InboxOnHome />
      <MyCases />
      <MyActivities />
      <ProjectWork />
      <IncomingShipments />
      <RefusedShipments />

      <OpenProcesses />
      <CertificationTiles />
      <SourcingOnHome />
      <Figures />
      <GrantedTotals />
      <FirstSteps stage="after_first_lot" />
      <RecentWork />
    </>
  );
  if (isWide)
    return (
      <Screen title={t('Home')} subtitle={org.name}>
        {parts}
      </Screen>
    );
  return (
    <ScrollView style={styles.page}>
      <Column gap={16} style={styles.band}>
        <Row gap={12}>
          <Logo size={36} />
          <Column fill>
            <Heading level={1} variant="heading" color="onForest">
              {org.name}
            </Heading>
            <Text variant="small" color="onForestMuted">
              {user.name}
            </Text>
          </Column>
          <HelpButton color="onForest" />
        </Row>
        <SyncSummary />
        <SearchBox />
      </Column>
      <View style={styles.parts}>{parts}</View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { backgroundColor: colors.ground },
  band: { padding: 16, paddingTop: 20, backgroundColor: colors.forest },
  parts: { gap: 16, padding: 16, paddingBottom: 32 },
}));
