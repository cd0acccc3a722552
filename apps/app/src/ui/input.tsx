import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type ViewProps } from 'react-native';
import { t } from '~/i18n/t';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text, type } from './text';
import { makeStyles, radius, useColors, useLayout } from './theme';

export interface LabelProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** For a control in a row that already says what it is. Screen readers still get the label. */
  bare?: boolean;
}

/** A control with its label above, and its hint or error below. */
export function Labelled({
  label,
  optional,
  hint,
  error,
  bare,
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      {!bare && (
        <Text variant="label">
          {label}
          {optional && <Text variant="small">{`  ${t('optional')}`}</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Row role="alert" gap={6} align="flex-start">
          <Icon glyph={CircleAlert} color="bad" size={17} />
          <Text variant="label" color="bad" style={{ flex: 1 }}>
            {error}
          </Text>
        </Row>
      ) : (
        Boolean(hint) && <Text variant="small">{hint}</Text>
      )}
    </Column>
  );
}

/** The outline that text fields and pickers share. */
export function useControlStyle(error?: string, isFocused = false): ViewProps['style'] {
  const styles = useStyles();
  const { controlHeight } = useLayout();
  return [
    styles.control,
    { minHeight: controlHeight },
    Boolean(error) && styles.invalid,
    isFocused && styles.focused,
  ];
}

export interface InputProps extends LabelProps, Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  /** The unit, shown inside the field. */
  suffix?: string;
  icon?: Glyph;
  /** For the figure that a screen is about, read at arm's length. */
  large?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Input({
  label,
  optional,
  hint,
  error,
  bare,
  suffix,
  icon,
  large,
  ...props
}: InputProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const styles = useStyles();
  const colors = useColors();
  const control = useControlStyle(error, isFocused);
  return (
    <Labelled {...{ label, optional, hint, error, bare }}>
      <View style={control}>
        {icon && <Icon glyph={icon} size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          autoComplete="off"
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            type.body,
            styles.text,
            large && [type.title, styles.large],
            props.multiline && styles.multiline,
          ]}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </Labelled>
  );
}

export function SearchInput(props: InputProps): ReactNode {
  return (
    <Input
      bare
      icon={Search}
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.bad },
  // Below 16, phone browsers zoom in on a field.
  text: { flex: 1, minWidth: 0, alignSelf: 'stretch', fontSize: 16, paddingVertical: 6, color: colors.ink },
  large: { paddingVertical: 12 },
  multiline: { minHeight: 88, paddingVertical: 10, textAlignVertical: 'top' },
}));
