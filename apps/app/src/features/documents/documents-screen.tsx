import { dueForRenewal } from '@trace/domain/documents/validity';
import { hasWords } from '@trace/domain/values/text';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useToday } from '~/data/today';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { SearchInput } from '~/ui/input';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Badge } from '~/ui/status';
import { DocumentsCard, useOpenDocument } from './documents-card';
import { useDocuments, type Listed } from './queries';
import { describeDocument, expiryLook, sayDocument } from './words';

function DocumentRows({
  title,
  rows,
  isDue,
  empty,
}: {
  title: string;
  rows: Listed[];
  isDue?: boolean;
  empty: string;
}): ReactNode {
  const today = useToday();
  const { open, dialog } = useOpenDocument();
  return (
    <>
      <RowsCard
        title={title}
        listing={useListed(rows, isDue ? 5 : 25)}
        item={(stored) => ({
          icon: FileText,
          title: sayDocument(stored),
          detail: dotted(stored.subject, describeDocument(stored)),
          trailing: isDue && <Badge {...expiryLook(stored.valid_until ?? '', today)} />,
          onPress: () => open(stored),
        })}
        empty={empty}
      />
      {dialog}
    </>
  );
}

function DocumentsToRenew(): ReactNode {
  const due = dueForRenewal(useDocuments() ?? [], useToday());
  return due.length > 0 && <DocumentRows isDue title={t('Documents to renew')} rows={due} empty="" />;
}

export function DocumentsScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const others = useDocuments()?.filter(({ about }) => about !== 'organization') ?? [];
  return (
    <Screen kind="narrow" title={t('Documents')} back="/settings">
      <DocumentsToRenew />
      <DocumentsCard title={t('Of the organization')} owner={{}} />
      {others.length > 0 && <SearchInput label={t('Search')} value={typed} onChangeText={setTyped} />}
      <DocumentRows
        title={t('Kept with other records')}
        rows={others.filter((each) =>
          hasWords(dotted(each.subject, sayDocument(each), describeDocument(each)), typed),
        )}
        empty={
          typed
            ? t('Nothing matches')
            : t('Add them on the page of a site, producer, plot, lot, shipment or supplier.')
        }
      />
    </Screen>
  );
}
