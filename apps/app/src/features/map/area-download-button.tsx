import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { formatShare } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Column } from '~/ui/layout';
import { Notice } from '~/ui/status';
import type { Tone } from '~/ui/theme';
import type { AreaDownload } from './scene';

const LOOKS: Record<AreaDownload['state'], { tone: Tone; text: string }> = {
  running: { tone: 'info', text: msg('Downloading the map: {{share}}. Keep this screen open.') },
  stored: { tone: 'good', text: msg('This background now shows without a signal around the plots in view.') },
  failed: {
    tone: 'bad',
    text: msg('The download stopped. Check the signal and the free space, then download again for the rest.'),
  },
  no_plots: {
    tone: 'warn',
    text: msg('No plots are in view. Move the map to the ones that you will visit.'),
  },
  too_large: { tone: 'warn', text: msg('This area is too large. Zoom in, and download it in parts.') },
};

/** The button, and in its place how the download goes. */
export function AreaDownloadButton({
  download,
  onStart,
  onClose,
}: {
  download: AreaDownload | undefined;
  onStart: () => void;
  onClose: () => void;
}): ReactNode {
  if (!download) return <Button label={t('Download this area')} icon={Download} onPress={onStart} />;
  const { tone, text } = LOOKS[download.state];
  return (
    <Column fill style={{ maxWidth: 480 }}>
      <Notice
        tone={tone}
        action={{ label: download.state === 'running' ? t('Cancel') : t('Close'), onPress: onClose }}
      >
        {t(text, { share: formatShare(Math.floor(download.share * 100) / 100) })}
      </Notice>
    </Column>
  );
}
