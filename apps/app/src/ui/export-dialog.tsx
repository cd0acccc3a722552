import { MEDIA_TYPES, type Format } from '@trace/formats/grids/kinds';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactNode } from 'react';
import { formatDay } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import { createStore } from '~/platform/store';
import { Button, type Action } from './button';
import { Dialog } from './dialog';
import type { Glyph } from './icon';
import { Column } from './layout';
import { tryAction } from './overlays';
import { Notice } from './status';
import { Text } from './text';

const FORMAT_LABELS: Record<Format, string> = {
  xlsx: msg('Excel (XLSX)'),
  csv: msg('CSV'),
  geojson: msg('GeoJSON'),
  kml: msg('Google Earth (KML)'),
};

interface Export {
  /** Names the file. */
  title: string;
  formats: readonly Format[];
  /** The day before which this device lacks such rows. */
  since?: string;
  write: (format: Format) => Promise<Uint8Array>;
}

export type ExportAction = Action & { icon: Glyph };

const asked = createStore<Export | null>(null);
const close = (): void => asked.set(null);

export const exportAction = (wanted: Export): ExportAction => ({
  label: t('Export'),
  icon: Download,
  onPress: () => asked.set(wanted),
});

function FormatDialog({ title, formats, since, write }: Export): ReactNode {
  const [writing, setWriting] = useState<Format>();
  async function save(format: Format): Promise<void> {
    setWriting(format);
    const isSaved = await tryAction(async () =>
      saveFile(`${title}.${format}`, await write(format), MEDIA_TYPES[format]),
    );
    setWriting(undefined);
    if (isSaved) close();
  }
  return (
    <Dialog title={t('Export')} onClose={close}>
      {since ? (
        <Notice tone="warn">
          {t(
            'The file leaves out what was closed before {{day}}. To have it, press Fetch earlier on the list.',
            { day: formatDay(since) },
          )}
        </Notice>
      ) : (
        <Text color="muted">{t('The file holds every row that matches the search and the filters.')}</Text>
      )}
      <Column gap={8}>
        {formats.map((format) => (
          <Button
            key={format}
            label={t(FORMAT_LABELS[format])}
            busy={writing === format}
            onPress={() => save(format)}
          />
        ))}
      </Column>
    </Dialog>
  );
}

/** Where `exportAction` asks for the format. Rendered once, for as long as a session lasts. */
export function ExportDialog(): ReactNode {
  const wanted = asked.use();
  useEffect(() => close, []);
  return wanted && <FormatDialog {...wanted} />;
}
