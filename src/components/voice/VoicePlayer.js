import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Icon, Text, Touchable, useIsNarrow } from '../ui';
import { usePlayer } from './hooks/usePlayer';
import { Waveform } from './Waveform';

const FULL_LABEL_MIN_WIDTH = 300;
const APPEARANCES = {
  default: { text: 'primaryText', button: 'primary', icon: 'onPrimary', bars: 'accent' },
  inverse: { text: 'onPrimary', button: 'surface', icon: 'primary', bars: 'surface' },
};

/**
 * Plays server `audio` (`{id, url, durationSec, peaks}`) or a local recording, which has a `uri`.
 * One player sounds at a time, and it stops when its screen is left. The compact `variant` has no
 * background, for a chat bubble; `isInverse` suits a bubble in the primary color.
 */
export function VoicePlayer({ audio, label, variant = 'default', isInverse, style, ...props }) {
  const { t } = useTranslation('voice');
  const { isLoading, isActive, displayedSeconds, progress, toggle } = usePlayer(audio);
  const appearance = APPEARANCES[isInverse ? 'inverse' : 'default'];
  const isCompact = variant === 'compact';
  const hasShortLabel = useIsNarrow(FULL_LABEL_MIN_WIDTH) || isCompact;
  const playLabel = label ?? t(hasShortLabel ? 'player.playShort' : 'player.play');
  const displayedLabel = isActive ? t('player.pause') : playLabel;

  return (
    <Touchable
      aria-label={displayedLabel}
      accessibilityHint={t('player.duration', { seconds: Math.floor(audio.durationSec) })}
      onPress={toggle}
      style={[styles.player, isCompact ? styles.compact : styles.pill, style]}
      {...props}
    >
      <View style={[styles.button, { backgroundColor: colors[appearance.button] }]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[appearance.icon]} />
        ) : (
          <Icon
            name={isActive ? 'pause' : 'play'}
            color={appearance.icon}
            style={!isActive && styles.playIcon}
          />
        )}
      </View>
      <Text variant="label" color={appearance.text} style={styles.label}>
        {displayedLabel}
      </Text>
      <Waveform
        peaks={audio.peaks}
        progress={progress}
        color={appearance.bars}
        restColor={isInverse ? 'accent' : 'primaryBorder'}
        style={styles.waveform}
      />
      <Text color={appearance.text} style={styles.time}>
        {formatDuration(displayedSeconds)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pill: {
    minHeight: 60,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: 30,
    backgroundColor: colors.primarySoft,
  },
  compact: { width: 230, maxWidth: '100%' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: radii.full,
  },
  // Centers the triangle optically.
  playIcon: { marginLeft: 3 },
  label: { flexShrink: 1 },
  waveform: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
