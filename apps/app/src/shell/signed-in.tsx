import { failureOf } from '@trace/device/sync/status';
import type { Session } from '@trace/domain/base/organizations/session';
import { Refusal } from '@trace/domain/engine/refusals';
import AppWindow from 'lucide-react-native/icons/app-window';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState, type ReactNode } from 'react';
import type { OpenDevice } from '~/data/device';
import { openDevice } from '~/data/open-device';
import { useSession } from '~/data/session';
import { WithHelp } from '~/features/help/help';
import { SettingsGuard } from '~/features/settings/settings-guard';
import { sayProblem, t } from '~/i18n/t';
import { Pages } from '~/platform/pages';
import { Empty, Loading } from '~/ui/states';
import { Ground, Shell } from './shell';
import { NeedsSync, WithDevice } from './with-device';

interface Opening {
  open?: OpenDevice;
  takeOver?: () => void;
  error?: unknown;
  retry?: () => void;
}

function useOpening(session: Session): Opening {
  const [opening, setOpening] = useState<Opening>({});
  const [tries, setTries] = useState(0);
  useEffect(() => {
    const retry = (): void => (setOpening({}), setTries(tries + 1));
    const opened = openDevice(session, (takeOver) => setOpening({ takeOver }));
    opened.then(
      (open) => setOpening({ open }),
      (error: unknown) => setOpening({ error, retry }),
    );
    return () =>
      void opened.then(
        ({ close }) => close(),
        () => undefined,
      );
  }, [session, tries]);
  return opening;
}

function NotOpen({ takeOver, error, retry }: Opening): ReactNode {
  if (takeOver) {
    const text = t('It works in one tab at a time, to keep the records on this device safe.');
    return (
      <Empty
        icon={AppWindow}
        title={t('Commodity Trace is open in another tab')}
        text={text}
        action={{ label: t('Use it here'), onPress: takeOver }}
      />
    );
  }
  if (!error || !retry) return <Loading />;
  // A phone that lacks its database's key asks the server for it.
  const failure = failureOf(error);
  if (failure !== 'storage' && !(error instanceof Refusal && error.code === 'newer_data'))
    return <NeedsSync failure={failure} onRetry={retry} />;
  const text =
    error instanceof Refusal
      ? sayProblem(error)
      : t(
          'Nothing was deleted. In a browser, use an https address and a window that is not private, then reload.',
        );
  return <Empty icon={DatabaseZap} title={t('The storage on this device could not be opened')} text={text} />;
}

function ForSession({ session }: { session: Session }): ReactNode {
  const opening = useOpening(session);
  if (!opening.open)
    return (
      <Ground>
        <NotOpen {...opening} />
      </Ground>
    );
  return (
    <WithDevice open={opening.open}>
      <Shell>
        <WithHelp>
          <SettingsGuard>
            <Pages />
          </SettingsGuard>
        </WithHelp>
      </Shell>
    </WithDevice>
  );
}

/** Everything behind sign-in. Nothing of one session is kept in memory for the next. */
export function SignedIn(): ReactNode {
  const session = useSession();
  return session && <ForSession key={session.token} session={session} />;
}
