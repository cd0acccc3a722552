import type { Tables } from '@trace/device/storage/tables';
import { localUnitCommands } from '@trace/domain/base/crops/units';
import { commodityCommands, facilityCommands } from '@trace/domain/base/organizations/commands';
import { sectionCommands } from '@trace/domain/base/organizations/sections';
import { userCommands } from '@trace/domain/base/organizations/users';
import { seasonCommands } from '@trace/domain/base/seasons/commands';
import { viewCommands } from '@trace/domain/base/views';
import { documentCommands } from '@trace/domain/documents/commands';
import { Refusal } from '@trace/domain/engine/refusals';
import { statementCommands } from '@trace/domain/eudr/commands';
import { buyerCommands } from '@trace/domain/exchange/buyers';
import { contractCommands } from '@trace/domain/exchange/contracts/commands';
import { productCommands } from '@trace/domain/exchange/products';
import { householdVisitCommands, personCommands } from '@trace/domain/fair-work/people';
import { labourRuleCommands } from '@trace/domain/fair-work/rules';
import { caseTriggerCommands } from '@trace/domain/fair-work/triggers';
import { plotCommands } from '@trace/domain/farms/plots/commands';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { formCommands } from '@trace/domain/forms/versions';
import { recipeCommands } from '@trace/domain/goods/recipes';
import { roundCommands } from '@trace/domain/inspections/rounds/commands';
import { priceCommands } from '@trace/domain/money/prices';
import { processTypeCommands } from '@trace/domain/processing/processes';
import { activityCommands, projectCommands } from '@trace/domain/projects/commands';
import { expenseCommands } from '@trace/domain/projects/expenses';
import { farmActionCommands } from '@trace/domain/projects/farm-plan';
import { indicatorCommands } from '@trace/domain/projects/indicators';
import { resourceCommands } from '@trace/domain/projects/resources';
import { supplyCommands, supplyEntryCommands } from '@trace/domain/projects/supplies';
import { certificateCommands } from '@trace/domain/standards/certificates';
import { requirementCommands } from '@trace/domain/standards/requirements';
import { supplierCommands } from '@trace/domain/suppliers/commands';
import { CFA_FRANCS } from '@trace/domain/values/money';
import { hasWords } from '@trace/domain/values/text';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { countryName, dotted, formatDay } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Found } from '~/ui/found';
import { SearchInput } from '~/ui/input';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { readShelf, type Shelf, type Shelved } from './queries';

const CURRENCY_SIGN = `iif(currency in (${CFA_FRANCS.map((code) => `'${code}'`).join()}), 'FCFA', currency)`;

const nameOf = (table: string, column: string): string =>
  `(select name from ${table} where id = shelved.${column})`;

const NOT_ERASED = 'producer_id not in (select id from erasures)';

const SHELVES: Partial<Record<keyof Tables, Shelf>> = {
  producers: {
    title: msg('Producers'),
    back: '/producers',
    restore: producerCommands.restore,
    detail: 'code',
    only: 'consent and merged_into is null',
  },
  plots: {
    title: msg('Plots'),
    back: '/plots',
    restore: plotCommands.restore,
    name: nameOf('producers', 'producer_id'),
    detail: 'ref',
    only: NOT_ERASED,
  },
  saved_views: { title: msg('Saved views'), back: '/', restore: viewCommands.restore },
  forms: { title: msg('Forms'), back: '/forms', restore: formCommands.restore },
  users: { title: msg('Users'), back: '/settings/users', restore: userCommands.restore, detail: 'email' },
  facilities: { title: msg('Facilities'), back: '/settings/facilities', restore: facilityCommands.restore },
  sections: { title: msg('Sections'), back: '/settings/sections', restore: sectionCommands.restore },
  commodities: {
    title: msg('Commodities'),
    back: '/settings/commodities',
    restore: commodityCommands.restore,
  },
  local_units: { title: msg('Local units'), back: '/settings/units', restore: localUnitCommands.restore },
  buyers: { title: msg('Buyers'), back: '/buyers', restore: buyerCommands.restore },
  contracts: {
    title: msg('Contracts'),
    back: '/contracts',
    restore: contractCommands.restore,
    name: 'reference',
    detail: 'commodity_name',
    only: 'is_ours',
  },
  seasons: { title: msg('Seasons'), back: '/settings/seasons', restore: seasonCommands.restore },
  products: { title: msg('Product pages'), back: '/settings/products', restore: productCommands.restore },
  recipes: {
    title: msg('Recipes'),
    back: '/batches/recipes',
    restore: recipeCommands.restore,
    name: nameOf('commodities', 'commodity_id'),
  },
  process_types: {
    title: msg('Kinds of process'),
    back: '/settings/processes',
    restore: processTypeCommands.restore,
  },
  prices: {
    title: msg('Prices'),
    back: '/payments/prices',
    restore: priceCommands.restore,
    name: nameOf('commodities', 'commodity_id'),
    detail: `price_per_kg || ' ' || ${CURRENCY_SIGN} || coalesce(' · ' || grade, '')`,
  },
  rounds: { title: msg('Rounds'), back: '/rounds', restore: roundCommands.restore, name: 'name' },
  certificates: {
    title: msg('Certificates'),
    back: '/compliance/certificates',
    restore: certificateCommands.restore,
    name: 'number',
    detail: 'body',
  },
  requirements: {
    title: msg('Requirements'),
    back: '/standards',
    restore: requirementCommands.restore,
    name: 'code',
    detail: 'text',
    parent: 'standard_id',
  },
  suppliers: {
    title: msg('Suppliers'),
    back: '/suppliers',
    restore: supplierCommands.restore,
    detail: "'→ ' || " + nameOf('suppliers', 'merged_into'),
  },
  documents: {
    title: msg('Documents'),
    back: '/documents',
    restore: documentCommands.restore,
    name: 'coalesce(title, upper(extension))',
    only: 'file_key is not null',
  },
  statements: {
    title: msg('Statements'),
    back: '/lots',
    restore: statementCommands.restore,
    name: 'reference_number',
    parent: 'lot_id',
  },
  projects: { title: msg('Projects'), back: '/projects', restore: projectCommands.restore, detail: 'funder' },
  activities: {
    title: msg('Activities'),
    back: '/projects/activities',
    restore: activityCommands.restore,
    name: 'title',
    detail: nameOf('projects', 'project_id'),
    parent: 'project_id',
  },
  people: {
    title: msg('People'),
    back: '/fair-work/people',
    restore: personCommands.restore,
    detail: nameOf('producers', 'producer_id'),
    only: 'consent',
  },
  household_visits: {
    title: msg('Household visits'),
    back: '/producers',
    restore: householdVisitCommands.restore,
    name: nameOf('producers', 'producer_id'),
    day: 'date',
    parent: 'producer_id',
    only: NOT_ERASED,
  },
  labour_rules: {
    title: msg('Rules by country'),
    back: '/fair-work/rules',
    restore: labourRuleCommands.restore,
    name: 'country',
    say: countryName,
  },
  case_triggers: {
    title: msg('Answers that open a case'),
    back: '/fair-work',
    restore: caseTriggerCommands.restore,
    name: "question || ' = ' || answer",
    detail: nameOf('forms', 'family_id'),
  },
  farm_actions: {
    title: msg('Farm plan'),
    back: '/producers',
    restore: farmActionCommands.restore,
    name: 'text',
    day: 'due',
    detail: '(select ref from plots where id = shelved.plot_id)',
    parent: 'producer_id',
    only: NOT_ERASED,
  },
  indicators: {
    title: msg('Results'),
    back: '/projects',
    restore: indicatorCommands.restore,
    detail: nameOf('projects', 'project_id'),
    parent: 'project_id',
  },
  expenses: {
    title: msg('Expenses'),
    back: '/projects',
    restore: expenseCommands.restore,
    name: 'title',
    day: 'date',
    detail: `amount || ' ' || ${CURRENCY_SIGN}`,
    parent: 'project_id',
  },
  supply_entries: {
    title: msg('Stock of inputs'),
    back: '/projects/inputs',
    restore: supplyEntryCommands.restore,
    name: nameOf('supplies', 'supply_id'),
    day: 'date',
    detail: `printf('%+.12g', iif(kind = 'lost', -quantity, quantity)) || coalesce(' · ' || reference, '')`,
    parent: 'supply_id',
  },
  supplies: { title: msg('Stock of inputs'), back: '/projects/inputs', restore: supplyCommands.restore },
  resources: {
    title: msg('Resource plan'),
    back: '/projects',
    restore: resourceCommands.restore,
    detail: nameOf('projects', 'project_id'),
    parent: 'project_id',
    together: 'project_id, kind, name, unit, deleted_at',
  },
};

const FEW = 10;

function ShelfPage({
  table,
  shelf,
  parentId,
}: {
  table: string;
  shelf: Shelf;
  parentId?: string;
}): ReactNode {
  const device = useDevice();
  const { can } = useWorkplace();
  const [search, setSearch] = useState('');
  const rows = useLocal(['archived', table, parentId], (db) => readShelf(db, table, shelf, parentId));
  const listing = useListed(
    rows?.filter(({ name, detail }) => hasWords(dotted(name, detail), search)),
    50,
  );
  async function restore({ id }: Shelved): Promise<void> {
    const results = await device.runAll(
      id.split(',').map((each) => ({ command: shelf.restore, data: { id: each } })),
    );
    const problem = results.find((result) => result.problem)?.problem;
    if (problem) throw new Refusal(problem.code, problem.details);
  }
  return (
    <Screen kind="narrow" title={t('Archived')} subtitle={t(shelf.title)} back={shelf.back}>
      {((rows?.length ?? 0) > FEW || search !== '') && (
        <SearchInput label={t('Search')} value={search} onChangeText={setSearch} />
      )}
      {rows?.length === 0 ? (
        <Empty
          icon={Archive}
          title={t('Nothing is archived')}
          text={t('What you archive can be restored here.')}
        />
      ) : (
        <RowsCard
          listing={listing}
          item={(row) => ({
            title: row.name,
            detail: dotted(
              row.day && formatDay(row.day),
              row.detail,
              t('Archived on {{day}}.', { day: formatDay(row.deleted_at) }),
            ),
            trailing: can(shelf.restore) && (
              <Button
                label={t('Restore')}
                onPress={() => tryAction(() => restore(row), t('{{name}} is restored.', { name: row.name }))}
              />
            ),
          })}
          empty={t('Nothing matches')}
        />
      )}
    </Screen>
  );
}

export function ArchivedScreen(): ReactNode {
  const { kind, of } = useLocalSearchParams<{ kind: keyof Tables; of?: string }>();
  return (
    <Found record={Object.hasOwn(SHELVES, kind) ? SHELVES[kind] : null} back="/">
      {(shelf) => <ShelfPage table={kind} shelf={shelf} parentId={of} />}
    </Found>
  );
}
