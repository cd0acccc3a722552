import type { Grant } from '@trace/domain/audits/records';
import { giveGrant, isLive, revokeGrant } from '@trace/domain/audits/grants';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useListed } from '~/data/listed';
import { useNow } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { SyncBadge } from '~/features/base/sync-badge';
import { subjectHref } from '~/features/inspections/inspection-rows';
import { SCOPE_LABELS } from '~/features/standards/labels';
import { useGrants } from '~/features/standards/queries';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Row, TwoColumns } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { EvidenceReads } from './evidence-reads';
import { FindingsCard } from './findings-card';
import { GrantDialog } from './grant-dialog';
import { useOurFindings } from './queries';
import { grantCells, grantLook } from './grant-look';

function OurFindings(): ReactNode {
  const { org } = useWorkplace();
  const findings = useOurFindings(org.id);
  return (
    findings && (
      <FindingsCard
        title={t('Findings')}
        findings={findings.map((finding) => ({ ...finding, href: subjectHref(finding) }))}
        empty={t('No auditor has recorded a finding.')}
      />
    )
  );
}

export function GrantsScreen(): ReactNode {
  const device = useDevice();
  const { can, hasAllSections } = useWorkplace();
  const now = useNow();
  const grants = useGrants('from_org_id');
  const granted = useListed(grants);
  const [isGranting, setGranting] = useState(false);
  async function revoke({ id, to_name, to_org_id }: Grant): Promise<void> {
    const hasAnother = grants?.some(
      (grant) => grant.id !== id && grant.to_org_id === to_org_id && isLive(grant, now),
    );
    const question = {
      title: t('Revoke this access?'),
      text: hasAnother
        ? t('{{name}} was given access twice, and can go on reading until you revoke the other too.', {
            name: to_name,
          })
        : t('{{name}} can read nothing more once this device has synced.', { name: to_name }),
      yes: t('Revoke'),
      destructive: true,
    };
    if (await confirm(question)) await tryAction(() => device.run(revokeGrant, { id }));
  }
  return (
    <Screen
      title={t('Auditors')}
      subtitle={t('Who may read your evidence, and what they found')}
      primary={can(giveGrant) && { label: t('Give access'), icon: Plus, onPress: () => setGranting(true) }}
    >
      <RowsCard
        title={t('Who has access')}
        listing={granted}
        exported={(grant) => grantCells(grant, grant.to_name, now)}
        item={(grant) => ({
          title: grant.to_name ?? t('New access'),
          detail: dotted(
            t(SCOPE_LABELS[grant.scope]),
            grant.project_name,
            t('Until {{day}}', { day: formatDay(grant.expires) }),
          ),
          trailing: (
            <Row>
              <SyncBadge state={grant.sync_state} />
              {isLive(grant, now) && can(revokeGrant) ? (
                <Button kind="quiet" label={t('Revoke')} destructive onPress={() => revoke(grant)} />
              ) : (
                <Badge {...grantLook(grant, now)} />
              )}
            </Row>
          ),
        })}
        empty={t(
          'Nobody outside has access. You can let an auditing body read your evidence, or a standard setter your compliance figures, until a day that an admin chooses.',
        )}
      />
      {!can(giveGrant) && Boolean(granted.total) && (
        <Text variant="small">{t('Only an admin gives or revokes access.')}</Text>
      )}
      <TwoColumns>
        <OurFindings />
        {hasAllSections && <EvidenceReads />}
      </TwoColumns>
      {isGranting && <GrantDialog onClose={() => setGranting(false)} />}
    </Screen>
  );
}
