import type { SyncState } from '@trace/device/storage/tables';
import { answerFinding, closeFinding } from '@trace/domain/audits/findings';
import type { Finding } from '@trace/domain/audits/records';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { SyncBadge } from '~/features/base/sync-badge';
import { sayProducer } from '~/features/farms/producers/labels';
import { Entry } from '~/features/standards/entry';
import { FINDING_LOOKS, SEVERITY_LOOKS } from '~/features/standards/labels';
import { useRefresh } from '~/features/standards/use-refresh';
import { NoteDialog } from '~/forms/note-dialog';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { dateCell, exportRows } from '~/ui/exported';
import { NoItems } from '~/ui/item';
import { Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';

export interface ListedFinding extends Finding {
  producer_name?: string | null;
  site_name?: string | null;
  sync_state?: SyncState;

  /** The producer's page, where this user can open it. */
  href?: string;
}

const nameOf = ({ site_name, producer_name, subject_label }: ListedFinding): string | undefined =>
  site_name ??
  (producer_name === undefined ? undefined : dotted(sayProducer(producer_name ?? undefined), subject_label));

function FindingEntry({ finding }: { finding: ListedFinding }): ReactNode {
  const device = useDevice();
  const { can, org } = useWorkplace();
  const refresh = useRefresh();
  const [isAnswering, setAnswering] = useState(false);
  const { id, text, response, href } = finding;
  const [isOpen, isAboutUs] = [finding.state === 'open', finding.audited_org_id === org.id];
  const title = nameOf(finding);
  async function close(): Promise<void> {
    const question = {
      title: t('Close this finding?'),
      text: [
        dotted(title, text),
        t('It cannot be opened again. If it blocked the producer’s certification, they get that back.'),
      ].join('\n\n'),
      yes: t('Close finding'),
    };
    if (await confirm(question))
      await tryAction(() => device.run(closeFinding, { id }).then(refresh), t('The finding is closed.'));
  }
  return (
    <Entry>
      {title ? <Text variant="strong">{title}</Text> : null}
      <Row wrap>
        <Badge {...SEVERITY_LOOKS[finding.severity]} />
        <Badge {...FINDING_LOOKS[finding.state]} />
        {finding.sync_state && finding.sync_state !== 'synced' && <SyncBadge state={finding.sync_state} />}
        <Text variant="small">{formatDay(finding.date)}</Text>
      </Row>
      <Text>{text}</Text>
      {response ? <Text color="muted">{t('Answer: {{response}}', { response })}</Text> : null}
      {isOpen && (
        <Row wrap>
          {isAboutUs && can(answerFinding) && (
            <Button label={t('Answer')} onPress={() => setAnswering(true)} />
          )}
          {!isAboutUs && <Button label={t('Close finding')} onPress={close} />}
          {href && (
            <Button
              kind="quiet"
              label={finding.facility_id ? t('Open site') : t('Open producer')}
              href={href}
            />
          )}
        </Row>
      )}
      {isAnswering && (
        <NoteDialog
          command={answerFinding}
          data={{ id, response }}
          name="response"
          title={t('Answer the finding')}
          label={t('What was done')}
          save={t('Send answer')}
          onClose={() => setAnswering(false)}
        >
          <Text>{text}</Text>
        </NoteDialog>
      )}
    </Entry>
  );
}

interface Props {
  title: string;
  findings: readonly ListedFinding[];
  /** Without it, an empty list is not shown. */
  empty?: string;
}

/** The same for both sides: the organization answers a finding, and the auditor closes it. */
export function FindingsCard({ title, findings, empty }: Props): ReactNode {
  if (findings.length === 0 && !empty) return null;
  const exportAll = exportRows(title, findings, (finding) => ({
    ...(finding.producer_name !== undefined && { [t('Producer or site')]: nameOf(finding) }),
    [t('Date')]: dateCell(finding.date),
    [t('Severity')]: t(SEVERITY_LOOKS[finding.severity].label),
    [t('State')]: t(FINDING_LOOKS[finding.state].label),
    [t('Finding')]: finding.text,
    [t('Response')]: finding.response,
  }));
  return (
    <Card list title={title} tool={findings.length > 0 && exportAll}>
      {findings.map((finding) => (
        <FindingEntry key={finding.id} finding={finding} />
      ))}
      {findings.length === 0 && empty && <NoItems>{empty}</NoItems>}
    </Card>
  );
}
