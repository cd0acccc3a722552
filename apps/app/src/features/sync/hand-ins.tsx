import type { UseQueryResult } from '@tanstack/react-query';
import type { HandedIn } from '@trace/domain/base/organizations/revocation';
import { APPLIED, type Outcome } from '@trace/domain/engine/protocol';
import { hasAnyRole, MANAGER_ROLES } from '@trace/domain/engine/roles';
import { useState, type ReactNode } from 'react';
import { useDevice, useSyncNow } from '~/data/device';
import { useLocal, useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatMoment } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Checkbox } from '~/ui/choice';
import { Column, Row } from '~/ui/layout';
import { confirm, toast, tryAction } from '~/ui/overlays';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { readNames, subjectOf, type Names } from './entry-names';
import { commandLabel } from './labels';

/** A manager decides only on what is shown. */
const SHOWN_AT_ONCE = 50;

function useHandIns(): UseQueryResult<{ items: HandedIn[]; total: number }> {
  const { user, hasAllSections } = useWorkplace();
  return useOnline('/api/hand-ins', { enabled: hasAnyRole(user.roles, MANAGER_ROLES) && hasAllSections });
}

export function HandInNotice(): ReactNode {
  const total = useHandIns().data?.total ?? 0;
  if (total === 0) return null;
  return (
    <Notice tone="warn" action={{ label: t('Review'), href: '/sync' }}>
      {plural(
        total,
        'A device whose access ended has handed in {{count}} change.',
        'Devices whose access ended have handed in {{count}} changes.',
      )}
    </Notice>
  );
}

function SendersChanges({
  sender,
  changes,
  names,
  onDecided,
}: {
  sender: string;
  changes: HandedIn[];
  names: Names;
  onDecided: () => Promise<unknown>;
}): ReactNode {
  const { api } = useDevice();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const shown = changes.slice(0, SHOWN_AT_ONCE);
  const ids = shown.map(({ id }) => id).filter((id) => !leftOut.includes(id));

  const decide = (accept: boolean): Promise<boolean> =>
    tryAction(async () => {
      const { results } = await api.post<{ results: Outcome[] }>('/api/hand-ins', { ids, accept });
      const failed = accept ? results.filter(({ status }) => status !== APPLIED).length : 0;
      if (failed > 0)
        toast(
          plural(failed, '{{count}} change could not be applied.', '{{count}} changes could not be applied.'),
        );
      setLeftOut([]);
      await onDecided();
    });
  async function reject(): Promise<void> {
    const question = {
      title: plural(ids.length, 'Reject {{count}} change?', 'Reject {{count}} changes?'),
      text: t('The device has no copy left, so this cannot be undone.'),
      yes: t('Reject'),
      destructive: true,
    };
    if (await confirm(question)) await decide(false);
  }

  return (
    <Card title={t('Handed in by {{name}}', { name: sender })}>
      <Text color="muted">
        {t('This work was still unsent when the device’s access ended. Accept only what you trust.')}
      </Text>
      <Column>
        {shown.map(({ id, type, data, acted_at }) => (
          <Checkbox
            key={id}
            label={dotted(commandLabel(type), subjectOf(data, names))}
            hint={formatMoment(acted_at)}
            value={!leftOut.includes(id)}
            onChange={(isOn) => setLeftOut(isOn ? leftOut.filter((other) => other !== id) : [...leftOut, id])}
          />
        ))}
      </Column>
      {changes.length > shown.length && (
        <Text variant="small">{t('More follow once these are decided.')}</Text>
      )}
      {ids.length > 0 && (
        <Row wrap>
          <Button
            kind="primary"
            label={t('Accept {{count}}', { count: ids.length })}
            onPress={() => decide(true)}
          />
          <Button destructive label={t('Reject {{count}}', { count: ids.length })} onPress={reject} />
        </Row>
      )}
    </Card>
  );
}

/** For managers: what revoked devices and deactivated users had not sent yet. */
export function HandIns({ onDecided }: { onDecided: () => void }): ReactNode {
  const query = useHandIns();
  const syncNow = useSyncNow();
  const items = query.data?.items ?? [];
  const stored = useLocal(['hand-in names', query.dataUpdatedAt], (db) => readNames(db, items), {
    keepPrevious: true,
  });
  // A purchase may be from a producer who was handed in with it.
  const names: Names = { ...Object.fromEntries(items.map(({ data }) => [data.id, data.name])), ...stored };
  return [...new Set(items.map(({ user_id }) => user_id))].map((userId) => (
    <SendersChanges
      key={userId}
      sender={names[userId] ?? ''}
      changes={items.filter(({ user_id }) => user_id === userId)}
      names={names}
      onDecided={() => Promise.all([query.refetch().then(onDecided), syncNow()])}
    />
  ));
}
