import { rolesOpenTo } from '@trace/domain/engine/roles';
import { useEffect, useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ROLE_HINTS, ROLE_LABELS } from '~/features/base/labels';
import { ChecksField } from '~/forms/list-fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Choice, namedOptions } from '~/ui/choice';

/** All sections are given only by saying so, since a device then holds every member. */
function SectionsField({ form }: { form: Form }): ReactNode {
  const { sections } = useWorkplace();
  const [roles, given] = form.state.watch(['roles', 'section_ids']) as (string[] | undefined)[];
  const [reach, setReach] = useState<string | null>(given ? (given.length > 0 ? 'some' : 'all') : null);
  const [isUnanswered, setUnanswered] = useState(false);
  const offered = sections.filter(({ id, deleted_at }) => !deleted_at || given?.includes(id));
  const isAsked = offered.length > 0 && !roles?.includes('admin');

  useEffect(() => {
    function handIn(): boolean {
      if (!isAsked || reach === 'all') form.state.setValue('section_ids', []);
      const isAnswered = !isAsked || reach === 'all' || Boolean(given?.length);
      setUnanswered(!isAnswered);
      return isAnswered;
    }
    form.beforeSave.add(handIn);
    return () => void form.beforeSave.delete(handIn);
  }, [form.beforeSave, form.state, isAsked, reach, given]);

  if (!isAsked) return null;
  return (
    <>
      <Choice
        label={t('Members and their records')}
        hint={t('A device holds all that its user may read.')}
        error={
          isUnanswered && !given?.length && reach !== 'all'
            ? t('Choose their sections, or all of them.')
            : undefined
        }
        value={reach}
        onChange={setReach}
        options={[
          { value: 'some', label: t('Some sections') },
          { value: 'all', label: t('All sections') },
        ]}
      />
      {reach === 'some' && (
        <ChecksField form={form} name="section_ids" label={t('Sections')} options={namedOptions(offered)} />
      )}
    </>
  );
}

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
      <SectionsField form={form} />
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

/** The names of the sections that a user or a token is kept to. Empty for one that has all. */
export function useSaySections(): (ids: readonly string[]) => string {
  const { sections } = useWorkplace();
  return (ids) => sections.flatMap(({ id, name }) => (ids.includes(id) ? [name] : [])).join(', ');
}

/** The same for the facilities at which they work. */
export function useSayFacilities(): (ids: readonly string[]) => string {
  const { facilities } = useWorkplace();
  return (ids) => facilities.flatMap(({ id, name }) => (ids.includes(id) ? [name] : [])).join(', ');
}
