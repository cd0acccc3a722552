import type { Choices } from '@trace/domain/certification/reports';
import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Row } from '~/ui/layout';
import type { ListParams } from '~/ui/list-params';
import { FilterChip } from '~/ui/filter-chip';

interface Props {
  /** Without `regions`, the figures cannot be split by region. */
  choices: Pick<Choices, 'seasons'> & Partial<Choices>;
  params: ListParams;
  children?: ReactNode;
}

export function DashboardFilters({ choices: { seasons, regions }, params, children }: Props): ReactNode {
  return (
    <Row wrap>
      {children}
      <FilterChip
        name="season"
        label={t('Season')}
        options={seasons.map(({ key, name }) => ({ value: key, label: name }))}
        params={params}
      />
      {regions && (
        <FilterChip
          name="region"
          label={t('Region')}
          options={regions.map((region) => ({ value: region, label: region }))}
          params={params}
        />
      )}
    </Row>
  );
}
