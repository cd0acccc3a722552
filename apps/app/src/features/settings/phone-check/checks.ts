import type { LocalDb } from '@trace/device/storage/tables';
import { deleteDraft, readDraft, writeDraft } from '@trace/device/drafts';
import { DEFAULT_ACCURACY_M } from '@trace/domain/farms/plots/walk';
import { sql } from 'kysely';
import { GPS_TROUBLES } from '~/features/farms/plots/editor/gps-trouble';
import { html, printHtml } from '~/features/printing/html';
import { t } from '~/i18n/t';
import { watchPosition } from '~/platform/gps';
import { isStorageDurable } from '~/platform/storage-claim';
import { PHOTO_SOURCES, takePhoto, type PhotoSource } from '~/platform/take-photo';
import { confirm } from '~/ui/overlays';

export interface Outcome {
  works: boolean;
  /** For the user and the report alike, so it holds no position and no record. */
  detail: string;
}

const TRIAL = 'phone check';
const MEGABYTE = 1_000_000;
/** A GPS that starts cold, without a network, takes about this long to find the sky. */
const GPS_WAIT_MS = 60_000;

export async function checkStorage(db: LocalDb): Promise<Outcome> {
  const text = 'x'.repeat(MEGABYTE);
  await writeDraft(db, TRIAL, { text });
  const isReadBack = (await readDraft(db, TRIAL))?.text === text;
  await deleteDraft(db, TRIAL);
  const { rows } = await sql<{ quick_check: string }>`select * from pragma_quick_check(1)`.execute(db);
  if (!isReadBack || rows[0]?.quick_check !== 'ok')
    return { works: false, detail: t('The storage is damaged. Sync now, and send this report.') };
  return {
    works: true,
    detail: (await isStorageDurable())
      ? t('Records are written and read back whole.')
      : t('Records are written and read back whole, but this browser may clear them when space is short.'),
  };
}

export function checkGps(signal: AbortSignal): Promise<Outcome> {
  return new Promise((resolve) => {
    let best = Infinity;
    const stop = watchPosition(
      ({ accuracy_m }) => {
        best = Math.min(best, accuracy_m);
        if (best <= DEFAULT_ACCURACY_M) judge();
      },
      (trouble) => trouble && end({ works: false, detail: t(GPS_TROUBLES[trouble].title) }),
    );
    const timer = setTimeout(judge, GPS_WAIT_MS);
    signal.addEventListener('abort', judge);
    function judge(): void {
      end({
        works: best <= DEFAULT_ACCURACY_M,
        detail: Number.isFinite(best)
          ? t('The best position was within {{metres}} m.', { metres: Math.ceil(best) })
          : t('No position came within a minute. Try under open sky.'),
      });
    }
    function end(outcome: Outcome): void {
      clearTimeout(timer);
      stop();
      resolve(outcome);
    }
  });
}

export async function checkPhoto(): Promise<Outcome> {
  const works = Boolean(await takePhoto(PHOTO_SOURCES[0] as PhotoSource));
  return { works, detail: works ? t('A photo was taken, and not kept.') : t('No photo was taken.') };
}

export async function checkPrinting(): Promise<Outcome> {
  const text = t('This frame is the size of a bank card.');
  await printHtml(
    t('Check this phone'),
    html`<div style="box-sizing: border-box; width: 85.6mm; height: 54mm; padding: 5mm; border: 0.3mm solid">
      ${text}
    </div>`,
  );
  // No platform tells whether paper came out.
  const works = await confirm({
    title: t('Did the test page print?'),
    text: t('It has one frame, the size of a bank card.'),
    yes: t('It printed'),
    no: t('It did not'),
  });
  return { works, detail: works ? t('The test page printed.') : t('The test page did not print.') };
}
