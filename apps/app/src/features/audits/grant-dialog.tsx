import type { GrantScope } from '@trace/domain/audits/records';
import { giveGrant } from '@trace/domain/audits/grants';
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
import { msg, t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Choice, namedOptions, optionsOf, type Option } from '~/ui/choice';
import { Online } from '~/ui/states';
import { usePartnersAndProjects } from './queries';

type Body = Pick<Organization, 'id' | 'name' | 'code' | 'type'>;

const SCOPE_HINTS: Record<GrantScope, string> = {
  audit: msg('Producers, plots, inspections, photos and lots, without prices. Nothing can be changed.'),
  standard_stats: msg('Rates by requirement and region. No producer can be made out.'),
  fair_work: msg('Counts of households, children, cases and wages. Nothing of any single case.'),
  income: msg(
    'How many households reach a living income, and the median. No amounts, and nothing of any single one.',
  ),
  project: msg('Its results, progress and spending. No producer is named.'),
};

export function GrantDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useCommandForm({
    command: giveGrant,
    defaults: { id: useNewId(), scope: 'audit', expires: monthsAfter(useToday(), 3) },
    toData: (values) => (values.scope === 'project' ? values : { ...values, project_id: undefined }),
    onSaved: onClose,
  });
  const [field] = useField<GrantScope>(form, 'scope');
  const scope = field.value ?? 'audit';
  const bodies = useOnline<{ items: Body[] }>('/api/oversight-bodies');
  const own = usePartnersAndProjects();

  function recipients(all: Body[]): Option[] {
    const optionOf = ({ id, name, code }: Body): Option => ({ value: id, label: name, detail: code });
    if (scope === 'audit' || scope === 'standard_stats')
      return all.filter(({ type }) => (type === 'auditor') === (scope === 'audit')).map(optionOf);
    const partners = (own?.partners ?? []).filter(
      (partner) => !all.some(({ id }) => id === partner.partner_org_id),
    );
    return [
      ...partners.flatMap(({ partner_org_id, name }) => (name ? { value: partner_org_id, label: name } : [])),
      ...all.map(optionOf),
    ];
  }

  return (
    <FormDialog form={form} title={t('Give access')} save={t('Let them read')} onClose={onClose}>
      <Choice
        {...field}
        // Each kind of access goes to its own kind of organization, so a new choice clears the recipient.
        onChange={(chosen) => (field.onChange(chosen), form.state.setValue('to_org_id', null))}
        label={t('Access to')}
        options={optionsOf(SCOPE_LABELS)}
        hint={t(SCOPE_HINTS[scope])}
      />
      {scope === 'project' && (
        <PickerField
          form={form}
          name="project_id"
          label={t('Project')}
          options={namedOptions(own?.projects ?? [])}
        />
      )}
      <Online query={bodies}>
        {({ items }) => (
          <>
            <PickerField form={form} name="to_org_id" label={t('With')} options={recipients(items)} />
            <NotOnServer
              invitees={[
                scope === 'audit' ? 'auditor' : scope === 'standard_stats' ? 'standard_body' : 'buyer',
              ]}
            />
          </>
        )}
      </Online>
      <DayField form={form} name="expires" label={t('Last day')} />
    </FormDialog>
  );
}
