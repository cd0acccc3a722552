import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import type { Option } from './choice';
import { Icon } from './icon';
import type { ListParams } from './list-params';
import { OptionsDialog } from './picker';
import { Text } from './text';
import { makeStyles, radius, useLayout } from './theme';
import { Touchable } from './touchable';

export interface Filter {
  /** Its parameter in the address. */
  name: string;
  label: string;
  options: readonly Option[] | undefined;
  /** What the list holds while nothing is chosen, if that is not all. */
  none?: string;
}

type Props = Filter & { params: Pick<ListParams, 'values' | 'set'> };

/** A button that says what a list is set to, and stands out while that is not the usual. */
export function Chip({
  text,
  label,
  isActive,
  onPress,
}: {
  text: string;
  label: string;
  isActive: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const { controlHeight } = useLayout();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, { minHeight: controlHeight }, isActive && styles.activeChip]}
    >
      <Text variant="label" color={isActive ? 'primary' : 'ink'}>
        {text}
      </Text>
      <Icon glyph={ChevronDown} size={16} />
    </Touchable>
  );
}

export function FilterButton({
  name,
  label,
  options,
  none,
  params,
  onPress,
}: Props & { onPress: () => void }): ReactNode {
  const chosen = options?.find((option) => option.value === params.values[name])?.label;
  const shown = chosen ?? none;
  return (
    <Chip
      text={shown ?? label}
      label={t('Filter by {{filter}}', { filter: shown ? `${label}: ${shown}` : label })}
      isActive={Boolean(chosen)}
      onPress={onPress}
    />
  );
}

export function FilterDialog({
  name,
  label,
  options,
  none,
  params,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  return (
    <OptionsDialog
      title={label}
      options={options}
      value={params.values[name]}
      none={none ?? t('All')}
      onPick={(picked) => params.set({ [name]: picked })}
      onClose={onClose}
    />
  );
}

export function FilterChip(props: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <FilterButton {...props} onPress={() => setOpen(true)} />
      {isOpen && <FilterDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 8,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  activeChip: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
