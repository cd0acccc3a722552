import type { Command } from '@trace/domain/engine/command';
import Archive from 'lucide-react-native/icons/archive';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { confirm, tryAction } from '~/ui/overlays';

/** The action that archives a record after asking, or `false` where it does not apply. */
export function useArchive(
  command: Command,
  record: { id: string; deleted_at: string | null } | undefined,
  name: string,
  onDone?: () => void,
): Action | false {
  const [device, { can }] = [useDevice(), useWorkplace()];
  if (!record || record.deleted_at || !can(command)) return false;
  const { id } = record;
  async function archive(): Promise<void> {
    const question = {
      title: t('Archive {{name}}?', { name }),
      text: t('It leaves the lists, and stays in the history of what it was part of.'),
      yes: t('Archive'),
      destructive: true,
    };
    if (
      (await confirm(question)) &&
      (await tryAction(() => device.run(command, { id }), t('{{name}} is archived.', { name })))
    )
      onDone?.();
  }
  return { label: t('Archive'), icon: Archive, destructive: true, onPress: archive };
}
