import { compareNames } from '@trace/domain/values/order';
import type { ReactNode } from 'react';
import type { Option } from '~/ui/choice';
import { FilterButton, FilterDialog } from '~/ui/filter-chip';
import { NO_VALUE, sayKey, type Facet } from './list-definition';
import { useGroups, useSlice, type List } from './use-list';

interface Props {
  facet: Facet;
  list: Pick<List<unknown>, 'definition' | 'params'>;
}

/** A facet's own options or, without any, the values that occur under the other filters. */
function useFacetOptions(
  { facet, list: { definition, params } }: Props,
  isOpen: boolean,
): readonly Option[] | undefined {
  const chosen = params.values[facet.name];
  const slice = useSlice(
    { ...definition, measures: [] },
    { ...params.values, [facet.name]: isOpen ? undefined : chosen },
  );
  const isRead = !facet.options && (isOpen || Boolean(chosen && facet.named));
  const found = useGroups(slice, isRead ? facet.name : undefined)
    ?.map(({ id, name }) => ({ value: id, label: sayKey(facet, id, name) }))
    .sort((a, b) => compareNames(a.label, b.label));
  const options = facet.options ?? found;
  if (!chosen || options?.some(({ value }) => value === chosen)) return options;
  return [...(options ?? []), { value: chosen, label: sayKey(facet, chosen, facet.named && facet.label) }];
}

export function FacetButton({ onPress, ...props }: Props & { onPress: () => void }): ReactNode {
  const { name, label, isRare } = props.facet;
  const options = useFacetOptions(props, false);
  // Some options get the filter's name in front, since "Yes" or "None" alone would not say what the list is
  // limited to.
  const spelt = options?.map((option) =>
    isRare || option.value === NO_VALUE ? { ...option, label: `${label}: ${option.label}` } : option,
  );
  return <FilterButton {...{ name, label, onPress }} options={spelt} params={props.list.params} />;
}

export function FacetDialog({ onClose, ...props }: Props & { onClose: () => void }): ReactNode {
  const { name, label } = props.facet;
  return (
    <FilterDialog
      {...{ name, label, onClose }}
      options={useFacetOptions(props, true)}
      params={props.list.params}
    />
  );
}
