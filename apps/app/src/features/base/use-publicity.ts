import type { PublicityCommand } from '@trace/domain/projects/publicity';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { confirm, tryAction } from '~/ui/overlays';

/** The action that puts a record on consumers' pages, after saying what they would read, or takes it off again. */
export function usePublicity(
  command: PublicityCommand,
  { id, is_public }: { id: string; is_public: boolean },
  whatTheyRead: string,
): Action | false {
  const device = useDevice();
  const { can } = useWorkplace();
  if (!can(command)) return false;
  const set = (isPublic: boolean, done: string): Promise<boolean> =>
    tryAction(() => device.run(command, { id, is_public: isPublic }), done);
  if (is_public)
    return {
      label: t('Hide from consumers'),
      icon: EyeOff,
      onPress: () => set(false, t('Consumers no longer see it.')),
    };

  async function show(): Promise<void> {
    if (await confirm({ title: t('Show it to consumers?'), text: whatTheyRead, yes: t('Show to consumers') }))
      await set(true, t('Consumers now see it.'));
  }
  return { label: t('Show to consumers'), icon: Eye, onPress: show };
}
