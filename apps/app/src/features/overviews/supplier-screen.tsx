import { filePlots } from '@trace/domain/exchange/plots-on-file';
import { lots } from '@trace/domain/ledger/records';
import { mergeSuppliers, supplierCommands } from '@trace/domain/suppliers/commands';
import type { Supplier } from '@trace/domain/suppliers/records';
import { useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUp from 'lucide-react-native/icons/file-up';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useHasEudr } from '~/data/eudr';
import { useListing } from '~/data/queries';
import { isOfSupplier, useSupplier } from '~/data/suppliers';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { GrantedTotals } from '~/features/audits/granted-totals';
import { Invitations } from '~/features/base/invite-by-link';
import { DocumentsCard, SellersDocuments } from '~/features/documents/documents-card';
import { expiryLook } from '~/features/documents/words';
import { selectLots } from '~/features/ledger/lot-rows';
import { MapView } from '~/features/map/map-view';
import { Blocked, SourcingTiles, useSourcing } from '~/features/sourcing/dashboard';
import { familyOptions, useStandards } from '~/features/standards/queries';
import { SupplierRequests } from '~/features/suppliers/requests';
import { FilePlotsDialog, MergeSupplierDialog, SupplierEditor } from '~/features/suppliers/supplier-dialogs';
import { useFormHeads } from '~/features/surveys/queries';
import { useRestore } from '~/forms/use-archive';
import { countryName, dotted, formatDay, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Item } from '~/ui/item';
import { TwoColumns } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { usePlotsOnFile, useSubmissionsOfSupplier } from './queries';
import { sayStanding } from './suppliers-screen';

function PlotsOnFile({ supplier }: { supplier: Supplier }): ReactNode {
  const { can } = useWorkplace();
  const [isFiling, setFiling] = useState(false);
  const { plots_id, plot_count, plots_on } = supplier;
  const filed = usePlotsOnFile(plots_id);
  return (
    <Card
      title={t('Plots on file')}
      action={can(filePlots) && { label: t('Plot file'), icon: FileUp, onPress: () => setFiling(true) }}
    >
      <Text color="muted">
        {plots_on
          ? dotted(plural(plot_count, '{{count}} plot', '{{count}} plots'), formatDay(plots_on))
          : t('None yet. Add their plot file, or send them a link for it.')}
      </Text>
      {filed && filed.length > 0 && <MapView height={220} plots={filed} />}
      {isFiling && <FilePlotsDialog supplier={supplier} onClose={() => setFiling(false)} />}
    </Card>
  );
}

function Deliveries({ id }: { id: string }): ReactNode {
  const listing = useListing(
    ['deliveries of', id],
    (db) => selectLots(db).where(isOfSupplier(id)).orderBy('lots.made_at', 'desc'),
    5,
  );
  return (
    <RowsCard
      title={t('Deliveries')}
      listing={listing}
      item={(lot) => ({
        title: lot.code,
        detail: dotted(formatDay(lot.made_at), lot.commodity),
        trailing: <Text variant="strong">{formatQuantity(lot.qty_g, lot.unit)}</Text>,
        href: `/lots/${lot.id}`,
      })}
      empty={t('No deliveries yet')}
    />
  );
}

function FormsAbout({ id }: { id: string }): ReactNode {
  const heads = useFormHeads();
  const listing = useSubmissionsOfSupplier(id);
  return (
    Boolean(listing.total) && (
      <RowsCard
        title={t('Forms')}
        listing={listing}
        item={(row) => ({
          icon: ClipboardList,
          title: heads?.find((head) => head.id === row.form_id)?.name ?? '',
          detail: formatDay(row.date),
          href: `/submissions/${row.id}`,
        })}
        empty=""
      />
    )
  );
}

function SupplierFiguresView({ id }: { id: string }): ReactNode {
  const filters = { supplier: id };
  const dashboard = useSourcing(filters).data?.data;
  return (
    dashboard && (
      <>
        {dashboard.total.kg > 0 && <SourcingTiles {...{ dashboard, filters }} />}
        <Blocked {...{ dashboard, filters }} />
      </>
    )
  );
}

function SupplierPage({ supplier }: { supplier: Supplier }): ReactNode {
  const { can, reads, hasAllSections } = useWorkplace();
  const today = useToday();
  const hasEudr = useHasEudr();
  const standards = familyOptions(useStandards());
  const [dialog, setDialog] = useState<'edit' | 'merge'>();
  const { id, name, country, address, email, partner_org_id, certificates: held, deleted_at } = supplier;
  const restore = useRestore(supplierCommands.restore, supplier, name);
  const close = (): void => setDialog(undefined);
  return (
    <Screen
      title={name}
      subtitle={dotted(country && countryName(country), sayStanding(supplier), deleted_at && t('Archived'))}
      back="/suppliers"
      actions={[
        restore,
        !deleted_at &&
          can(supplierCommands.update) && {
            label: t('Edit'),
            icon: Pencil,
            onPress: () => setDialog('edit'),
          },
        !deleted_at &&
          can(mergeSuppliers) && { label: t('Merge'), icon: Merge, onPress: () => setDialog('merge') },
      ]}
    >
      {hasAllSections && reads(lots) && <SupplierFiguresView id={id} />}
      <TwoColumns>
        <>
          {Boolean(address ?? email) && (
            <Card>
              <Facts
                facts={[
                  [t('Address'), address],
                  [t('Email'), email],
                ]}
              />
            </Card>
          )}
          <SupplierRequests supplierId={id} />
          {reads(lots) && <Deliveries id={id} />}
          {partner_org_id ? (
            <GrantedTotals from={partner_org_id} />
          ) : (
            <Invitations invitees={['supplier']} supplier={supplier} />
          )}
          <FormsAbout id={id} />
        </>
        <>
          {held.length > 0 && (
            <Card list title={t('Certificates')}>
              {held.map(({ standard_id, number, body, valid_until }) => (
                <Item
                  key={standard_id + number}
                  title={standards.find(({ value }) => value === standard_id)?.label ?? number}
                  detail={dotted(number, body, t('Until {{day}}', { day: formatDay(valid_until) }))}
                  trailing={valid_until < today && <Badge {...expiryLook(valid_until, today)} />}
                />
              ))}
            </Card>
          )}
          {partner_org_id && <SellersDocuments path={`suppliers/${id}`} />}
          <DocumentsCard owner={{ supplier_id: id }} />
          {hasEudr && (!partner_org_id || supplier.plots_id) && <PlotsOnFile supplier={supplier} />}
        </>
      </TwoColumns>
      {dialog === 'edit' && <SupplierEditor stored={supplier} onClose={close} />}
      {dialog === 'merge' && <MergeSupplierDialog supplier={supplier} onClose={close} />}
    </Screen>
  );
}

export function SupplierScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Found record={useSupplier(id)} back="/suppliers">
      {(supplier) => <SupplierPage key={supplier.id} supplier={supplier} />}
    </Found>
  );
}
