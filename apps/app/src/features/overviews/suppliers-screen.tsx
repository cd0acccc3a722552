import type { SourcingFigures } from '@trace/domain/sourcing/figures';
import { supplierCommands } from '@trace/domain/suppliers/commands';
import { createInvitation } from '@trace/domain/suppliers/invitations';
import { suppliers, type Supplier } from '@trace/domain/suppliers/records';
import { hasWords } from '@trace/domain/values/text';
import { router } from 'expo-router';
import { sql } from 'kysely';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Handshake from 'lucide-react-native/icons/handshake';
import Link2 from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useSuppliers } from '~/data/suppliers';
import { useWorkplace } from '~/data/workplace';
import { InviteByLinkDialog } from '~/features/base/invite-by-link';
import { useSourcing } from '~/features/sourcing/dashboard';
import { useHasSourcing } from '~/features/sourcing/queries';
import { shareColumns } from '~/features/sourcing/deliveries-screen';
import { sayKg } from '~/features/sourcing/words';
import { SupplierEditor } from '~/features/suppliers/supplier-dialogs';
import { useArchivedLink } from '~/forms/use-archive';
import { countryName, dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { facetOf, yesOrNo } from '~/lists/list-definition';
import { ListScreen } from '~/lists/list-screen';
import { weighed } from '~/lists/measures';
import { useRowsAtHand } from '~/lists/use-rows-at-hand';
import { useListParams } from '~/ui/list-params';
import { Text } from '~/ui/text';

type Listed = Supplier & Partial<SourcingFigures>;

export const sayStanding = ({ partner_org_id }: Supplier): string =>
  partner_org_id ? t('Partner') : t('Outside this server');

export function SuppliersScreen(): ReactNode {
  const { can } = useWorkplace();
  const params = useListParams('name');
  const [dialog, setDialog] = useState<'add' | 'invite'>();
  const hasSourcing = useHasSourcing();
  // The suppliers are read from the device. Their figures come from the server, and are left out when there
  // are none at hand.
  const sourcing = useSourcing({ season: params.values.season }).data?.data;
  const figures = new Map(sourcing?.suppliers.map((each) => [each.id, each]));
  const rows = useSuppliers()
    ?.filter(({ name }) => hasWords(name, params.values.q ?? ''))
    .map((supplier): Listed => ({ ...figures.get(supplier.id), ...supplier }));
  if (params.sorting.by === 'bought') rows?.sort((a, b) => (a.kg ?? 0) - (b.kg ?? 0));
  if (params.sorting.direction === 'desc') rows?.reverse();
  const list = useRowsAtHand(
    {
      path: '/suppliers',
      rows,
      fields: ['country', 'partner_org_id', 'kg'],
      facets: [
        facetOf('country', t('Country'), 'country', { say: countryName }),
        yesOrNo('partner', t('Partner'), sql`partner_org_id is not null`),
      ],
      measures: [weighed(t('Bought'), sql`kg * 1000`)],
    },
    params,
  );
  const add = can(supplierCommands.create) && {
    label: t('Add supplier'),
    icon: Plus,
    onPress: () => setDialog('add'),
  };
  const invite = can(createInvitation) && {
    label: t('Invite by link'),
    icon: Link2,
    onPress: () => setDialog('invite'),
  };
  return (
    <>
      <ListScreen
        title={t('Suppliers')}
        count={(total) => plural(total, '{{count}} supplier', '{{count}} suppliers')}
        primary={invite || add}
        actions={[
          invite && add,
          hasSourcing && { label: t('Sourcing'), icon: ChartColumn, href: '/sourcing' },
          useArchivedLink(suppliers),
        ]}
        search={t('Search by name')}
        list={list}
        filters={[
          Boolean(sourcing) && {
            name: 'season',
            label: t('Season'),
            options: sourcing?.choices.seasons.map(({ key, name }) => ({ value: key, label: name })),
          },
        ]}
        columns={[
          { title: t('Name'), sort: 'name', width: 190, cell: (row) => row.name },
          {
            title: t('Bought'),
            sort: 'bought',
            width: 95,
            isFigure: true,
            cell: (row) => (row.kg ? sayKg(row.kg) : '—'),
          },
          ...shareColumns<Listed>(),
          { title: t('Country'), width: 120, cell: (row) => (row.country ? countryName(row.country) : '') },
          { title: t('Kind'), width: 140, cell: sayStanding },
        ]}
        item={(row) => ({
          title: row.name,
          detail: dotted(row.country && countryName(row.country), sayStanding(row)),
          trailing: Boolean(row.kg) && <Text variant="strong">{sayKg(row.kg ?? 0)}</Text>,
        })}
        empty={{
          icon: Handshake,
          title: t('No suppliers yet'),
          text: t('Send a supplier a link. They join as your partner, or just send their plots and papers.'),
        }}
        href={({ id }) => `/suppliers/${id}`}
      />
      {dialog === 'add' && (
        <SupplierEditor
          onSaved={(id) => router.push(`/suppliers/${id}`)}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'invite' && (
        <InviteByLinkDialog invitees={['supplier']} onClose={() => setDialog(undefined)} />
      )}
    </>
  );
}
