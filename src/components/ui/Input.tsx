import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { TEXT_PRESETS } from '../../constants/typography';
import { themedStyles, usePalette } from '../../hooks/useTheme';
import { currencySymbol } from '../../rules/currencies';
import { IconButton } from './Button';
import { boxStyles, Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** For a screen reader. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A bare text box. Its keyboard always has a Done key, which closes it. */
export function Input({
  label,
  leading,
  trailing,
  isInvalid,
  style,
  onBlur,
  ...props
}: InputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Inline
      gap="xs"
      style={[styles.box, style, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        autoComplete="off"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.text}
        {...props}
      />
      {trailing}
    </Inline>
  );
}

export function TextField({ label, hint, error, ...input }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input label={label} isInvalid={!!error} {...input} />
    </Field>
  );
}

export function AmountField({
  currency,
  ...props
}: FieldProps & InputProps & { currency: string | null }) {
  return (
    <TextField
      inputMode="decimal"
      leading={currency && <Text ink="muted">{currencySymbol(currency)}</Text>}
      {...props}
    />
  );
}

interface SearchBoxProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox(props: SearchBoxProps) {
  return (
    <Input
      role="searchbox"
      autoCorrect={false}
      autoCapitalize="none"
      leading={<Icon name="search" />}
      trailing={
        props.value !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            ink="muted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      style={useStyles().search}
      {...props}
    />
  );
}

const useStyles = themedStyles(palette => ({
  ...boxStyles(palette),
  search: {
    gap: SPACE.sm,
    paddingRight: 0,
    borderRadius: RADIUS.search,
    borderColor: palette.hairline,
    boxShadow: SHADOW.card,
  },
  focused: { borderColor: palette.text },
  text: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 46,
    paddingHorizontal: 0,
    color: palette.text,
    fontFamily: TEXT_PRESETS.body.fontFamily,
    fontSize: TEXT_PRESETS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
