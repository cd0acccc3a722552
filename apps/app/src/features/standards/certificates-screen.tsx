import { certificateCommands } from '@trace/domain/standards/certificates';
import { certificates, type Certificate } from '@trace/domain/standards/records';
import { setManyStandings } from '@trace/domain/standings/set-status';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { DayField } from '~/forms/day-field';
import { ChoiceField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useArchive, useArchivedLink } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import { dotted, formatDay } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { namedOptions, type Option } from '~/ui/choice';
import { exportRows } from '~/ui/exported';
import { Item } from '~/ui/item';
import { confirm, tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Badge, type StatusLook } from '~/ui/status';
import { certificateCells } from './cells';
import { EndedCertificates } from './ended-certificates';
import { familyOptions, standardName, useCertificates, useStandards } from './queries';

function lookOf({ valid_from, valid_until }: Certificate, today: string): StatusLook {
  if (today < valid_from) return { label: msg('Not valid yet'), tone: 'neutral', icon: Clock };
  return today > valid_until
    ? { label: msg('Expired'), tone: 'bad', icon: Clock }
    : { label: msg('Valid'), tone: 'good', icon: Check };
}

export function CertificateDialog({
  stored,
  siteId,
  families,
  onClose,
}: {
  stored?: Certificate;
  siteId?: string;
  families: Option[];
  onClose: () => void;
}): ReactNode {
  const form = useRecordForm({
    record: certificates,
    commands: certificateCommands,
    stored,
    defaults: { standard_id: families[0]?.value, facility_id: siteId },
    onSaved: onClose,
  });
  const archive = useArchive(certificateCommands.archive, stored, stored?.number ?? '', onClose);
  const device = useDevice();
  const { liveFacilities } = useWorkplace();
  async function disown({ id, number }: Certificate): Promise<void> {
    const question = {
      title: t('Did the group never hold {{number}}?', { number }),
      text: t('Certification is then worked out as if it had not been recorded. You can restore it.'),
      yes: t('It was a mistake'),
      destructive: true,
    };
    if (
      (await confirm(question)) &&
      (await tryAction(() => device.run(certificateCommands.archive, { id, mistake: true })))
    )
      onClose();
  }
  return (
    <FormDialog
      form={form}
      title={t('Certificate')}
      save={t('Save certificate')}
      actions={[
        archive,
        archive &&
          stored && { label: t('It was a mistake'), destructive: true, onPress: () => disown(stored) },
      ]}
      onClose={onClose}
    >
      <ChoiceField form={form} name="standard_id" label={t('Standard')} options={families} />
      {liveFacilities.length > 0 && (
        <PickerField
          form={form}
          name="facility_id"
          label={t('Site')}
          optional
          options={namedOptions(liveFacilities)}
          hint={t('Leave it empty for the certificate of the group’s producers.')}
        />
      )}
      <TextField form={form} name="number" label={t('Certificate number')} />
      <TextField form={form} name="body" label={t('Certification body')} />
      <DayField form={form} name="valid_from" label={t('Valid from')} />
      <DayField form={form} name="valid_until" label={t('Valid until')} />
    </FormDialog>
  );
}

export function CertificateItem({
  stored,
  onPress,
}: {
  stored: Certificate;
  onPress?: () => void;
}): ReactNode {
  const { facility } = useWorkplace();
  const standards = useStandards();
  const today = useToday();
  return (
    <Item
      icon={Award}
      title={dotted(standardName(standards, stored.standard_id), stored.number)}
      detail={dotted(
        facility(stored.facility_id)?.name,
        stored.body,
        t('{{from}} to {{until}}', {
          from: formatDay(stored.valid_from),
          until: formatDay(stored.valid_until),
        }),
      )}
      trailing={<Badge {...lookOf(stored, today)} />}
      onPress={onPress}
    />
  );
}

export function CertificatesScreen(): ReactNode {
  const { can, facility } = useWorkplace();
  const standards = useStandards();
  const [open, setOpen] = useState<{ stored?: Certificate }>();
  const families = familyOptions(standards);
  const held = useCertificates();
  const archived = useArchivedLink(certificates);
  const hasStandard = families.length > 0;
  return (
    <Screen
      title={t('Certificates')}
      back="/compliance"
      primary={hasStandard && { label: t('Add certificate'), icon: Plus, onPress: () => setOpen({}) }}
      actions={[
        archived,
        hasStandard &&
          can(setManyStandings) && {
            label: t('Set statuses in bulk'),
            icon: Users,
            href: '/compliance/standings',
          },
        Boolean(held?.length) &&
          exportRows(t('Certificates'), held ?? [], (each) => ({
            [t('Standard')]: standardName(standards, each.standard_id),
            [t('Site')]: facility(each.facility_id)?.name,
            ...certificateCells(each),
          })),
      ]}
    >
      <EndedCertificates />
      {held?.length === 0 ? (
        <Empty
          icon={Award}
          title={t('No certificates yet')}
          text={t(
            'Already certified? Apply the standard, record the certificate, then set the members’ statuses in bulk.',
          )}
          action={!hasStandard && { label: t('Standards'), href: '/standards' }}
        />
      ) : (
        <Card list>
          {held?.map((stored) => (
            <CertificateItem key={stored.id} stored={stored} onPress={() => setOpen({ stored })} />
          ))}
        </Card>
      )}
      {open && <CertificateDialog {...open} families={families} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
