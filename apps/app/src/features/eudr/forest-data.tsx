import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Text } from '~/ui/text';

/** On a line of its own, since datasets have long names. */
export function ForestData({ datasets }: { datasets: readonly string[] }): ReactNode {
  return (
    datasets.length > 0 && (
      <Text variant="small">{t('Forest data: {{names}}', { names: datasets.join(', ') })}</Text>
    )
  );
}
