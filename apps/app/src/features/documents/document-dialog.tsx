import { keepPhoto } from '@trace/device/photos/album';
import { documentCommands } from '@trace/domain/documents/commands';
import { documents, type DocumentRecord } from '@trace/domain/documents/records';
import { hasAnyRole, MANAGER_ROLES } from '@trace/domain/engine/roles';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { CheckField, NumberField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import type { EditorProps } from '~/forms/record-editor';
import { useArchive } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { PHOTO_SOURCES, takePhoto, type PhotoSource } from '~/platform/take-photo';
import { Button } from '~/ui/button';
import { tryAction } from '~/ui/overlays';
import { FileField, PaperFields } from './file-field';
import { saveDocument, sayDocument } from './words';

/** The one record that a document is kept with. With none, it is the organization's own. */
export type DocumentOwner = Partial<
  Pick<DocumentRecord, 'facility_id' | 'producer_id' | 'plot_id' | 'lot_id' | 'shipment_id' | 'supplier_id'>
>;

export function DocumentDialog({
  owner,
  stored,
  onSaved,
  onClose,
}: EditorProps<DocumentRecord> & { owner?: DocumentOwner }): ReactNode {
  const device = useDevice();
  const { user } = useWorkplace();
  const form = useRecordForm({
    record: documents,
    commands: documentCommands,
    stored,
    defaults: { ...owner, remind_days: 30, travels: false },
    onSaved: (id) => (onClose(), onSaved?.(id)),
  });
  const archive = useArchive(documentCommands.archive, stored, stored ? sayDocument(stored) : '', onClose);
  const { producer_id, plot_id, supplier_id, lot_id, shipment_id } = stored ?? owner ?? {};
  const mayRelease = Boolean(lot_id ?? shipment_id) || hasAnyRole(user.roles, MANAGER_ROLES);

  // A photographed document is kept on the device until it can be sent, like any photo, so this works without
  // a signal.
  async function photograph(): Promise<void> {
    const jpeg = await takePhoto(PHOTO_SOURCES[0] as PhotoSource);
    if (jpeg) form.state.setValue('file_key', await keepPhoto(device, jpeg), { shouldDirty: true });
  }

  const open = stored && {
    label: t('Download'),
    icon: Download,
    onPress: () => tryAction(() => saveDocument(device.api, `/api/documents/${stored.id}/file`, stored)),
  };
  return (
    <FormDialog
      form={form}
      title={stored ? sayDocument(stored) : t('New document')}
      save={t('Save document')}
      actions={[open ?? false, archive]}
      onClose={onClose}
    >
      <FileField form={form} upload={(body) => device.api.sendPacked('PUT', '/api/documents/file', body)}>
        <Button label={t('Take photo')} icon={Camera} onPress={() => tryAction(photograph)} />
      </FileField>
      <PaperFields form={form} />
      {form.state.watch('valid_until') && (
        <NumberField
          form={form}
          name="remind_days"
          label={t('Remind me before it ends')}
          suffix={t('days')}
          whole
        />
      )}
      {mayRelease && (
        <CheckField
          form={form}
          name="travels"
          label={t('Buyers may read it')}
          hint={
            (producer_id ?? plot_id ?? supplier_id)
              ? t('Only buyers of these goods to whom names are disclosed.')
              : t('Your direct buyers, and later ones as far as each seller discloses names.')
          }
        />
      )}
    </FormDialog>
  );
}
