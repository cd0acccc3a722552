import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSectionFilter } from '~/features/base/section-filter';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { usePlaces } from '~/features/farms/producers/queries';
import { DayInput } from '~/forms/day-field';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Checkbox } from '~/ui/choice';
import { FilterChip } from '~/ui/filter-chip';
import { SearchInput } from '~/ui/input';
import { Column, Row } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { Text } from '~/ui/text';
import { useBulkMembers } from './queries';

const SHOWN = 30;

/** The chosen producers, each with a date of their own or null for the common one. */
export type Chosen = ReadonlyMap<string, string | null>;

export function Members({
  chosen,
  onChange,
}: {
  chosen: Chosen;
  onChange: (chosen: Chosen) => void;
}): ReactNode {
  const params = useListParams('name');
  const [search, setSearch] = useState('');
  const { village } = params.values;
  const section = useSectionFilter(params);
  const members = useBulkMembers(search, params.key, section, village) ?? [];
  // "Select all" leaves out suspended producers, since lifting a suspension is a decision about one person.
  const sweep = members.filter(({ status }) => status !== 'suspended').map(({ id }) => id);
  function choose(ids: readonly string[], isChosen: boolean): void {
    const next = new Map(chosen);
    for (const id of ids) {
      if (isChosen) next.set(id, next.get(id) ?? null);
      else next.delete(id);
    }
    onChange(next);
  }
  return (
    <Card
      title={plural(chosen.size, '{{count}} producer chosen', '{{count}} producers chosen')}
      action={chosen.size > 0 && { label: t('Clear selection'), onPress: () => onChange(new Map()) }}
    >
      <SearchInput label={t('Search by name or code')} value={search} onChangeText={setSearch} />
      <Row wrap>
        {section.filter && <FilterChip {...section.filter} params={params} />}
        <FilterChip name="village" label={t('Village')} options={usePlaces('village')} params={params} />
        <Button
          label={t('Choose all {{count}} not suspended', { count: sweep.length })}
          onPress={() => choose(sweep, true)}
        />
      </Row>
      <Column>
        {members.slice(0, SHOWN).map(({ id, name, code, status }) => (
          <Row key={id}>
            <Column fill>
              <Checkbox
                label={name}
                hint={dotted(code, t(STATUS_LOOKS[status].label))}
                value={chosen.has(id)}
                onChange={(isChosen) => choose([id], isChosen)}
              />
            </Column>
            {chosen.has(id) && (
              <View style={{ width: 164 }}>
                <DayInput
                  bare
                  label={t('Inspection date of {{name}}', { name })}
                  value={chosen.get(id)}
                  onChange={(day) => onChange(new Map(chosen).set(id, day))}
                />
              </View>
            )}
          </Row>
        ))}
      </Column>
      {members.length > SHOWN && (
        <Text variant="small">
          {t('And {{count}} more. Search to find them.', { count: members.length - SHOWN })}
        </Text>
      )}
    </Card>
  );
}
