import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { TAB_COUNT, useDestinations } from '~/ui/destinations';
import { Item } from '~/ui/item';
import { Screen } from '~/ui/screen';

export function MoreScreen(): ReactNode {
  const rest = useDestinations().slice(TAB_COUNT);
  return (
    <Screen kind="narrow" title={t('More')}>
      {[...new Set(rest.map(({ group }) => group))].map((group) => (
        <Card list key={group} title={group && t(group)}>
          {rest
            .filter((destination) => destination.group === group)
            .map(({ href, label, icon }) => (
              <Item key={href} title={t(label)} icon={icon} href={href} />
            ))}
        </Card>
      ))}
    </Screen>
  );
}
