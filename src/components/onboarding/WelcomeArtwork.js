import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import { Icon, Illustration, Inline, Text } from '../ui';

const BAR_HEIGHTS = [8, 22, 30, 18, 10, 9, 12, 14, 26, 30, 20, 26, 16];

/** Two members in conversation, drawn in a box that is `width` wide. */
export function WelcomeArtwork({ width }) {
  const { t } = useTranslation('onboarding');
  const height = width * 0.9;
  return (
    <View aria-hidden style={{ width, height }}>
      <View style={[styles.halo, { width: height, height, left: (width - height) / 2 }]} />
      <Illustration name="welcomeWoman" size={width / 2} style={styles.woman} />
      <Illustration name="welcomeMan" size={width / 2} style={styles.man} />
      <Inline gap="xs" style={[styles.bubble, styles.voiceBubble]}>
        {BAR_HEIGHTS.slice(0, Math.floor(width / 26)).map((barHeight, index) => (
          <View key={index} style={[styles.bar, { height: barHeight }]} />
        ))}
      </Inline>
      <Inline gap="xs" style={[styles.bubble, styles.replyBubble]}>
        <Icon name="heart" color="accent" />
        <Text variant="label" color="primaryText" isScalable={false}>
          {t('welcome.reply')}
        </Text>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.primarySoft },
  woman: { position: 'absolute', top: '4%', left: 0 },
  man: { position: 'absolute', right: 0, bottom: '2%' },
  bubble: {
    position: 'absolute',
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  voiceBubble: {
    top: '12%',
    left: '56%',
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: 4,
  },
  replyBubble: { right: '55%', bottom: '10%', borderBottomRightRadius: 4 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.accent },
});
