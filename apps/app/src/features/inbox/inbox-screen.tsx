import type { SignInOptions } from '@trace/domain/base/organizations/session';
import { sayDeadline, type InboxLine } from '@trace/domain/inbox/inbox';
import { setDailyMail } from '@trace/domain/inbox/manifest';
import { INBOX_PARTS } from '@trace/domain/inbox/topic';
import { msg } from '@trace/domain/values/text';
import InboxIcon from 'lucide-react-native/icons/inbox';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { formatDay, formatNumber } from '~/i18n/format';
import { reader } from '~/i18n/language';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Checkbox } from '~/ui/choice';
import { Item } from '~/ui/item';
import { Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { Badge, type StatusLook } from '~/ui/status';
import { Text } from '~/ui/text';
import { useInbox } from './use-inbox';

const NEW: StatusLook = { label: msg('New'), tone: 'info', icon: Sparkle };

function Line({ line, isNew }: { line: InboxLine; isNew: boolean }): ReactNode {
  const today = useToday();
  return (
    <Item
      title={t(line.label)}
      detail={sayDeadline(line, today, t, formatDay)}
      href={line.href}
      trailing={
        <Row>
          {isNew && <Badge {...NEW} />}
          <Text variant="heading" color={(line.due ?? today) < today ? 'bad' : 'ink'}>
            {formatNumber(line.count)}
          </Text>
        </Row>
      }
    />
  );
}

const SHOWN_ON_HOME = 4;

export function InboxOnHome(): ReactNode {
  const lines = useInbox()?.lines ?? [];
  return (
    lines.length > 0 && (
      <Card
        list
        title={t('Inbox')}
        action={{ label: t('See all {{count}}', { count: lines.length }), href: '/inbox' }}
      >
        {lines.slice(0, SHOWN_ON_HOME).map((line) => (
          <Line key={line.label} line={line} isNew={false} />
        ))}
      </Card>
    )
  );
}

function DailyMail(): ReactNode {
  const device = useDevice();
  const { user } = useWorkplace();
  const options = useOnline<SignInOptions>('/auth/options').data;
  return (
    <Card>
      <Checkbox
        label={t('Mail me my inbox each morning')}
        hint={
          options && !options.sends_mail
            ? t('This server sends no mail yet. Its operator can set that up.')
            : t(
                'It goes to the address that you sign in with, and only when something is in it. It names nobody.',
              )
        }
        value={Boolean(user.mail_language)}
        onChange={(isWanted) =>
          void tryAction(() =>
            device.run(setDailyMail, { mail_language: isWanted ? reader().language : null }),
          )
        }
      />
    </Card>
  );
}

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  // Lines are recorded as seen as soon as the screen opens. This keeps them marked as new until the user
  // leaves it.
  const [wereNew, setWereNew] = useState<string[]>([]);
  const fresh = inbox?.lines.filter(({ isNew }) => isNew).map(({ label }) => label) ?? [];
  if (fresh.some((label) => !wereNew.includes(label))) setWereNew([...wereNew, ...fresh]);
  const markSeen = useEffectEvent(() => void tryAction(async () => inbox?.markSeen()));
  useEffect(() => markSeen(), [fresh.length]);
  return (
    <Screen kind="narrow" title={t('Inbox')}>
      {!inbox && <Loading />}
      {inbox?.lines.length === 0 && (
        <Empty
          icon={InboxIcon}
          title={t('Nothing waits for you')}
          text={t('Work for you, changes that concern you and papers that end show here.')}
        />
      )}
      {Object.entries(INBOX_PARTS).map(([part, title]) => {
        const lines = inbox?.lines.filter((line) => line.part === part) ?? [];
        return (
          lines.length > 0 && (
            <Card key={part} list title={t(title)}>
              {lines.map((line) => (
                <Line key={line.label} line={line} isNew={wereNew.includes(line.label)} />
              ))}
            </Card>
          )
        );
      })}
      <DailyMail />
    </Screen>
  );
}
