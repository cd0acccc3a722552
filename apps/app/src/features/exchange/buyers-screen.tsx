import { buyerCommands, buyers, type Buyer } from '@trace/domain/exchange/buyers';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { countryOptions } from '~/features/base/labels';
import { sayShipments } from '~/features/ledger/shipment-list';
import { PickerField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import { countryName, dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { Button } from '~/ui/button';
import { useListParams } from '~/ui/list-params';
import { useBuyerList } from './buyer-list';
import { useBuyers } from './shipments/queries';

const salesOf = (id: string): string => `/shipments?buyer=${id}`;

export function BuyerEditor(props: EditorProps<Buyer>): ReactNode {
  const { stored, onClose } = props;
  return (
    <RecordEditor
      {...props}
      record={buyers}
      commands={buyerCommands}
      words={{ add: t('New buyer'), edit: t('Edit buyer'), save: t('Save buyer') }}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={t('Name')} autoFocus={!stored} />
          <PickerField form={form} name="country" label={t('Country')} optional options={countryOptions()} />
          <TextField form={form} name="address" label={t('Address')} optional multiline />
          <TextField
            form={form}
            name="contact"
            label={t('Office phone or email')}
            optional
            hint={t('Where to announce a recall.')}
          />
          {stored && (
            <Button
              kind="quiet"
              label={t('Shipments')}
              onPress={() => (onClose(), router.push(salesOf(stored.id)))}
            />
          )}
        </>
      )}
    />
  );
}

export function BuyersScreen(): ReactNode {
  const { can } = useWorkplace();
  const [editing, setEditing] = useState<string>();
  const list = useList(useBuyerList(), useListParams('name'));
  const stored = useBuyers().find(({ id }) => id === editing);
  const mayEdit = can(buyerCommands.create);

  return (
    <>
      <ListScreen
        title={t('Buyers')}
        back="/shipments"
        count={(total) =>
          plural(total, '{{count}} buyer outside the platform', '{{count}} buyers outside the platform')
        }
        primary={mayEdit && { label: t('Add buyer'), icon: Plus, onPress: () => setEditing('new') }}
        actions={[useArchivedLink(buyers)]}
        search={t('Search by name')}
        list={list}

        columns={[
          { title: t('Name'), sort: 'name', width: 220, cell: ({ name }) => name },
          { title: t('Country'), width: 140, cell: ({ country }) => country && countryName(country) },
          { title: t('Office phone or email'), width: 200, cell: ({ contact }) => contact },
          { title: t('Address'), width: 240, cell: ({ address }) => address },
          { title: t('Shipments'), width: 100, isFigure: true, cell: ({ sales }) => String(sales) },
        ]}
        item={({ name, country, contact, sales }) => ({
          icon: Store,
          title: name,
          detail: dotted(country && countryName(country), contact, sayShipments(sales)),
        })}
        empty={{
          icon: Store,
          title: t('No buyers yet'),
          text: t(
            'A business that you sell to and that is not your partner here. Naming one on a dispatch adds it too.',
          ),
        }}
        onOpen={({ id }) => (mayEdit ? setEditing(id) : router.push(salesOf(id)))}
      />
      {editing && <BuyerEditor stored={stored} onClose={() => setEditing(undefined)} />}
    </>
  );
}
