import { amountIn } from '@trace/domain/projects/plan';
import { useEffect, useEffectEvent, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useDevice } from '~/data/device';
import { formatEntry, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { toast, tryAction } from '~/ui/overlays';
import { type } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { readAmount, setAmounts } from './amounts';
import { keepTyped, type Place } from './unsaved-cell';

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
  place: Place;
  /** Only a cell of a grid has neighbours. */
  onMove?: (rows: number, columns: number) => void;
  onFocus?: () => void;
  ref?: Ref<CellInput>;
}

/** Typing replaces the amount, and leaving saves it. Text that is no amount stays, marked, until it is put right. */
export function Cell({ label, place, onMove, onFocus, ref }: Props): ReactNode {
  const device = useDevice();
  const styles = useStyles();
  const [typed, setTyped] = useState<string>();
  const [isFocused, setFocused] = useState(false);
  const { line, side, month } = place;
  const amount = amountIn(line, month, side);
  const wanted = typed === undefined ? amount : readAmount(typed);

  function typeIn(text: string | undefined): void {
    setTyped(text);
    keepTyped(device, place, text);
  }
  async function save(): Promise<void> {
    if (wanted === undefined)
      return toast(t('“{{text}}” is not an amount, and is not saved.', { text: typed }));
    if (typed === undefined) return;
    // Forgotten first, since by the time that the amount is saved another cell may have a draft.
    keepTyped(device, place, undefined);
    if (wanted === amount || (await tryAction(() => setAmounts(device, line, side, [month], [wanted]))))
      setTyped((now) => (now === typed ? undefined : now));
  }
  // The cell also saves when it is unmounted. On a phone, tapping a button does not take the focus, so the
  // cell can disappear without a blur event.
  const onGone = useEffectEvent(() => void (isFocused && save()));
  useEffect(() => () => onGone(), []);
  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key } = event.nativeEvent;
    if (key === 'Escape') typeIn(undefined);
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
      onChangeText={typeIn}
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
