import Constants from 'expo-constants';
import { strToU8 } from 'fflate';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '~/data/device';
import { MapView } from '~/features/map/map-view';
import { Scanner } from '~/features/scanning/scanner';
import { msg, sayError, t } from '~/i18n/t';
import { describeHandset } from '~/platform/handset';
import { saveFile } from '~/platform/save-file';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Column, Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Badge, type StatusLook } from '~/ui/status';
import { Text } from '~/ui/text';
import { checkGps, checkPhoto, checkPrinting, checkStorage, type Outcome } from './checks';

const PARTS = {
  storage: { title: msg('Storage'), hint: msg('Writes to this device, and reads it back.') },
  gps: { title: msg('GPS'), hint: msg('Stand outside. It can take a minute.') },
  photo: { title: msg('Photo'), hint: msg('Take a photo of anything.') },
  scanner: { title: msg('Scanning'), hint: msg('Show the camera any QR code or barcode.') },
  map: { title: msg('Map'), hint: msg('Draws a map of the world.') },
  printing: { title: msg('Printing'), hint: msg('Prints one test page.') },
};
type Part = keyof typeof PARTS;
const ORDER = Object.keys(PARTS) as Part[];

const WORKS: StatusLook = { label: msg('Works'), tone: 'good', icon: CircleCheck };
const FAILS: StatusLook = { label: msg('Does not work'), tone: 'bad', icon: CircleAlert };
/** How long the camera and the map get before they count as not working. */
const PATIENCE_MS = 45_000;

type Outcomes = Partial<Record<Part, Outcome>>;

function reportOf(outcomes: Outcomes): string {
  const lines = ORDER.map((part) => {
    const outcome = outcomes[part];
    const result = outcome
      ? `${t((outcome.works ? WORKS : FAILS).label)}. ${outcome.detail}`
      : t('Not tried');
    return `${t(PARTS[part].title)}: ${result}`;
  });
  const app = `Commodity Trace ${Constants.expoConfig?.version ?? ''} (${Platform.OS})`;
  return [app, describeHandset(), new Date().toISOString(), '', ...lines, ''].join('\n');
}

/** Tries each part of the phone that field work needs, before it is taken there. */
export function PhoneCheckScreen(): ReactNode {
  const { db } = useDevice();
  const [outcomes, setOutcomes] = useState<Outcomes>({});
  // The check that is under way. The camera and the map are checked by showing them, and they report to
  // `end`.
  const [running, setRunning] = useState<{
    part: Part;
    stop: AbortController;
    end: (found: Outcome) => void;
  }>();
  useEffect(() => () => running?.stop.abort(), [running]);

  async function start(part: Part): Promise<void> {
    const stop = new AbortController();
    const found = await new Promise<Outcome>((end, fail) => {
      setRunning({ part, stop, end });
      const run = {
        storage: () => checkStorage(db),
        gps: () => checkGps(stop.signal),
        photo: checkPhoto,
        printing: checkPrinting,
      }[part as string];
      if (run) return void run().then(end, fail);
      const timer = setTimeout(
        () => end({ works: false, detail: t('Nothing came of it in time.') }),
        PATIENCE_MS,
      );
      stop.signal.addEventListener('abort', () => clearTimeout(timer));
    }).catch((error: unknown) => ({ works: false, detail: `${sayError(error)} (${String(error)})` }));
    if (stop.signal.aborted) return;
    setOutcomes((before) => ({ ...before, [part]: found }));
    setRunning(undefined);
  }
  const send = (): void =>
    void tryAction(() => saveFile('phone-check.txt', strToU8(reportOf(outcomes)), 'text/plain'));

  return (
    <Screen
      kind="form"
      title={t('Check this phone')}
      back="/settings"
      primary={{ label: t('Send the report'), icon: Send, onPress: send }}
    >
      <Text color="muted">
        {t('Try each part before a trip. The report names this phone and what works, and holds no records.')}
      </Text>
      {ORDER.map((part) => {
        const [outcome, trying] = [outcomes[part], running?.part === part ? running : undefined];
        return (
          <Card key={part}>
            <Row role="group" aria-label={t(PARTS[part].title)} gap={12}>
              <Column fill gap={4} aria-live="polite">
                <Row wrap>
                  <Text variant="strong">{t(PARTS[part].title)}</Text>
                  {outcome && !trying && <Badge {...(outcome.works ? WORKS : FAILS)} />}
                </Row>
                <Text variant="small">{outcome && !trying ? outcome.detail : t(PARTS[part].hint)}</Text>
              </Column>
              {trying ? (
                <Button label={t('Cancel')} onPress={() => setRunning(undefined)} />
              ) : (
                <Button label={t('Try')} onPress={() => void start(part)} />
              )}
            </Row>
            {trying && part === 'scanner' && (
              <Scanner
                readsBarcodes
                onScan={() => trying.end({ works: true, detail: t('A code was read.') })}
              />
            )}
            {trying && part === 'map' && (
              <MapView
                height={200}
                onReady={(works) =>
                  trying.end({
                    works,
                    detail: works
                      ? t('A map was drawn.')
                      : t('This device cannot draw a map. Everything else still works.'),
                  })
                }
              />
            )}
          </Card>
        );
      })}
    </Screen>
  );
}
