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

export function FilterChip({
  name,
  label,
  options,
  none,
  params,
}: Filter & { params: Pick<ListParams, 'values' | 'set'> }): ReactNode {
  const [styles, { controlHeight }] = [useStyles(), useLayout()];
  const [isOpen, setOpen] = useState(false);
  const value = params.values[name];
  const chosen = options?.find((option) => option.value === value)?.label;
  const shown = chosen ?? none;
  return (
    <>
      <Touchable
        aria-label={t('Filter by {{filter}}', { filter: shown ? `${label}: ${shown}` : label })}
        onPress={() => setOpen(true)}
        style={[styles.chip, { minHeight: controlHeight }, Boolean(chosen) && styles.activeChip]}
      >
        <Text variant="label" color={chosen ? 'primary' : 'ink'}>
          {shown ?? label}
        </Text>
        <Icon glyph={ChevronDown} size={16} />
      </Touchable>
      {isOpen && (
        <OptionsDialog
          title={label}
          options={options}
          value={value}
          none={none ?? t('All')}
          onPick={(picked) => params.set({ [name]: picked })}
          onClose={() => setOpen(false)}
        />
      )}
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
