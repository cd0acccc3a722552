import { chosenIn } from '@trace/domain/forms/xpath/values';
import { hasWords } from '@trace/domain/values/text';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import type { Option } from '~/ui/choice';
import { Icon } from '~/ui/icon';
import { Labelled, SearchInput } from '~/ui/input';
import { Row } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Text } from '~/ui/text';
import { makeStyles, radius, useLayout } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import type { ControlProps } from './props';

/** More than these are searched rather than read. */
const IN_SIGHT = { one: 8, several: 12 };

function Options({
  label,
  options,
  chosen,
  isSeveral,
  onPress,
}: Pick<ControlProps, 'label' | 'options'> & {
  chosen: readonly string[];
  isSeveral: boolean;
  onPress: (value: string) => void;
}): ReactNode {
  const styles = useStyles();
  const { controlHeight } = useLayout();
  const basis = options.every((option) => option.label.length <= 12) ? '40%' : '100%';
  return (
    <Row wrap align="stretch" role={isSeveral ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option, index) => {
        const isChosen = chosen.includes(option.value);
        return (
          <Touchable
            key={`${option.value} ${index}`}
            role={isSeveral ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            highlight={isChosen ? 'none' : 'sunken'}
            onPress={() => onPress(option.value)}
            style={[styles.option, { minHeight: controlHeight, flexBasis: basis }, isChosen && styles.chosen]}
          >
            <View style={[styles.mark, !isSeveral && styles.round, isChosen && styles.ticked]}>
              {isChosen && <Icon glyph={Check} size={13} color="onPrimary" />}
            </View>
            <Text variant={isChosen ? 'strong' : 'body'} style={styles.words}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const noChoices = (options: readonly Option[]): ReactNode =>
  options.length === 0 && <Text color="muted">{t('Nothing can be chosen with the answers so far.')}</Text>;

export function OneChoice({
  item,
  label,
  value,
  options,
  isRequired,
  error,
  onChange,
}: ControlProps): ReactNode {
  if (options.length > IN_SIGHT.one || (options.length > 3 && item.appearance?.includes('minimal')))
    return (
      <Picker
        bare
        {...{ label, value, options, error }}
        placeholder={t('Choose…')}
        optional={!isRequired}
        onChange={(name) => onChange(name ?? '')}
      />
    );
  return (
    <Labelled bare label={label} error={error}>
      {noChoices(options) || (
        <Options
          {...{ label, options }}
          chosen={[value]}
          isSeveral={false}
          onPress={(name) => onChange(name === value && !isRequired ? '' : name)}
        />
      )}
    </Labelled>
  );
}

export function SeveralChoices({ label, value, options, error, onChange }: ControlProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(IN_SIGHT.several);
  // A choice that an earlier answer has since ruled out is not shown, and the next tap removes it from the
  // answer.
  const chosen = chosenIn(value).filter((name) => options.some((option) => option.value === name));
  const found = options.filter((option) => hasWords(option.label, typed));
  const shown = found.filter((option, index) => index < limit || chosen.includes(option.value));
  const toggle = (name: string): void =>
    onChange(
      (chosen.includes(name) ? chosen.filter((other) => other !== name) : [...chosen, name]).join(' '),
    );
  return (
    <Labelled bare label={label} error={error}>
      {options.length > IN_SIGHT.several && (
        <SearchInput label={t('Search')} value={typed} onChangeText={setTyped} />
      )}
      {noChoices(options) || <Options {...{ label, chosen }} options={shown} isSeveral onPress={toggle} />}
      {found.length > shown.length && (
        <Button
          kind="quiet"
          label={plural(found.length - shown.length, '{{count}} more choice', '{{count}} more choices')}
          onPress={() => setLimit(limit + 100)}
        />
      )}
    </Labelled>
  );
}

export function Acknowledgement({ label, value, error, onChange }: ControlProps): ReactNode {
  return (
    <Labelled bare label={label} error={error}>
      <Options
        label={label}
        options={[{ value: 'OK', label: t('Confirmed') }]}
        chosen={[value]}
        isSeveral
        onPress={() => onChange(value ? '' : 'OK')}
      />
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: 5,
  },
  round: { borderRadius: radius.round },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
  words: { flex: 1 },
}));
