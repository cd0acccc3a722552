import { positionsOf, type PlotGeometry } from '@trace/domain/farms/plots/geometry';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { countryName } from '~/i18n/format';
import { t } from '~/i18n/t';
import { loadFormats } from '~/platform/load-formats';
import { Notice } from '~/ui/status';
import { useProducer } from '../producers/queries';

/** Questions a plot that is not in its producer's country. A farm across a border is rare, but real, so it can be saved. */
export function OutsideCountry({
  geometry,
  producerId,
}: {
  geometry: PlotGeometry;
  producerId?: string;
}): ReactNode {
  const country = useProducer(producerId)?.country;
  const positions = positionsOf(geometry);
  const { data: formats } = useQuery({
    queryKey: ['formats'],
    // The query cache compares results, and cannot do that with a whole module, so only the one function is
    // returned.
    queryFn: () => loadFormats().then(({ liesOutside }) => ({ liesOutside })),
    enabled: positions.length > 0,
  });
  if (!country || !formats?.liesOutside(positions, country)) return null;
  return (
    <Notice
      tone="warn"
      title={t("A point lies outside the producer's country, {{country}}", { country: countryName(country) })}
    >
      {t('Check that latitude and longitude are not swapped, and that no minus sign is missing.')}
    </Notice>
  );
}
