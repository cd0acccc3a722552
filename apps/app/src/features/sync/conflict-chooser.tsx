import { loadRows } from '@trace/device/storage/replica';
import type { Entry, LocalDb } from '@trace/device/storage/tables';
import { present } from '@trace/domain/engine/present';
import { recordNamed } from '@trace/domain/modules';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Column, Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { readNames, type Names } from './entry-names';
import { fieldLabel, FieldValue } from './field-value';

type Version = Record<string, unknown>;

async function readTheirs(
  db: LocalDb,
  { details, data }: Entry,
): Promise<{ theirs: Version; names: Names } | undefined> {
  const record = recordNamed(String(details?.record));
  const [row] = record ? await loadRows(db, record, 'id', [String(details?.id)]) : [];
  if (!record || !row) return undefined;
  return { theirs: present(record, row), names: await readNames(db, [row, data]) };
}

/** The user's edit beside the record as it now is. */
export function ConflictChooser({ entry }: { entry: Entry }): ReactNode {
  const [styles, device] = [useStyles(), useDevice()];
  const found = useLocal(['conflict', entry.id], (db) => readTheirs(db, entry));
  const keepTheirs = (): Promise<boolean> => tryAction(() => device.discard(entry.id));
  if (found === undefined) return null;
  if (found === null) return <Button label={t('Discard')} destructive onPress={keepTheirs} />;

  const { theirs, names } = found;
  const fields = Object.keys(entry.data).filter((field) => field !== 'id' && field in theirs);
  const side = (title: string, version: Version, button: ReactNode): ReactNode => (
    <Column fill gap={12} role="group" aria-label={title} style={styles.side}>
      <Text variant="strong">{title}</Text>
      <Column fill gap={8}>
        {fields.map((field) => (
          <Column key={field}>
            <Text variant="small">{fieldLabel(entry.type, field)}</Text>
            <FieldValue field={field} value={version[field]} names={names} />
          </Column>
        ))}
      </Column>
      {button}
    </Column>
  );
  return (
    <Row align="stretch">
      {side(
        t('Your version'),
        entry.data,
        <Button
          label={t('Keep mine')}
          onPress={() => tryAction(() => device.correct(entry.id, { base_version: theirs.version }))}
        />,
      )}
      {side(
        theirs.deleted_at ? t('Their version, archived') : t('Their version'),
        theirs,
        <Button label={t('Keep theirs')} onPress={keepTheirs} />,
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  side: { padding: 12, borderRadius: radius.control, backgroundColor: colors.ground },
}));
