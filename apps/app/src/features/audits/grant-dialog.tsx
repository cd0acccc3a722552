import { grantShare } from '@trace/domain/audits/shares';
import type { Organization } from '@trace/domain/engine/organization';
import { monthsAfter } from '@trace/domain/values/calendar';
import type { ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { useToday } from '~/data/today';
import { NotOnServer } from '~/features/base/not-on-server';
import { SCOPE_LABELS } from '~/features/standards/labels';
import { DayField } from '~/forms/day-field';
import { PickerField, useField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Choice, optionsOf } from '~/ui/choice';
import { Online } from '~/ui/states';

export function GrantDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useCommandForm({
    command: grantShare,
    defaults: { id: useNewId(), scope: 'audit', expires: monthsAfter(useToday(), 3) },
    onSaved: onClose,
  });
  const [scope] = useField<string>(form, 'scope');
  const isAudit = scope.value === 'audit';
  const bodies = useOnline<{ items: Pick<Organization, 'id' | 'name' | 'code' | 'type'>[] }>(
    '/api/oversight-bodies',
  );
  return (
    <FormDialog form={form} title={t('Grant a Share')} save={t('Grant')} onClose={onClose}>
      <Choice
        {...scope}
        // Each scope goes to its own kind of body.
        onChange={(chosen) => (scope.onChange(chosen), form.state.setValue('to_org_id', null))}
        label={t('What to share')}
        options={optionsOf(SCOPE_LABELS)}
        hint={
          isAudit
            ? t('Producers, plots, inspections, photos and lots, without prices. Nothing can be changed.')
            : t('Rates by requirement and region. No producer can be made out.')
        }
      />
      <Online query={bodies}>
        {({ items }) => {
          const options = items
            .filter(({ type }) => (type === 'auditor') === isAudit)
            .map(({ id, name, code }) => ({ value: id, label: name, detail: code }));
          return (
            <>
              <PickerField form={form} name="to_org_id" label={t('With')} options={options} />
              <NotOnServer
                isNeeded={options.length === 0}
                meanwhile={t(
                  'Export the producers, inspections or other lists that they ask for, and send them the files.',
                )}
              />
            </>
          );
        }}
      </Online>
      <DayField form={form} name="expires" label={t('Last day')} />
    </FormDialog>
  );
}
