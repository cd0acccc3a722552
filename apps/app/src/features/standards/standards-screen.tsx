import { createStandard } from '@trace/domain/standards/standards';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { Screen } from '~/ui/screen';
import { Catalogue } from './catalogue';
import { HeldStandards } from './held-standards';
import { NewVersions } from './new-versions';
import { NewStandardDialog } from './standard-dialogs';

export function StandardsScreen(): ReactNode {
  const { can, org } = useWorkplace();
  const [isAdding, setAdding] = useState(false);
  return (
    <Screen
      title={t('Standards')}
      primary={
        can(createStandard) && { label: t('New standard'), icon: Plus, onPress: () => setAdding(true) }
      }
    >
      <NewVersions />
      <HeldStandards />
      {org.type !== 'standard_body' && <Catalogue />}
      {isAdding && <NewStandardDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
