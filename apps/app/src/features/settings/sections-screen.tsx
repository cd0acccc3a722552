import { sections, type Section } from '@trace/domain/base/organizations/records';
import { sectionCommands } from '@trace/domain/base/organizations/sections';
import { moveMembers } from '@trace/domain/farms/producers/sections';
import Network from 'lucide-react-native/icons/network';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { SettingsList } from '~/features/base/settings-list';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ChecksField } from '~/forms/list-fields';
import { RecordEditor } from '~/forms/record-editor';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Facts } from '~/ui/facts';
import { SearchInput } from '~/ui/input';
import { Row } from '~/ui/layout';
import { toast } from '~/ui/overlays';
import { Loading } from '~/ui/states';
import { Notice } from '~/ui/status';
import { readSectionFacts, useMembersElsewhere } from './queries';

/** More than a screenful; past that, typing is quicker than scrolling. */
const SHOWN = 30;

function AddMembersDialog({ section, onClose }: { section: Section; onClose: () => void }): ReactNode {
  const [search, setSearch] = useState('');
  const form = useCommandForm({
    command: moveMembers,
    defaults: { section_id: section.id, producer_ids: [] },
    onSaved({ data }) {
      toast(plural(data.producer_ids.length, '{{count}} member moved.', '{{count}} members moved.'));
      onClose();
    },
  });
  const chosen = form.state.watch('producer_ids') as string[];
  const others = useMembersElsewhere(section.id, search) ?? [];
  const chooseAll = (): void =>
    form.state.setValue('producer_ids', [...new Set([...chosen, ...others.map(({ id }) => id)])]);
  return (
    <FormDialog
      form={form}
      title={t('Move members to {{section}}', { section: section.name })}
      save={plural(chosen.length, 'Move {{count}} member', 'Move {{count}} members')}
      onClose={onClose}
    >
      <SearchInput
        label={t('Search by name, code, village or section')}
        value={search}
        onChangeText={setSearch}
      />
      {search !== '' && others.length > 1 && (
        <Row>
          <Button label={t('Choose all {{count}}', { count: others.length })} onPress={chooseAll} />
        </Row>
      )}
      <ChecksField
        form={form}
        name="producer_ids"
        label={t('Members')}
        hint={
          others.length > SHOWN
            ? t('And {{count}} more. Search to find them.', { count: others.length - SHOWN })
            : undefined
        }
        options={others.slice(0, SHOWN).map(({ id, name, code, village, group }) => ({
          value: id,
          label: name,
          detail: dotted(code, village, group),
        }))}
      />
    </FormDialog>
  );
}

export function SectionsScreen(): ReactNode {
  const { ownSections, liveFacilities, hasAllSections } = useWorkplace();
  const [filling, setFilling] = useState<Section>();
  const facts = useLocal(['section facts'], readSectionFacts);
  if (!facts) return <Loading />;

  const names = (rows: readonly { name: string }[]): string => rows.map(({ name }) => name).join(', ');
  const officersOf = ({ id }: Section): string =>
    names(facts.officers.filter(({ section_ids }) => section_ids.includes(id)));
  const pointsOf = ({ id }: Section): string =>
    names(liveFacilities.filter(({ section_id }) => section_id === id));
  const sayMembers = ({ id }: Section): string =>
    plural(facts.members[id] ?? 0, '{{count}} member', '{{count}} members');
  const unplaced = hasAllSections && ownSections.length > 0 ? (facts.members[''] ?? 0) : 0;

  return (
    <SettingsList
      record={sections}
      title={t('Sections')}
      add={t('Add section')}
      rows={ownSections}
      exported={(section) => ({
        [t('Name')]: section.name,
        [t('Members')]: facts.members[section.id] ?? 0,
        [t('Officers')]: officersOf(section),
        [t('Collection points')]: pointsOf(section),
      })}
      item={(section) => ({
        title: section.name,
        detail: dotted(sayMembers(section), officersOf(section), pointsOf(section)),
        icon: Network,
      })}
      empty={{
        icon: Network,
        title: t('No sections yet'),
        text: t('An officer who is given a section has only its members on their phone.'),
      }}
      editor={({ stored, onClose }) => (
        <RecordEditor
          {...{ stored, onClose }}
          record={sections}
          commands={sectionCommands}
          words={{ add: t('New section'), edit: t('Edit section'), save: t('Save section') }}
          fields={(form) => (
            <>
              <TextField form={form} name="name" label={t('Name')} autoFocus={!stored} />
              {stored && (
                <>
                  <Facts
                    facts={[
                      [t('Members'), sayMembers(stored)],
                      [
                        t('Officers'),
                        officersOf(stored) || t('None yet. An admin gives it to them under Users.'),
                      ],
                      [
                        t('Collection points'),
                        pointsOf(stored) || t('None yet. An admin sets it under Facilities.'),
                      ],
                    ]}
                  />
                  <Row wrap>
                    <Button
                      label={t('Move members here')}
                      icon={UserPlus}
                      onPress={() => (onClose(), setFilling(stored))}
                    />
                    <Button label={t('Show its members')} href={`/producers?section=${stored.id}`} />
                  </Row>
                </>
              )}
            </>
          )}
        />
      )}
    >
      {unplaced > 0 && (
        <Notice tone="warn">
          {plural(
            unplaced,
            '{{count}} member is in no section, so only users with all sections see them.',
            '{{count}} members are in no section, so only users with all sections see them.',
          )}
        </Notice>
      )}
      {filling && <AddMembersDialog section={filling} onClose={() => setFilling(undefined)} />}
    </SettingsList>
  );
}
