import { monthsAfter } from '@trace/domain/calendar';
import { answerFinding } from '@trace/domain/certification/findings';
import type { Finding, Share } from '@trace/domain/certification/records';
import type { EvidenceRead } from '@trace/domain/certification/reports';
import { grantShare, isLive, revokeShare } from '@trace/domain/certification/shares';
import type { Organization } from '@trace/domain/organizations/records';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useNewId } from '~/data/ids';
import { useLocal, useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { SyncBadge } from '~/features/sync/sync-badge';
import { DayField } from '~/forms/day-field';
import { ChoiceField, PickerField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay, formatMoment } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card, Item, NoItems } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { SCOPE_LABELS, SUBJECT_LABELS } from '../labels';
import { NoteDialog } from '../note-dialog';
import { useNow, useToday } from '../queries';
import { FindingRow } from './finding-row';
import { shareLook, useShares } from './share-look';

function GrantDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useCommandForm({
    command: grantShare,
    defaults: { id: useNewId(), scope: 'audit', expires: monthsAfter(useToday(), 3) },
    onSaved: onClose,
  });
  const isAudit = form.state.watch('scope') === 'audit';
  const bodies = useOnline<{ items: Pick<Organization, 'id' | 'name' | 'code' | 'type'>[] }>(
    '/api/oversight-bodies',
  );
  return (
    <FormDialog form={form} title={t('Grant a Share')} save={t('Grant')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="scope"
        label={t('What to share')}
        options={optionsOf(SCOPE_LABELS)}
        hint={
          isAudit
            ? t('Producers, plots, inspections, photos and lots, without prices. Nothing can be changed.')
            : t('Rates by requirement and region. No producer can be made out.')
        }
      />
      <Online query={bodies}>
        {({ items }) => (
          <PickerField
            form={form}
            name="to_org_id"
            label={t('With')}
            options={items
              .filter(({ type }) => (type === 'auditor') === isAudit)
              .map(({ id, name, code }) => ({ value: id, label: name, detail: code }))}
          />
        )}
      </Online>
      <DayField form={form} name="expires" label={t('Last day')} />
    </FormDialog>
  );
}

function Findings(): ReactNode {
  const { can, org } = useWorkplace();
  const [answering, setAnswering] = useState<Finding>();
  const findings = useLocal(['our findings'], (db) =>
    db
      .selectFrom('findings')
      .innerJoin('producers', 'producers.id', 'producer_id')
      .selectAll('findings')
      .select('producers.name as producer')
      .where('audited_org_id', '=', org.id)
      .orderBy('state', 'desc')
      .orderBy('date', 'desc')
      .execute(),
  );
  return (
    <>
      <Card list title={t('Findings')}>
        {findings?.map((finding) => (
          <FindingRow
            key={finding.id}
            finding={finding}
            title={dotted(finding.producer, finding.auditor_name)}
            action={can(answerFinding) && { label: t('Answer'), onPress: () => setAnswering(finding) }}
          />
        ))}
        {findings?.length === 0 && <NoItems>{t('No auditor has recorded a finding.')}</NoItems>}
      </Card>
      {answering && (
        <NoteDialog
          command={answerFinding}
          data={{ id: answering.id, response: answering.response }}
          name="response"
          title={t('Answer the finding')}
          label={t('What was done')}
          save={t('Send answer')}
          onClose={() => setAnswering(undefined)}
        >
          <Text>{answering.text}</Text>
        </NoteDialog>
      )}
    </>
  );
}

function Reads(): ReactNode {
  const [limit, setLimit] = useState(20);
  const reads = useOnline<{ items: EvidenceRead[] }>(`/api/evidence-reads?limit=${limit}`);
  const ids = reads.data?.items.flatMap(({ record_id }) => record_id ?? []) ?? [];
  const names = useLocal(['read producers', ids], (db) =>
    db.selectFrom('producers').select(['id', 'name']).where('id', 'in', ids).execute(),
  );
  return (
    <Online query={reads}>
      {({ items }) => (
        <Card list title={t('Who read what')}>
          {items.map(({ id, at, body, reader, subject, record_id }) => (
            <Item
              key={id}
              title={dotted(
                t(SUBJECT_LABELS[subject] ?? msg('Evidence')),
                names?.find((row) => row.id === record_id)?.name,
              )}
              detail={dotted(reader, body, formatMoment(at))}
            />
          ))}
          {items.length === 0 && <NoItems>{t('No evidence has been read yet.')}</NoItems>}
          {items.length === limit && limit < 1000 && (
            <Button kind="quiet" label={t('Show more')} onPress={() => setLimit(Math.min(1000, limit * 5))} />
          )}
        </Card>
      )}
    </Online>
  );
}

export function SharesScreen(): ReactNode {
  const [device, { can }, granted, now] = [useDevice(), useWorkplace(), useShares('from_org_id'), useNow()];
  const [isGranting, setGranting] = useState(false);
  async function revoke({ id, to_name }: Share): Promise<void> {
    const question = {
      title: t('Revoke this Share?'),
      text: t('{{name}} can read nothing more once this device has synced.', { name: to_name }),
      yes: t('Revoke'),
      destructive: true,
    };
    if (await confirm(question)) await tryAction(() => device.run(revokeShare, { id }));
  }
  return (
    <Screen
      title={t('Auditors')}
      subtitle={t('Who may read your evidence, and what they found')}
      primary={can(grantShare) && { label: t('Grant a Share'), icon: Plus, onPress: () => setGranting(true) }}
    >
      <Card list title={t('Shares')}>
        {granted?.map((share) => (
          <Item
            key={share.id}
            title={share.to_name ?? t('New Share')}
            detail={dotted(
              t(SCOPE_LABELS[share.scope]),
              t('Until {{day}}', { day: formatDay(share.expires) }),
            )}
            trailing={
              <Row>
                <SyncBadge state={share.sync_state} />
                {isLive(share, now) && can(revokeShare) ? (
                  <Button label={t('Revoke')} destructive onPress={() => revoke(share)} />
                ) : (
                  <Badge {...shareLook(share, now)} />
                )}
              </Row>
            }
          />
        ))}
        {granted?.length === 0 && (
          <NoItems>
            {t('Nothing is shared. An admin can grant a Share to an auditing body or a standard setter.')}
          </NoItems>
        )}
      </Card>
      <Findings />
      <Reads />
      {isGranting && <GrantDialog onClose={() => setGranting(false)} />}
    </Screen>
  );
}
