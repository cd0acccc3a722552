import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useSyncStatus } from '~/data/device';
import { useOlder } from '~/data/older';
import { t } from '~/i18n/t';
import { Screen } from './screen';
import { Empty, Loading } from './states';

interface Props<Record> {
  record: Record | null | undefined;
  /** The id of a record that ages, which is asked of the server if this device no longer holds it. */
  subject?: string;
  back: string;
  children: (record: Record) => ReactNode;
}

function Missing({ subject, back }: Pick<Props<never>, 'subject' | 'back'>): ReactNode {
  const older = useOlder(subject);
  const isSectioned = Boolean(useSyncStatus().held?.section_ids.length);
  if (older.isFetching) return <Loading />;
  const elsewhere = isSectioned
    ? t('It may belong to another section. If it is new, it appears after the next sync.')
    : t('If it was added elsewhere, it appears after the next sync.');
  return (
    <Screen title={t('Not found')} back={back}>
      <Empty
        icon={SearchX}
        title={t('This device has no such record')}
        text={older.isError ? t('It may be of an earlier season. Those are read online.') : elsewhere}
        action={older.isError && { label: t('Try again'), onPress: older.refetch }}
      />
    </Screen>
  );
}

/** For a screen about one record: shows it once it is read, or that this device does not have it. */
export function Found<Record>({ record, children, ...missing }: Props<Record>): ReactNode {
  if (record === undefined) return <Loading />;
  return record === null ? <Missing {...missing} /> : children(record);
}
