import { readLabel } from '@trace/domain/ledger/label';
import { fold } from '@trace/domain/values/text';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useDevice } from '~/data/device';
import { useHeldSince } from '~/data/older';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { ScanButton } from '~/features/scanning/scanner';
import { t } from '~/i18n/t';
import { HAS_KEYS, useKeys } from '~/platform/keys';
import { useDestinations } from '~/ui/destinations';
import { Dialog } from '~/ui/dialog';
import { Icon } from '~/ui/icon';
import { SearchInput } from '~/ui/input';
import { Item, NoItems } from '~/ui/item';
import { Column, Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { makeStyles, radius, useLayout } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import { findAnything, hasAnythingToFind, type Found } from './find-anything';

function SearchDialog({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const device = useDevice();
  const workplace = useWorkplace();
  const destinations = useDestinations();
  const [typed, setTyped] = useState('');
  const since = useHeldSince();
  async function find(text: string): Promise<Found[]> {
    const wanted = fold(text.trim());
    const screens = destinations
      .filter(
        ({ label, keywords }) =>
          wanted &&
          [t(label), label, ...(keywords ? t(keywords).split(', ') : [])].some((word) =>
            fold(word).startsWith(wanted),
          ),
      )
      .map(({ href, icon, label }) => ({ href, icon, title: t(label) }));
    return [...(await findAnything(device.db, workplace, text)), ...screens];
  }
  const found = useLocal(['anything', typed], () => find(typed), { keepPrevious: true });
  const nothing = since
    ? t('Nothing on this device matches. Enter looks for a lot or a receipt of an earlier season.')
    : t('Nothing matches. Check the spelling.');

  // It looks afresh, since a USB scanner presses Enter before the list has caught up with its typing.
  async function openFirst(text: string): Promise<string | undefined> {
    let [first] = await find(text);
    if (!first && since) {
      const { lot_id, lot_code } = readLabel(text);
      await device.borrow(lot_id ?? lot_code ?? text).catch(() => undefined);
      [first] = await find(text);
    }
    if (!first) return t('This device has no such record');
    onClose();
    router.push(first.href);
    return undefined;
  }

  return (
    <Dialog title={t('Search')} onClose={onClose} tall>
      <Row gap={4} style={styles.field}>
        <Column fill>
          <SearchInput
            autoFocus
            label={t('Name, code or receipt number')}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => void tryAction(() => openFirst(typed))}
          />
        </Column>
        <ScanButton label={t('Scan a label or a card')} onScan={openFirst} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled">
        {found?.map((item) => (
          <Item key={item.href + item.title} {...item} onPress={() => (onClose(), router.push(item.href))} />
        ))}
        {found?.length === 0 && (
          <NoItems>
            {typed.trim()
              ? nothing
              : t('Finds producers, lots, shipments, plots and projects, also offline.')}
          </NoItems>
        )}
      </ScrollView>
    </Dialog>
  );
}

/** Looks like a field on the dark band, and opens the search. */
export function SearchBox(): ReactNode {
  const styles = useStyles();
  const { controlHeight, isWide } = useLayout();
  const workplace = useWorkplace();
  const [isOpen, setOpen] = useState(false);
  useKeys({ '/': () => setOpen(true) });
  // An auditor's and a standard setter's records are other organizations', and are not on the device.
  if (!hasAnythingToFind(workplace)) return null;
  return (
    <>
      <Touchable
        highlight="forestRaised"
        onPress={() => setOpen(true)}
        style={[styles.box, { minHeight: controlHeight }]}
      >
        <Icon glyph={Search} size={18} color="onForestMuted" />
        <Text color="onForestMuted" style={styles.label}>
          {t('Find anything')}
        </Text>
        {HAS_KEYS && isWide && (
          <Text aria-hidden variant="label" color="onForestMuted" style={styles.key}>
            /
          </Text>
        )}
      </Touchable>
      {isOpen && <SearchDialog onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: colors.forestRaised,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
  key: { paddingHorizontal: 7, borderRadius: 4, backgroundColor: colors.forestRaised },
  field: { paddingLeft: 16, paddingRight: 8, paddingBottom: 8, paddingTop: 2 },
}));
