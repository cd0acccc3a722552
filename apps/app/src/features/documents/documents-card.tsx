import { documentCommands } from '@trace/domain/documents/commands';
import { documents, type DocumentRecord, type TravellingDocument } from '@trace/domain/documents/records';
import { dueForRenewal } from '@trace/domain/documents/validity';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useListed } from '~/data/listed';
import { useLocal, useOnline } from '~/data/queries';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { SyncBadge } from '~/features/base/sync-badge';
import { useArchivedLink } from '~/forms/use-archive';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item, NoItems } from '~/ui/item';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { DocumentDialog, type DocumentOwner } from './document-dialog';
import { selectOwned } from './queries';
import { describeDocument, expiryLook, saveDocument, sayDocument } from './words';

/** Opens a document to edit it or, for someone who reads only part of it, downloads it. */
export function useOpenDocument(): { open: (stored: DocumentRecord) => void; dialog: ReactNode } {
  const { api } = useDevice();
  const { reads } = useWorkplace();
  const [opened, setOpened] = useState<DocumentRecord>();
  return {
    open: (stored) =>
      reads(documents, 'file_key')
        ? setOpened(stored)
        : void tryAction(() => saveDocument(api, `/api/documents/${stored.id}/file`, stored)),
    dialog: opened && <DocumentDialog stored={opened} onClose={() => setOpened(undefined)} />,
  };
}

export function DocumentsCard({
  owner,
  title = t('Documents'),
}: {
  owner: DocumentOwner;
  title?: string;
}): ReactNode {
  const { can, reads } = useWorkplace();
  const today = useToday();
  const [isAdding, setAdding] = useState(false);
  const { open, dialog } = useOpenDocument();
  const archived = useArchivedLink(documents);
  const kept = useLocal(['documents', owner], (db) => selectOwned(db, owner));
  if (!reads(documents) || !kept) return null;
  const due = new Set(dueForRenewal(kept, today));
  return (
    <Card
      list
      title={title}
      tool={archived && { ...archived, icon: ArchiveRestore }}
      action={
        can(documentCommands.create) && {
          label: t('Add document'),
          icon: Plus,
          onPress: () => setAdding(true),
        }
      }
    >
      {kept.map((stored) => (
        <Item
          key={stored.id}
          icon={FileText}
          title={sayDocument(stored)}
          detail={dotted(describeDocument(stored), stored.travels && t('Buyers may read it'))}
          trailing={
            due.has(stored) ? (
              <Badge {...expiryLook(stored.valid_until ?? '', today)} />
            ) : (
              <SyncBadge state={stored.sync_state} />
            )
          }
          onPress={() => open(stored)}
        />
      ))}
      {kept.length === 0 && <NoItems>{t('No documents yet. Keep PDFs and pictures here.')}</NoItems>}
      {isAdding && <DocumentDialog owner={owner} onClose={() => setAdding(false)} />}
      {dialog}
    </Card>
  );
}

/** What sellers let travel with a lot, a shipment or a supplier, whose address under `/api` is `path`. */
export function SellersDocuments({ path }: { path: string }): ReactNode {
  const { api } = useDevice();
  const { org, hasAllSections, reads } = useWorkplace();
  const found = useOnline<{ items: TravellingDocument[] }>(`/api/${path}/documents`, {
    enabled: hasAllSections && reads(documents),
  });
  const listing = useListed(found.data?.items.filter(({ org_id }) => org_id !== org.id));
  if (!listing.total) return null;
  return (
    <RowsCard
      title={t('Documents from suppliers')}
      listing={listing}
      item={(shared) => ({
        icon: FileText,
        title: sayDocument(shared),
        detail: dotted(shared.owner, describeDocument(shared)),
        onPress: () => void tryAction(() => saveDocument(api, `/api/${path}/documents/${shared.id}`, shared)),
      })}
      empty=""
    />
  );
}
