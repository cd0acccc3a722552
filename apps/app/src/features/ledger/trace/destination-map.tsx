import type { Destinations } from '@trace/domain/ledger/chain';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { MapView } from '~/features/map/map-view';
import { countryName } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Facts } from '~/ui/facts';
import { Row } from '~/ui/layout';
import { Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';

function Places({ facilities, countries }: Destinations): ReactNode {
  const markers = [
    ...facilities.map(({ name, position }, index) => ({ id: String(index), position, label: name })),
    ...countries.flatMap(({ country, position, buyers }) =>
      position ? [{ id: country, position, label: [countryName(country), ...buyers].join('\n') }] : [],
    ),
  ];
  if (markers.length === 0)
    return (
      <Notice tone="neutral">
        {t('It has not been sold, and its facilities have no position. An admin sets those in Settings.')}
      </Notice>
    );
  const beyond = countries.filter(({ buyers }) => buyers.length === 0);
  return (
    <>
      <MapView height={380} label={t('Map of where it went')} markers={markers} margin={0.5} />
      <Facts
        facts={[
          [t('Your facilities'), facilities.map(({ name }) => name).join('\n')],
          [t('Direct buyers'), countries.flatMap(({ buyers }) => buyers).join('\n')],
          [t('Countries beyond them'), beyond.map(({ country }) => countryName(country)).join('\n')],
        ]}
      />
      <Text variant="small">{t('Past your own facilities, a mark stands for a whole country.')}</Text>
    </>
  );
}

export function DestinationMap({ lotId }: { lotId: string }): ReactNode {
  const [isShown, setShown] = useState(false);
  const query = useOnline<Destinations>(`/api/lots/${lotId}/destinations`, { enabled: isShown });
  return isShown ? (
    <Online query={query}>{(found) => <Places {...found} />}</Online>
  ) : (
    <Row>
      <Button label={t('Show where it went on a map')} icon={MapIcon} onPress={() => setShown(true)} />
    </Row>
  );
}
