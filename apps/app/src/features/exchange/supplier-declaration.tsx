import { declareSupplierPlots } from '@trace/domain/eudr/commands';
import { correctSupplier } from '@trace/domain/suppliers/commands';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { MapView } from '~/features/map/map-view';
import { Photo } from '~/features/photos/photo';
import { SupplierPlotsField } from '~/features/suppliers/supplier-plots-field';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Row } from '~/ui/layout';
import { Text } from '~/ui/text';
import { useSupplierCertificate, useSupplierPlots } from './queries';
import { CorrectSupplierDialog } from './supplier-name-field';

function DeclareDialog({ lotId, onClose }: { lotId: string; onClose: () => void }): ReactNode {
  const form = useCommandForm({
    command: declareSupplierPlots,
    defaults: { lot_id: lotId },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('The supplier’s plots')} save={t('Save')} onClose={onClose}>
      <Text color="muted">
        {t('The file must hold every plot behind these goods. It replaces any earlier one.')}
      </Text>
      <SupplierPlotsField form={form} />
    </FormDialog>
  );
}

/** What an intake's origin and claim rest on. */
export function SupplierDeclaration({ lotId }: { lotId: string }): ReactNode {
  const { can } = useWorkplace();
  const [isDeclaring, setDeclaring] = useState(false);
  const [isCorrecting, setCorrecting] = useState(false);
  const plots = useSupplierPlots(lotId);
  const certificate = useSupplierCertificate(lotId);
  if (!plots || (plots.length === 0 && !certificate && !can(declareSupplierPlots))) return null;
  const declare = { label: t('Plot file'), icon: FileUp, onPress: () => setDeclaring(true) };
  return (
    <Card title={t('Supplier-declared')} action={can(declareSupplierPlots) && declare}>
      <Facts
        facts={[
          [
            t('Plots'),
            plots.length > 0 ? plural(plots.length, '{{count}} plot', '{{count}} plots') : t('None yet'),
          ],
          [t('Certificate'), certificate && dotted(certificate.number, certificate.body)],
          [t('Valid until'), certificate && formatDay(certificate.valid_until)],
        ]}
      />
      {plots.length > 0 && <MapView height={220} plots={plots} />}
      {certificate?.photo_key && <Photo photoKey={certificate.photo_key} />}
      {can(correctSupplier) && (
        <Row>
          <Button kind="quiet" label={t('Correct the supplier')} onPress={() => setCorrecting(true)} />
        </Row>
      )}
      {isCorrecting && <CorrectSupplierDialog lotId={lotId} onClose={() => setCorrecting(false)} />}
      {isDeclaring && <DeclareDialog lotId={lotId} onClose={() => setDeclaring(false)} />}
    </Card>
  );
}
