import { sayFlaw } from '@trace/domain/forms/flaws';
import { flawsOfChecklist } from '@trace/domain/standards/logic';
import { requirements, type Requirement, type Standard } from '@trace/domain/standards/records';
import { reorderRequirements } from '@trace/domain/standards/requirements';
import {
  createStandard,
  discardStandard,
  publishStandard,
  retireStandard,
} from '@trace/domain/standards/standards';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { useArchivedLink } from '~/forms/use-archive';
import { t } from '~/i18n/t';
import { IconButton } from '~/ui/button';
import { confirm, tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { Badge, Notice } from '~/ui/status';
import { CataloguePage } from './catalogue-page';
import { Checklist, StandardFacts } from './checklist';
import { CreditRulesCard } from './credit-rules';
import { isHeldBy, useHeldStandards } from './held-standards';
import { STANDARD_LOOKS } from './labels';
import { NewVersions } from './new-versions';
import { titleOf, useChecklist, useStandard } from './queries';
import { Revisions } from './revisions';
import { EditStandardDialog, NewStandardDialog, RequirementDialog } from './standard-dialogs';

function StandardPage({ standard, others }: { standard: Standard; others: readonly Standard[] }): ReactNode {
  const previous = others.find(({ id, applied }) => id === standard.previous_id && applied);
  const next = others.find(({ previous_id, state }) => previous_id === standard.id && state === 'draft');
  const device = useDevice();
  const { can, org } = useWorkplace();
  const read = useChecklist(standard.id);
  const checklist = read ?? [];
  const [open, setOpen] = useState<'version' | 'details' | 'requirement' | Requirement>();
  const close = (): void => setOpen(undefined);
  const isAuthor = can(createStandard) && standard.owner_org_id === org.id;
  const isEditable = isAuthor && standard.state === 'draft';
  const named = { standard_id: standard.id };
  const title = titleOf(standard);

  async function publish(): Promise<void> {
    const text =
      org.type === 'standard_body'
        ? t('It enters the catalogue for every organization, and can no longer be edited.')
        : t('It can then be inspected against, and can no longer be edited.');
    if (await confirm({ title: t('Publish {{name}}?', { name: title }), text, yes: t('Publish') }))
      await tryAction(() => device.run(publishStandard, named), t('The standard is published.'));
  }
  async function retire(): Promise<void> {
    const text = t(
      'No new inspection can use this version. Statuses earned under it last until they expire.',
    );
    if (
      await confirm({
        title: t('Retire {{name}}?', { name: title }),
        text,
        yes: t('Retire'),
        destructive: true,
      })
    )
      await tryAction(() => device.run(retireStandard, named), t('The standard is retired.'));
  }
  async function discard(): Promise<void> {
    const question = {
      title: t('Discard {{name}}?', { name: title }),
      text: t('The draft and its requirements go for good. Published versions stay as they are.'),
      yes: t('Discard draft'),
      destructive: true,
    };
    if (
      (await confirm(question)) &&
      (await tryAction(() => device.run(discardStandard, named), t('The draft is discarded.')))
    )
      router.dismissTo('/standards');
  }
  const move = ({ id }: Requirement, position: number): Promise<boolean> =>
    tryAction(() => device.run(reorderRequirements, { requirement_id: id, position }));
  const toolsOf = (requirement: Requirement, index: number): ReactNode => {
    const { code } = requirement;
    return (
      <>
        {isEditable && (
          <>
            <IconButton
              label={t('Move {{code}} up', { code })}
              icon={ArrowUp}
              disabled={index === 0}
              onPress={() => move(requirement, index)}
            />
            <IconButton
              label={t('Move {{code}} down', { code })}
              icon={ArrowDown}
              disabled={index === checklist.length - 1}
              onPress={() => move(requirement, index + 2)}
            />
          </>
        )}
        <IconButton
          label={t('Edit {{code}}', { code })}
          icon={Pencil}
          onPress={() => setOpen(isEditable ? requirement : 'version')}
        />
      </>
    );
  };

  const flaws = useMemo(() => (isEditable && read ? flawsOfChecklist(read) : []), [isEditable, read]);
  const removed = useArchivedLink(requirements, ['standard_id', standard.id]);
  return (
    <Screen
      title={title}
      back="/standards"
      primary={
        isEditable
          ? { label: t('Publish'), onPress: publish }
          : isAuthor && { label: t('New version'), icon: CopyPlus, onPress: () => setOpen('version') }
      }
      actions={[
        isEditable && removed,
        isEditable && {
          label: t('Import checklist'),
          icon: FileUp,
          href: `/import/checklist?standard=${standard.id}`,
        },
        isEditable && { label: t('Edit details'), icon: Pencil, onPress: () => setOpen('details') },
        isEditable && { label: t('Discard draft'), icon: Trash, destructive: true, onPress: discard },
        isAuthor &&
          standard.state === 'published' && {
            label: t('Retire'),
            icon: Archive,
            destructive: true,
            onPress: retire,
          },
      ]}
    >
      {next && (
        <Notice action={{ label: t('Open the draft'), href: `/standards/${next.id}` }}>
          {t('Version {{version}} is being drafted.', { version: next.edition })}
        </Notice>
      )}
      <NewVersions family={standard.family_id} />
      <StandardFacts
        first={[t('State'), <Badge key="state" {...STANDARD_LOOKS[standard.state]} />]}
        {...{ standard, checklist }}
      />
      {standard.custody === 'mass_balance' && <CreditRulesCard {...{ standard, isEditable }} />}
      {flaws.length > 0 && (
        <Notice tone="warn" title={t('Put these right before publishing')}>
          {flaws.map(({ code, flaw }) => `${code}: ${sayFlaw(flaw, t)}`).join('\n')}
        </Notice>
      )}
      {previous && <Revisions previous={previous} checklist={checklist} />}
      <Checklist
        name={standard.name}
        checklist={checklist}
        action={isEditable && { label: t('Add requirement'), onPress: () => setOpen('requirement') }}
        tools={isAuthor ? toolsOf : undefined}
      />
      {open === 'version' && <NewStandardDialog previous={standard} onClose={close} />}
      {open === 'details' && <EditStandardDialog standard={standard} onClose={close} />}
      {open === 'requirement' && (
        <RequirementDialog standardId={standard.id} checklist={checklist} onClose={close} />
      )}
      {typeof open === 'object' && (
        <RequirementDialog standardId={standard.id} checklist={checklist} stored={open} onClose={close} />
      )}
    </Screen>
  );
}

export function StandardScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const held = useHeldStandards();
  // The standard is read by its id, because `held` lags behind a draft that was just made, and the catalogue
  // has no drafts.
  const stored = useStandard(id);
  const { org } = useWorkplace();
  if (!held || stored === undefined) return <Loading />;
  return stored && isHeldBy(stored, org.id) ? (
    <StandardPage key={id} standard={stored} others={held} />
  ) : (
    <CataloguePage key={id} id={id} held={held} />
  );
}
