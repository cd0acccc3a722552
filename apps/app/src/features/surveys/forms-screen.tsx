import type { Definition } from '@trace/domain/forms/definition';
import { forms, submissions, type SubjectKind } from '@trace/domain/forms/records';
import { starterDefinition, STARTERS, type Starter } from '@trace/domain/forms/starters';
import { formCommands } from '@trace/domain/forms/versions';
import { compareNames } from '@trace/domain/values/order';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { useArchivedLink } from '~/forms/use-archive';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { tryAction } from '~/ui/overlays';
import { OptionsDialog } from '~/ui/picker';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { Badge } from '~/ui/status';
import { Unfinished } from './filling/unfinished';
import { describeForm, FORM_LOOKS, SUBJECT_LOOKS } from './labels';
import { useFormHeads, useSubmissionCounts } from './queries';

function NewFormDialog({ onClose }: { onClose: () => void }): ReactNode {
  const device = useDevice();
  const { hasFarms } = useWorkplace();
  const starters = Object.entries<Starter>(STARTERS).filter(
    ([, { about }]) => hasFarms || about === 'site' || about === 'lot',
  );
  async function create(key: string | null): Promise<void> {
    const id = newId();
    const starter = starters.find(([name]) => name === key)?.[1];
    const about: SubjectKind = starter?.about ?? (hasFarms ? 'producer' : 'site');
    const definition: Definition = starter ? starterDefinition(starter, t) : { items: [] };
    await device.run(formCommands.create, {
      id,
      name: starter ? t(starter.name) : t('New form'),
      about,
      definition,
    });
    router.push(`/forms/${id}`);
  }
  const options = starters.map(([value, { name, about }]) => ({
    value,
    label: t(name),
    detail: t(SUBJECT_LOOKS[about].label),
    icon: SUBJECT_LOOKS[about].icon,
  }));
  return (
    <OptionsDialog
      title={t('New form')}
      options={[{ value: 'empty', label: t('An empty form'), icon: FilePlus }, ...options]}
      onPick={(key) => void tryAction(() => create(key))}
      onClose={onClose}
    />
  );
}

export function FormsScreen(): ReactNode {
  const { can, reads } = useWorkplace();
  const heads = useFormHeads();
  const archived = useArchivedLink(forms);
  const [isAdding, setAdding] = useState(false);
  const counts = useSubmissionCounts();
  if (!heads) return <Loading />;
  const builds = can(formCommands.create);
  // Each form once: as it is being filled in, or else as it last stood.
  const listed = [...new Set(heads.map(({ family_id }) => family_id))]
    .flatMap((family) => {
      const versions = heads.filter(({ family_id }) => family_id === family);
      return versions.find(({ state }) => state === 'published') ?? (builds ? versions.slice(0, 1) : []);
    })
    .sort(
      (a, b) => Number(a.state === 'retired') - Number(b.state === 'retired') || compareNames(a.name, b.name),
    );
  const add = builds && { label: t('New form'), icon: Plus, onPress: () => setAdding(true) };
  const fill = listed.some(({ state }) => state === 'published') && {
    label: t('Fill in a form'),
    icon: ClipboardPen,
    href: '/forms/fill',
  };

  return (
    <Screen
      title={t('Forms')}
      primary={fill || add}
      actions={[
        fill && add,
        builds && { label: t('Import XLSForm'), icon: Upload, href: '/forms/import' },
        builds && archived,
      ]}
    >
      <Unfinished />
      {listed.length === 0 ? (
        <Empty
          icon={ClipboardList}
          title={t('No forms yet')}
          text={
            builds
              ? t('Build a survey, start from an example, or import the XLSForm that you use in Kobo or ODK.')
              : t('The forms that a manager publishes will show here.')
          }
        />
      ) : (
        <Card list>
          {listed.map((form) => {
            const count = counts?.find(({ family_id }) => family_id === form.family_id)?.count ?? 0;
            return (
              <Item
                key={form.id}
                icon={SUBJECT_LOOKS[form.about].icon}
                title={form.name}
                detail={dotted(
                  describeForm({ ...form, edition: null }),
                  count > 0 &&
                    reads(submissions) &&
                    plural(count, '{{count}} submission', '{{count}} submissions'),
                )}
                trailing={form.state !== 'published' && <Badge {...FORM_LOOKS[form.state]} />}
                href={`/forms/${form.id}`}
              />
            );
          })}
        </Card>
      )}
      {isAdding && <NewFormDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
