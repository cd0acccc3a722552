import { useEffect, useEffectEvent, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { formatEntry, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { toast, tryAction } from '~/ui/overlays';
import { type } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { readAmount } from './amounts';

export type CellInput = ComponentRef<typeof TextInput>;

const MOVES: Record<string, [rows: number, columns: number] | undefined> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  Enter: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

interface Props {
  label: string;
  amount: number;
  onSave: (amount: number) => Promise<unknown>;
  /** Only a cell of a grid has neighbours. */
  onMove?: (rows: number, columns: number) => void;
  onFocus?: () => void;
  ref?: Ref<CellInput>;
}

/** Typing replaces the amount, and leaving saves it. Text that is no amount stays, marked, until it is put right. */
export function Cell({ label, amount, onSave, onMove, onFocus, ref }: Props): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState<string>();
  const [isFocused, setFocused] = useState(false);
  const wanted = typed === undefined ? amount : readAmount(typed);

  async function save(): Promise<void> {
    if (wanted === undefined)
      return toast(t('“{{text}}” is not an amount, and is not saved.', { text: typed }));
    if (wanted === amount || (await tryAction(() => onSave(wanted))))
      setTyped((now) => (now === typed ? undefined : now));
  }
  // The cell also saves when it is unmounted. On a phone, tapping a button does not take the focus, so the
  // cell can disappear without a blur event.
  const onGone = useEffectEvent(() => void (isFocused && save()));
  useEffect(() => () => onGone(), []);
  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key } = event.nativeEvent;
    if (key === 'Escape') setTyped(undefined);
    const move = MOVES[key];
    // While an amount is being typed, left and right move the caret.
    if (!move || !onMove || (move[1] !== 0 && typed !== undefined)) return;
    event.preventDefault();
    if (key === 'Enter') (event.target as unknown as CellInput).blur();
    onMove(...move);
  };
  // While it can be edited it has no thousands separator, which could be taken for a decimal sign.
  const shown = isFocused ? formatEntry(amount) : formatNumber(amount, 6);
  return (
    <TextInput
      ref={ref}
      aria-label={label}
      value={typed ?? (amount === 0 ? '' : shown)}
      onChangeText={setTyped}
      onFocus={() => (setFocused(true), onFocus?.())}
      onBlur={() => (setFocused(false), void save())}
      onKeyPress={onKeyPress}
      inputMode="decimal"
      selectTextOnFocus
      style={[
        type.body,
        styles.cell,
        onMove ? styles.inGrid : styles.alone,
        isFocused && styles.focused,
        wanted === undefined && styles.bad,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { flex: 1, minWidth: 0, minHeight: 44, paddingHorizontal: 8, color: colors.ink, textAlign: 'right' },
  inGrid: { width: '100%', fontSize: 13 },
  alone: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.control },
  focused: { backgroundColor: colors.primarySoft },
  bad: { color: colors.bad, backgroundColor: colors.badSoft },
}));
