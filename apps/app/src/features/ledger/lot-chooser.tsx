import type { LocalDb } from '@trace/device/storage/tables';
import { sum } from '@trace/domain/values/quantity';
import { hasWords } from '@trace/domain/values/text';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useLocal } from '~/data/queries';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatQuantity, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Checkbox } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { SearchInput } from '~/ui/input';
import { NoItems } from '~/ui/item';
import { Column } from '~/ui/layout';
import { Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { makeStyles } from '~/ui/theme';
import { sayLotQuantity, selectLotLines, type LotLine, type LotsQuery } from './lot-rows';

interface Props {
  /** The lots on offer. They are read as the chooser opens, since a facility may hold a whole season's. */
  among: (db: LocalDb) => LotsQuery;
  chosen: readonly string[];
  onChoose: (lots: LotLine[]) => void;
  /** Words the button, for a number of lots. */
  sayUse?: (count: number) => string;
  onClose: () => void;
}

const sayPlainUse = (count: number): string => plural(count, 'Use {{count}} lot', 'Use {{count}} lots');

/** Picks many lots at once: one by one, or all that a search finds. */
export function LotChooser({ among, chosen, onChoose, sayUse = sayPlainUse, onClose }: Props): ReactNode {
  const stock = useLocal(['lots on offer'], (db) => selectLotLines(among(db)).execute());
  const styles = useStyles();
  const lots = stock ?? [];
  const [ids, setIds] = useState(new Set(chosen));
  const [typed, setTyped] = useState('');
  const found = typed
    ? lots.filter((lot) =>
        hasWords(dotted(lot.code, sayProducer(lot.producer), lot.commodity, lot.grade), typed),
      )
    : lots;
  const picked = lots.filter(({ id }) => ids.has(id));

  function tick(some: readonly LotLine[], isTicked: boolean): void {
    const next = new Set(ids);
    for (const { id } of some) next[isTicked ? 'add' : 'delete'](id);
    setIds(next);
  }
  const total =
    lots.every(({ unit }) => unit !== 'l') && formatQuantity(sum(picked, (lot) => lot.remaining_g));
  const use = {
    label: dotted(sayUse(picked.length), total),
    disabled: !stock,
    onPress: () => (onChoose(picked), onClose()),
  };

  return (
    <Dialog tall title={t('Choose lots')} onClose={onClose} primary={use}>
      <Column gap={4} style={styles.tools}>
        <SearchInput label={t('Search by code, producer or grade')} value={typed} onChangeText={setTyped} />
        {found.length > 0 && (
          <Checkbox
            label={t('Select all {{count}}', { count: found.length })}
            value={found.every(({ id }) => ids.has(id))}
            onChange={(isTicked) => tick(found, isTicked)}
          />
        )}
      </Column>
      <FlatList
        data={found}
        extraData={ids}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={found.length > 0 && styles.list}
        ListEmptyComponent={
          stock ? <NoItems>{t('No such lot is in stock at this facility.')}</NoItems> : <Loading />
        }
        renderItem={({ item: lot }) => (
          <Checkbox
            label={lot.code}
            hint={dotted(
              sayProducer(lot.producer) ?? lot.commodity,
              lot.grade,
              t('{{share}} certified', { share: formatShare(lot.certified_share) }),
            )}
            trailing={<Text variant="strong">{sayLotQuantity(lot)}</Text>}
            value={ids.has(lot.id)}
            onChange={(isTicked) => tick([lot], isTicked)}
          />
        )}
      />
    </Dialog>
  );
}

const useStyles = makeStyles((colors) => ({
  tools: {
    paddingHorizontal: 16,
    paddingTop: 2,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  list: { paddingHorizontal: 16, gap: 2 },
}));
