import type { CataloguePage as Listed } from '@trace/domain/standards/catalogue';
import type { Standard } from '@trace/domain/standards/records';
import { applyStandard } from '@trace/domain/standards/standards';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Checklist, StandardFacts } from './checklist';
import { CreditRulesCard } from './credit-rules';
import { titleOf } from './queries';
import { Revisions } from './revisions';
import { useRefresh } from './use-refresh';

/** A standard that the organization does not apply yet, to be read before it does. */
export function CataloguePage({ id, held }: { id: string; held: readonly Standard[] }): ReactNode {
  const device = useDevice();
  const { can } = useWorkplace();
  const refresh = useRefresh();
  const query = useOnline<Listed>(`/api/catalogue/${id}`);
  const [isApplying, setApplying] = useState(false);
  const replaced = held.find((standard) => standard.id === query.data?.replaces_id);
  async function apply(): Promise<void> {
    setApplying(true);
    await tryAction(() => device.run(applyStandard, { standard_id: id }).then(refresh));
    setApplying(false);
  }
  return (
    <Screen
      title={query.data ? titleOf(query.data) : t('Standard')}
      subtitle={query.data && t('From the catalogue')}
      back="/standards"
      primary={
        query.isSuccess &&
        can(applyStandard) && {
          label: replaced ? t('Move to version {{version}}', { version: query.data.edition }) : t('Apply'),
          busy: isApplying,
          onPress: apply,
        }
      }
    >
      <Online query={query}>
        {(listed) => (
          <>
            {!can(applyStandard) && <Notice>{t('An admin of your organization can apply it.')}</Notice>}
            {replaced && (
              <Notice>
                {t(
                  'You apply version {{version}}. After the move, new inspections use this one, and producers keep their statuses and certification.',
                  { version: replaced.edition },
                )}
              </Notice>
            )}
            <StandardFacts
              first={[t('Published by'), listed.owner]}
              standard={listed}
              checklist={listed.checklist}
            />
            {listed.custody === 'mass_balance' && <CreditRulesCard standard={listed} />}
            {replaced && <Revisions previous={replaced} checklist={listed.checklist} />}
            <Checklist name={listed.name} checklist={listed.checklist} />
          </>
        )}
      </Online>
    </Screen>
  );
}
