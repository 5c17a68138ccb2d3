import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

const STEPS = ['basicInfo', 'voice', 'keywords'];
const ALL_LABELS_MIN_WIDTH = 375;

/** The onboarding progress, as a `Screen` header; `step` is basicInfo, voice or keywords. */
export function StepIndicator({ step }) {
  const { t } = useTranslation();
  const hasAllLabels = useWindowDimensions().width >= ALL_LABELS_MIN_WIDTH;
  const currentIndex = STEPS.indexOf(step);
  const label = t('steps.progress', {
    stepNumber: currentIndex + 1,
    stepCount: STEPS.length,
    label: t(`steps.${step}`),
  });
  return (
    <Inline
      accessible
      role="img"
      aria-label={label}
      style={[styles.steps, hasAllLabels && styles.spread]}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <View style={[styles.circle, index <= currentIndex && styles.reached]}>
            {index < currentIndex ? (
              <Icon name="checkmark" size={20} color="onPrimary" />
            ) : (
              <Text
                variant="label"
                color={name === step ? 'onPrimary' : 'textMuted'}
                isScalable={false}
              >
                {index + 1}
              </Text>
            )}
          </View>
          {(hasAllLabels || name === step) && (
            <Text
              weight={name === step ? 'extraBold' : 'medium'}
              color={name === step ? 'primaryText' : 'textMuted'}
              isScalable={false}
            >
              {t(`steps.${name}`)}
            </Text>
          )}
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  steps: { minHeight: 56, paddingHorizontal: spacing.gutter, gap: spacing.md },
  spread: { justifyContent: 'space-between', gap: 0 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: 16,
    backgroundColor: colors.track,
  },
  reached: { backgroundColor: colors.primary },
});
