import { hasWords } from '@trace/domain/values/text';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { t } from '~/i18n/t';
import type { Option } from './choice';
import { Dialog } from './dialog';
import { Icon } from './icon';
import { Labelled, SearchInput, useControlStyle, type LabelProps } from './input';
import { Item, NoItems } from './item';
import { Row } from './layout';
import { Loading } from './states';
import { Text } from './text';
import { makeStyles } from './theme';
import { Touchable } from './touchable';

/** With more options than this, a search box is quicker than the eye. */
const SEARCH_FROM = 8;

export interface OptionsDialogProps {
  title: string;
  /** `undefined` while they are being read. */
  options: readonly Option[] | undefined;
  value?: string | null;
  /** Given when the caller does the searching, as for options from the database. */
  onSearch?: (text: string) => void;
  /** The text that `options` were found for, where they come later than the typing. */
  searched?: string;
  /** The label of an option that chooses nothing. */
  none?: string;
  onPick: (value: string | null) => void;
  onClose: () => void;
}

export function OptionsDialog({
  title,
  options,
  value,
  onSearch,
  searched,
  none,
  onPick,
  onClose,
}: OptionsDialogProps): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const isSearchable = Boolean(onSearch) || (options?.length ?? 0) > SEARCH_FROM;
  const found = onSearch
    ? options
    : options?.filter(({ label, detail }) => hasWords(`${label} ${detail ?? ''}`, typed));
  const isChosen = (option: Option): boolean => option.value === (value ?? '');
  // In a long list, the chosen one would be out of sight.
  const ordered =
    found && isSearchable && !typed
      ? [...found].sort((a, b) => Number(isChosen(b)) - Number(isChosen(a)))
      : found;
  const shown = ordered && (none && !typed ? [{ value: '', label: none }, ...ordered] : ordered);

  function pick(option: Option | undefined): void {
    if (!option || option.disabled) return;
    onClose();
    onPick(option.value || null);
  }
  // A scanner or a quick hand presses Enter while the list still answers an earlier text.
  const isEntered = useRef(false);
  function takeFirst(): void {
    if (!isEntered.current || !shown || (searched ?? typed) !== typed) return;
    isEntered.current = false;
    pick(shown[0]);
  }
  useEffect(takeFirst);
  const row = (option: Option): ReactNode => (
    <Item
      key={option.value}
      title={option.label}
      detail={option.detail}
      icon={option.icon}
      trailing={option.trailing ?? (isChosen(option) && <Icon glyph={Check} color="primary" />)}
      isSelected={isChosen(option)}
      onPress={option.disabled ? undefined : () => pick(option)}
    />
  );
  const nothing = shown ? (
    <NoItems>
      {typed ? t('Nothing matches. Check the spelling.') : t('There is nothing to choose yet.')}
    </NoItems>
  ) : (
    <Loading />
  );

  return (
    <Dialog title={title} onClose={onClose} tall={isSearchable}>
      {isSearchable ? (
        <>
          <View style={styles.search}>
            <SearchInput
              autoFocus
              label={t('Search')}
              value={typed}
              onChangeText={(text) => ((isEntered.current = false), setTyped(text), onSearch?.(text))}
              onSubmitEditing={() => ((isEntered.current = typed !== ''), takeFirst())}
            />
          </View>
          <FlatList
            data={shown}
            keyExtractor={(option) => option.value}
            renderItem={({ item }) => <>{row(item)}</>}
            ListEmptyComponent={<>{nothing}</>}
            keyboardShouldPersistTaps="handled"
          />
        </>
      ) : (
        <View style={styles.short}>{shown?.length ? shown.map(row) : nothing}</View>
      )}
    </Dialog>
  );
}

export interface PickerProps
  extends LabelProps, Pick<OptionsDialogProps, 'options' | 'value' | 'onSearch' | 'searched'> {
  onChange: (value: string | null) => void;
  /** What to show for `value` when it may not be among the options. */
  chosen?: string;
  /** Another way to choose, such as a scan button. */
  beside?: ReactNode;
  /** What to show while nothing is chosen. */
  placeholder?: string;
}

/** One of many options, chosen in a searchable dialog. */
export function Picker({
  options,
  value,
  onSearch,
  searched,
  onChange,
  chosen,
  beside,
  placeholder,
  ...labels
}: PickerProps): ReactNode {
  const styles = useStyles();
  const control = useControlStyle(labels.error);
  const [isOpen, setOpen] = useState(false);
  const text = chosen ?? options?.find((option) => option.value === value)?.label;
  const shown = text ?? placeholder ?? (labels.bare ? labels.label : t('Choose…'));
  return (
    <Labelled {...labels}>
      <Row gap={4}>
        <Touchable
          aria-label={shown === labels.label ? shown : `${labels.label}: ${shown}`}
          onPress={() => (onSearch?.(''), setOpen(true))}
          style={[control, styles.control]}
        >
          <Text color={text ? 'ink' : 'muted'} numberOfLines={1} style={styles.value}>
            {shown}
          </Text>
          <Icon glyph={ChevronDown} size={18} />
        </Touchable>
        {beside}
      </Row>
      {isOpen && (
        <OptionsDialog
          title={labels.label}
          {...{ options, value, onSearch, searched }}
          none={labels.optional ? t('None') : undefined}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

const useStyles = makeStyles(() => ({
  search: { paddingHorizontal: 16, paddingBottom: 8, paddingTop: 2 },
  short: { marginHorizontal: -16, marginBottom: -12 },
  control: { flex: 1 },
  value: { flex: 1, fontSize: 16 },
}));
