import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';

import { colors, fonts, getMaxSystemScale, getTextStyle, useFontScale } from '../../theme';

const IsNestedContext = createContext(false);

/**
 * `variant`: display, title, heading, subheading, bodyLarge, label or body. `color` is a key of
 * `colors` and `weight` a key of `fonts`. A nested Text inherits whatever it does not set.
 */
export function Text({
  variant,
  color,
  weight,
  align,
  isScalable = true,
  style,
  children,
  ...props
}) {
  const isNested = use(IsNestedContext);
  const fontScale = useFontScale();
  const resolvedVariant = variant ?? (isNested ? null : 'body');
  const resolvedColor = color ?? (isNested ? null : 'text');
  return (
    <NativeText
      allowFontScaling={isScalable}
      maxFontSizeMultiplier={
        resolvedVariant ? getMaxSystemScale(resolvedVariant, fontScale) : undefined
      }
      lineBreakStrategyIOS="hangul-word"
      style={[
        resolvedVariant && getTextStyle(resolvedVariant, isScalable ? fontScale : 1),
        resolvedColor && { color: colors[resolvedColor] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
