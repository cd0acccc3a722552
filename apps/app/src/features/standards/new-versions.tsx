import type { CatalogueEntry, CataloguePage } from '@trace/domain/standards/catalogue';
import { revisionsBetween } from '@trace/domain/standards/requirements';
import { applyStandard } from '@trace/domain/standards/standards';
import { approveInspection } from '@trace/domain/standings/review';
import type { ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { useCatalogue } from './catalogue';
import { useChecklist, useStandards } from './queries';
import { sayRevisions } from './revisions';

function NewVersion({ entry: { id, name, edition, replaces_id } }: { entry: CatalogueEntry }): ReactNode {
  const before = useChecklist(replaces_id);
  const after = useOnline<CataloguePage>(`/api/catalogue/${id}`).data;
  return (
    <Notice
      title={t('{{name}} has a new version, {{version}}', { name, version: edition })}
      action={{ label: t('See what changed'), href: `/standards/${id}` }}
    >
      {before && after && sayRevisions(revisionsBetween(before, after.checklist))}
    </Notice>
  );
}

/** For each applied standard, its latest version until that is applied too. Only the server knows of one. */
export function NewVersions({ family }: { family?: string }): ReactNode {
  const { can, org } = useWorkplace();
  const held = useStandards() ?? [];
  const applied = held.filter((standard) => standard.applied && standard.owner_org_id !== org.id);
  const isConcerned = applied.length > 0 && (can(applyStandard) || can(approveInspection));
  const { data } = useCatalogue(isConcerned);
  const later = (isConcerned && data ? data.items : []).filter(
    ({ replaces_id, family_id }) => replaces_id && family_id === (family ?? family_id),
  );
  return later
    .filter(({ family_id }, index) => later.findIndex((other) => other.family_id === family_id) === index)
    .filter((entry) => applied.every(({ id }) => id !== entry.id))
    .map((entry) => <NewVersion key={entry.id} entry={entry} />);
}
