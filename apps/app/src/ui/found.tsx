import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useSyncStatus } from '~/data/device';
import { useOlder } from '~/data/older';
import { useLocal } from '~/data/queries';
import { readUnaccepted } from '~/data/unaccepted';
import { sayProblemWithField, t } from '~/i18n/t';
import { Screen } from './screen';
import { Empty, Loading } from './states';

interface Props<Record> {
  record: Record | null | undefined;
  /** The id of a record that ages, which is asked of the server if this device no longer holds it. */
  subject?: string;
  /** The record's id, where the address does not have it as `id`. */
  id?: string;
  back: string;
  children: (record: Record) => ReactNode;
}

function Missing({ subject, id, back }: Omit<Props<never>, 'record' | 'children'>): ReactNode {
  const params = useLocalSearchParams<{ id?: string }>();
  const wanted = id ?? subject ?? params.id;
  const unaccepted = useLocal(['unaccepted', wanted], (db) => readUnaccepted(db, wanted));
  const older = useOlder(subject);
  const isSectioned = Boolean(useSyncStatus().held?.section_ids.length);
  if (unaccepted?.code)
    return (
      <Screen title={t('Not accepted')} back={back}>
        <Empty
          icon={CircleAlert}
          title={t('The server did not accept this')}
          text={sayProblemWithField({ code: unaccepted.code, details: unaccepted.details ?? {} })}
          action={{ label: t('Put it right'), href: '/sync' }}
        />
      </Screen>
    );
  if (older.isFetching || unaccepted === undefined) return <Loading />;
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
