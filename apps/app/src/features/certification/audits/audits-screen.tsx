import { closeFinding } from '@trace/domain/certification/findings';
import { isLive } from '@trace/domain/certification/shares';
import Building from 'lucide-react-native/icons/building';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { exportRows } from '~/features/files/exported';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card, Item } from '~/ui/card';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Badge } from '~/ui/status';
import { useNow } from '../queries';
import { findingCells } from './audit-cells';
import { FindingRow } from './finding-row';
import { useSend } from './send';
import { shareLook, useShares } from './share-look';

export function AuditsScreen(): ReactNode {
  const [shares, now, send] = [
    useShares('to_org_id')?.filter(({ scope }) => scope === 'audit'),
    useNow(),
    useSend(),
  ];
  const open = useLocal(['open findings'], (db) =>
    db.selectFrom('findings').selectAll().where('state', '=', 'open').orderBy('date').execute(),
  );
  const nameOf = (finding: { audited_org_id: string }): string =>
    shares?.find(({ from_org_id }) => from_org_id === finding.audited_org_id)?.from_name ?? '';
  return (
    <Screen title={t('Audits')}>
      {shares?.length === 0 ? (
        <Empty
          icon={FileSearch}
          title={t('No evidence is shared with you yet')}
          text={t("Ask the organization's admin to grant your body a Share.")}
        />
      ) : (
        <Card list title={t('Organizations')}>
          {shares?.map((share) => (
            <Item
              key={share.id}
              icon={Building}
              title={share.from_name}
              detail={t('Until {{day}}', { day: formatDay(share.expires) })}
              trailing={<Badge {...shareLook(share, now)} />}
              href={isLive(share, now) ? `/audits/${share.from_org_id}` : undefined}
            />
          ))}
        </Card>
      )}
      {Boolean(open?.length) && (
        <Card
          list
          title={t('Open findings')}
          tool={exportRows(t('Open findings'), open ?? [], (finding) => ({
            [t('Organization')]: nameOf(finding),
            ...findingCells(finding),
          }))}
        >
          {open?.map((finding) => (
            <FindingRow
              key={finding.id}
              finding={finding}
              title={nameOf(finding)}
              action={{
                label: t('Close finding'),
                onPress: () =>
                  tryAction(() => send(closeFinding, { id: finding.id }), t('The finding is closed.')),
              }}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
