import type { Wording } from '@trace/domain/standards/example-standard';
import type { Standard } from '@trace/domain/standards/records';
import { revisionsBetween, type Revision } from '@trace/domain/standards/requirements';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { dotted } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { NoItems } from '~/ui/item';
import { Row } from '~/ui/layout';
import { Badge, type StatusLook } from '~/ui/status';
import { Text } from '~/ui/text';
import { detailsOf } from './checklist';
import { Entry } from './entry';
import { useChecklist } from './queries';

const ADDED: StatusLook = { label: msg('Added'), tone: 'good', icon: Plus };
const CHANGED: StatusLook = { label: msg('Changed'), tone: 'info', icon: Pencil };
const REMOVED: StatusLook = { label: msg('Removed'), tone: 'bad', icon: Minus };

const describe = (wording: Wording): string =>
  dotted(
    wording.text,
    wording.chapter,
    t('Level {{level}}', { level: wording.level }),
    wording.critical && t('Critical'),
    ...detailsOf(wording),
  );

export function sayRevisions(revisions: readonly Revision[]): string {
  if (revisions.length === 0) return t('No requirement has changed.');
  const added = revisions.filter(({ before }) => !before).length;
  const removed = revisions.filter(({ after }) => !after).length;
  const changed = revisions.length - added - removed;
  return t('Requirements added: {{added}}, changed: {{changed}}, removed: {{removed}}.', {
    added,
    changed,
    removed,
  });
}

export function Revisions({
  previous,
  checklist,
}: {
  previous: Standard;
  checklist: readonly Wording[];
}): ReactNode {
  const before = useChecklist(previous.id);
  if (!before) return null;
  const revisions = revisionsBetween(before, checklist);
  return (
    <Card list title={t('Changes since version {{version}}', { version: previous.edition })}>
      {revisions.map(({ code, before: was, after }) => (
        <Entry key={code}>
          <Row wrap>
            <Text variant="strong">{code}</Text>
            <Badge {...(was ? (after ? CHANGED : REMOVED) : ADDED)} />
          </Row>
          {after && <Text>{describe(after)}</Text>}
          {was && <Text color="muted">{t('Was: {{wording}}', { wording: describe(was) })}</Text>}
        </Entry>
      ))}
      {revisions.length === 0 && <NoItems>{t('No requirement has changed.')}</NoItems>}
    </Card>
  );
}
