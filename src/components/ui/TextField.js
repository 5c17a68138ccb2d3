import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../utils/numbers';
import { countCharacters } from '../../utils/text';
import { Field, fieldStyles } from './Field';
import { Input } from './Input';
import { Text } from './Text';

export function CharacterCounter({ text, maxCount }) {
  const count = countCharacters(text);
  return (
    <Text color={count > maxCount ? 'danger' : 'textMuted'}>
      {`${formatNumber(count)} / ${formatNumber(maxCount)}`}
    </Text>
  );
}

/** A labelled input. `maxCount` shows a grapheme counter and never blocks typing. */
export function TextField({
  label,
  hint,
  error,
  maxCount,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCount && <CharacterCounter text={inputProps.value} maxCount={maxCount} />;
  return (
    <Field label={label} counter={counter} hint={hint} error={error} style={style}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          inputProps.multiline && styles.multiline,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
          inputStyle,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 160, textAlignVertical: 'top' },
});
