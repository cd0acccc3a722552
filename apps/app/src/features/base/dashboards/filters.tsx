import type { Choices } from '@trace/domain/base/seasons/periods';
import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { FilterChip } from '~/ui/filter-chip';
import { Row } from '~/ui/layout';
import type { ListParams } from '~/ui/list-params';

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
