import type { Standard } from '@trace/domain/standards/records';
import { SCHEME_NAMES } from '@trace/domain/standards/schemes';
import { applyStandard, createStandard } from '@trace/domain/standards/standards';
import BookCheck from 'lucide-react-native/icons/book-check';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useWorkplace } from '~/data/workplace';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { RowsCard } from '~/ui/rows-card';
import { Empty } from '~/ui/states';
import { Badge } from '~/ui/status';
import { CUSTODY_LABELS, STANDARD_LOOKS } from './labels';
import { titleOf, useStandards } from './queries';
import { NewStandardDialog } from './standard-dialogs';

export const isHeldBy = ({ applied, owner_org_id }: Standard, orgId: string): boolean =>
  applied || owner_org_id === orgId;

/** The versions that the organization wrote, or applies. */
export function useHeldStandards(): Standard[] | undefined {
  const { org } = useWorkplace();
  return useStandards()?.filter((standard) => isHeldBy(standard, org.id));
}

export function HeldStandards(): ReactNode {
  const { can, org } = useWorkplace();
  const [isWriting, setWriting] = useState(false);
  const listing = useListed(useHeldStandards(), 20);
  const writeFirst = { label: t('Write the first standard'), onPress: () => setWriting(true) };
  return (
    <>
      {listing.total === 0 && org.type === 'standard_body' ? (
        <Card>
          <Empty
            icon={BookCheck}
            title={t('No standards yet')}
            text={t(
              'Write its requirements, import them or start from an example. Once it is published, any organization can apply it.',
            )}
            action={can(createStandard) && writeFirst}
          />
        </Card>
      ) : (
        <RowsCard
          title={t('Your standards')}
          listing={listing}
          exported={({ name, edition, state, custody }) => ({
            [t('Name')]: name,
            [t('Version')]: edition,
            [t('State')]: t(STANDARD_LOOKS[state].label),
            [t('Chain of custody')]: t(CUSTODY_LABELS[custody]),
          })}
          item={(standard) => ({
            icon: BookCheck,
            title: titleOf(standard),
            detail: dotted(
              standard.owner_org_id === org.id ? t('Written by you') : t('From the catalogue'),
              standard.scheme && SCHEME_NAMES[standard.scheme],
              standard.inspects === 'sites' ? t('Sites') : t(CUSTODY_LABELS[standard.custody]),
            ),
            trailing: <Badge {...STANDARD_LOOKS[standard.state]} />,
            href: `/standards/${standard.id}`,
          })}
          empty={
            can(applyStandard)
              ? t('None yet. Apply one from the catalogue below, or write your own.')
              : t('No standards yet. An admin can apply one from the catalogue, or write one.')
          }
        />
      )}
      {isWriting && <NewStandardDialog onClose={() => setWriting(false)} />}
    </>
  );
}
