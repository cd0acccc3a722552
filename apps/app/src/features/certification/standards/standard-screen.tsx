import type { Requirement, Standard } from '@trace/domain/certification/records';
import { reorderRequirements } from '@trace/domain/certification/requirements';
import { createStandard, publishStandard, retireStandard } from '@trace/domain/certification/standards';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { exportRows } from '~/features/files/exported';
import { t } from '~/i18n/t';
import { IconButton } from '~/ui/button';
import { Card, Facts, NoItems } from '~/ui/card';
import { Column, Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { Found, Screen } from '~/ui/screen';
import { Badge, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { CRITICAL, CUSTODY_LABELS, STANDARD_LOOKS } from '../labels';
import { titleOf, useChecklist, useStandards } from '../queries';
import { Revisions } from './revisions';
import { EditStandardDialog, NewStandardDialog, RequirementDialog } from './standard-dialogs';

function RequirementRow({
  requirement,
  children,
}: {
  requirement: Requirement;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wrap gap={0} justify="flex-end" style={{ paddingLeft: 16, paddingRight: 6, paddingVertical: 10 }}>
      <Column gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>
        <Row wrap>
          <Text variant="strong">{requirement.code}</Text>
          <Text variant="small">{t('Level {{level}}', { level: requirement.level })}</Text>
          {requirement.critical && <Badge {...CRITICAL} />}
        </Row>
        <Text>{requirement.text}</Text>
      </Column>
      <Row gap={0}>{children}</Row>
    </Row>
  );
}

function StandardPage({ standard, others }: { standard: Standard; others: readonly Standard[] }): ReactNode {
  const previous = others.find(({ id, applied }) => id === standard.previous_id && applied);
  const next = others.find(({ previous_id, state }) => previous_id === standard.id && state === 'draft');
  const [device, { can, org }, checklist = []] = [useDevice(), useWorkplace(), useChecklist(standard.id)];
  const [open, setOpen] = useState<'version' | 'details' | 'requirement' | Requirement>();
  const close = (): void => setOpen(undefined);
  const isAuthor = can(createStandard) && standard.owner_org_id === org.id;
  const isEditable = isAuthor && standard.state === 'draft';
  const named = { standard_id: standard.id };
  const title = titleOf(standard);

  async function publish(): Promise<void> {
    const text = t('It can then be inspected against, and can no longer be edited.');
    if (await confirm({ title: t('Publish {{name}}?', { name: title }), text, yes: t('Publish') }))
      await tryAction(() => device.run(publishStandard, named), t('The standard is published.'));
  }
  async function retire(): Promise<void> {
    const text = t('No new inspection can use this version. Standings earned under it run their course.');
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
  const move = ({ id }: Requirement, position: number): Promise<boolean> =>
    tryAction(() => device.run(reorderRequirements, { requirement_id: id, position }));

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
        isEditable && {
          label: t('Import checklist'),
          icon: FileUp,
          href: `/import/checklist?standard=${standard.id}`,
        },
        isEditable && { label: t('Edit details'), icon: Pencil, onPress: () => setOpen('details') },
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
      <Card>
        <Facts
          facts={[
            [t('State'), <Badge key="state" {...STANDARD_LOOKS[standard.state]} />],
            [t('Custody'), t(CUSTODY_LABELS[standard.custody])],
            [t('Compliant status lasts'), t('{{count}} months', { count: standard.compliant_months })],
            [t('Requirements'), checklist.length],
            [t('Critical'), checklist.filter(({ critical }) => critical).length],
          ]}
        />
      </Card>
      {previous && <Revisions previous={previous} checklist={checklist} />}
      <Card
        list
        title={t('Requirements')}
        tool={
          checklist.length > 0 &&
          exportRows(standard.name, checklist, ({ code, text, critical, level }) => ({
            [t('Code')]: code,
            [t('Requirement')]: text,
            [t('Critical')]: critical,
            [t('Level')]: level,
          }))
        }
        action={isEditable && { label: t('Add requirement'), onPress: () => setOpen('requirement') }}
      >
        {checklist.map((requirement, index) => {
          const { code } = requirement;
          return (
            <RequirementRow key={requirement.id} requirement={requirement}>
              {isEditable && (
                <IconButton
                  label={t('Move {{code}} up', { code })}
                  icon={ArrowUp}
                  disabled={index === 0}
                  onPress={() => move(requirement, index)}
                />
              )}
              {isEditable && (
                <IconButton
                  label={t('Move {{code}} down', { code })}
                  icon={ArrowDown}
                  disabled={index === checklist.length - 1}
                  onPress={() => move(requirement, index + 2)}
                />
              )}
              {isAuthor && (
                <IconButton
                  label={t('Edit {{code}}', { code })}
                  icon={Pencil}
                  onPress={() => setOpen(isEditable ? requirement : 'version')}
                />
              )}
            </RequirementRow>
          );
        })}
        {checklist.length === 0 && (
          <NoItems>{t('No requirements yet. Add what an inspector should check.')}</NoItems>
        )}
      </Card>
      {open === 'version' && <NewStandardDialog previous={standard} onClose={close} />}
      {open === 'details' && <EditStandardDialog standard={standard} onClose={close} />}
      {open === 'requirement' && <RequirementDialog standardId={standard.id} onClose={close} />}
      {typeof open === 'object' && (
        <RequirementDialog standardId={standard.id} stored={open} onClose={close} />
      )}
    </Screen>
  );
}

export function StandardScreen(): ReactNode {
  const [{ id }, standards] = [useLocalSearchParams<{ id: string }>(), useStandards()];
  return (
    <Found record={standards && (standards.find((standard) => standard.id === id) ?? null)} back="/standards">
      {(standard) => <StandardPage key={id} standard={standard} others={standards ?? []} />}
    </Found>
  );
}
