import ScanLine from 'lucide-react-native/icons/scan-line';
import { Suspense, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Vibration, View } from 'react-native';
import { t } from '~/i18n/t';
import { QrCamera } from '~/platform/qr-camera';
import { IconButton } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { Notice } from '~/ui/status';
import { makeStyles, radius } from '~/ui/theme';

/** A code counts again only after it has been out of sight for this long. */
const OUT_OF_SIGHT_MS = 3000;

interface Props {
  onScan: (text: string) => unknown;
  /**
   * Says whether the last scan is still being handled. A code that is in view meanwhile is read afterwards.
   */
  isPaused?: () => boolean;
  readsBarcodes?: boolean;
}

/** The camera, reading one code after another. */
export function Scanner(props: Props): ReactNode {
  const styles = useStyles();
  const [isUnavailable, setUnavailable] = useState(false);
  const [lastSeen] = useState(() => new Map<string, number>());
  // On the web, the camera goes on calling the first handler that it was given.
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  const read = useCallback(
    (text: string): void => {
      const isNew = Date.now() - (lastSeen.get(text) ?? 0) > OUT_OF_SIGHT_MS;
      if (isNew && latest.current.isPaused?.()) return;
      lastSeen.set(text, Date.now());
      if (!isNew) return;
      Vibration.vibrate(40);
      latest.current.onScan(text);
    },
    [lastSeen],
  );

  if (isUnavailable)
    return (
      <Notice tone="warn" title={t('The camera is not available')}>
        {t('Type the code instead, or allow the camera in the settings of this device.')}
      </Notice>
    );
  return (
    <View role="img" aria-label={t('Camera')} style={styles.finder}>
      <Suspense>
        <QrCamera
          onCode={read}
          readsBarcodes={props.readsBarcodes}
          onUnavailable={() => setUnavailable(true)}
        />
      </Suspense>
      <View style={styles.sights} />
    </View>
  );
}

/** Opens the camera for one code. `onScan` may return why the code will not do, which keeps the camera open. */
export function ScanButton({
  label,
  onScan,
}: {
  label: string;
  onScan: (text: string) => string | void | Promise<string | void>;
}): ReactNode {
  const [scanning, setScanning] = useState<{ problem?: string }>();
  async function take(text: string): Promise<void> {
    const problem = await onScan(text);
    setScanning(problem ? { problem } : undefined);
  }
  return (
    <>
      <IconButton label={label} icon={ScanLine} color="primary" onPress={() => setScanning({})} />
      {scanning && (
        <Dialog title={label} onClose={() => setScanning(undefined)}>
          <Scanner onScan={take} readsBarcodes />
          {scanning.problem ? <Notice tone="bad">{scanning.problem}</Notice> : null}
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  finder: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.forest,
  },
  sights: { width: 168, height: 168, borderWidth: 2, borderColor: colors.gold, borderRadius: radius.sheet },
}));
