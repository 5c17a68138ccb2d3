import { createContext, use } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, getMaxSystemScale, getTextStyle, sizes, useFontScale } from '../../theme';

/** A `Sheet` provides the text input that cooperates with its keyboard handling. */
export const InputContext = createContext({ Component: TextInput });

/**
 * An unframed text input in the app's type. Store `onChangeText` values unchanged and set no
 * `maxLength`: either would break the composition of a Hangul syllable.
 */
export function Input({ style, multiline, ...props }) {
  const { Component } = use(InputContext);
  const fontScale = useFontScale();
  const { lineHeight, ...textStyle } = getTextStyle('bodyLarge', fontScale);
  return (
    <Component
      multiline={multiline}
      maxFontSizeMultiplier={getMaxSystemScale('bodyLarge', fontScale)}
      lineBreakStrategyIOS="hangul-word"
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      // A line height shifts the text of a one-line input on iOS.
      style={[styles.input, textStyle, multiline && { lineHeight }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: sizes.target, minHeight: sizes.target, color: colors.text },
});
