import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import type { Entry } from '@trace/device/storage/tables';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Icon } from '~/ui/icon';
import { Column, Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import { readConflict, settleConflict, type Clash } from './clashes';
import type { Names } from './entry-names';
import { FieldValue } from './field-value';

type Side = 'mine' | 'theirs';

interface ClashProps {
  clash: Clash;
  names: Names;
  chosen: Side | undefined;
  /** Absent for the only clash, which the buttons below settle. */
  onChoose?: (side: Side) => void;
}

function ClashRow({ clash, names, chosen, onChoose }: ClashProps): ReactNode {
  const styles = useStyles();
  function version(side: Side, title: string, author?: string): ReactNode {
    const shown = (
      <Column gap={4}>
        <Row gap={4}>
          {chosen === side && <Icon glyph={Check} size={16} color="primary" />}
          <Text variant="small" style={styles.words}>
            {author ?? title}
          </Text>
        </Row>
        <FieldValue field={clash.path} value={clash[side]} names={names} />
      </Column>
    );
    return (
      <Column fill role="group" aria-label={title}>
        {onChoose ? (
          <Touchable
            role="radio"
            aria-checked={chosen === side}
            onPress={() => onChoose(side)}
            style={[styles.side, styles.offered, chosen === side && styles.chosen]}
          >
            {shown}
          </Touchable>
        ) : (
          <Column style={styles.side}>{shown}</Column>
        )}
      </Column>
    );
  }
  return (
    <Column gap={6}>
      <Text variant="strong">{clash.label}</Text>
      <Row align="stretch" role={onChoose && 'radiogroup'} aria-label={onChoose && clash.label}>
        {version('mine', t('Your version'))}
        {version('theirs', t('Their version'), clash.by && t('Changed by {{name}}', { name: clash.by }))}
      </Row>
    </Column>
  );
}

/** The fields that both sides changed, to pick from. What only one side changed is kept either way. */
export function ConflictChooser({ entry }: { entry: Entry }): ReactNode {
  const device = useDevice();
  const [picks, setPicks] = useState<Record<string, Side>>({});
  const conflict = useLocal(['conflict', entry.id], (db) => readConflict(db, entry));
  if (conflict === undefined) return null;
  const discard = (
    <Button label={t('Discard')} destructive onPress={() => tryAction(() => device.discard(entry.id))} />
  );
  if (conflict === null) return discard;
  const { clashes, names, isArchived } = conflict;
  if (isArchived)
    return (
      <>
        <Notice tone="warn">
          {t('The record has been archived. To keep your edit, restore the record and come back here.')}
        </Notice>
        <Row>{discard}</Row>
      </>
    );

  const keep = (sideOf: (path: string) => Side | undefined) => (): Promise<boolean> =>
    tryAction(() =>
      settleConflict(
        device,
        entry,
        clashes.map(({ path }) => path).filter((path) => sideOf(path) === 'theirs'),
      ),
    );
  if (clashes.length === 0)
    return (
      <Row wrap>
        <Button label={t('Keep both')} onPress={keep(() => 'mine')} />
        {discard}
      </Row>
    );
  return (
    <>
      {clashes.map((clash) => (
        <ClashRow
          key={clash.path}
          {...{ clash, names }}
          chosen={picks[clash.path]}
          onChoose={clashes.length > 1 ? (side) => setPicks({ ...picks, [clash.path]: side }) : undefined}
        />
      ))}
      <Text variant="small">{t('What only one of you changed is kept either way.')}</Text>
      <Row wrap>
        {Object.keys(picks).length === 0 ? (
          <>
            <Button label={t('Keep mine')} onPress={keep(() => 'mine')} />
            <Button label={t('Keep theirs')} onPress={keep(() => 'theirs')} />
          </>
        ) : (
          <Button
            label={t('Keep the ticked ones')}
            disabled={clashes.some(({ path }) => !picks[path])}
            onPress={keep((path) => picks[path])}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  side: { flexGrow: 1, padding: 12, borderRadius: radius.control, backgroundColor: colors.ground },
  offered: { borderWidth: 1, borderColor: colors.border },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  words: { flexShrink: 1 },
}));
