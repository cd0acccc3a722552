import { rolesOpenTo } from '@trace/domain/engine/roles';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ROLE_HINTS, ROLE_LABELS } from '~/features/base/labels';
import { ChecksField } from '~/forms/list-fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';

/** What a user or a token may do, and where. */
export function RightsFields({ form }: { form: Form }): ReactNode {
  const { org, facilities } = useWorkplace();
  const held = (form.state.watch('facility_ids') as string[] | undefined) ?? [];
  const offered = facilities.filter(({ id, deleted_at }) => !deleted_at || held.includes(id));
  return (
    <>
      <ChecksField
        form={form}
        name="roles"
        label={t('Roles')}
        options={rolesOpenTo(org.type).map((role) => ({
          value: role,
          label: t(ROLE_LABELS[role]),
          detail: t(ROLE_HINTS[role]),
        }))}
      />
      {offered.length > 0 && (
        <ChecksField
          form={form}
          name="facility_ids"
          label={t('Works at')}
          hint={t('With none chosen, at every facility.')}
          options={namedOptions(offered)}
        />
      )}
    </>
  );
}
