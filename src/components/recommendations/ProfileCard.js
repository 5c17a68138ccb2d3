import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { Button, Card, Icon, Photo, Text, Touchable, useIsShortScreen } from '../ui';
import { VoicePlayer } from '../voice/VoicePlayer';
import { KeywordChips } from './KeywordChips';
import { selectKeywords } from './keywords';
import { MemberHeading } from './MemberHeading';

const KEYWORD_COUNT = 5;
const MIN_PHOTO_HEIGHT_RATIO = 0.3;
// On a shorter screen the hint would cover the face.
const OPEN_HINT_MIN_HEIGHT = 640;
// Faces are usually above the middle of a portrait.
export const PORTRAIT_POSITION = { top: '30%', left: '50%' };

/**
 * A member's Meet card. The photo takes whatever height `style` leaves; with `onOpen` it is a
 * button.
 * @param {{profile: import('../../api/schema').Profile, onOpen?: () => void}} props
 */
export function ProfileCard({ profile, onOpen, style }) {
  const { t } = useTranslation('recommendations');
  const { height } = useWindowDimensions();
  const { member } = profile;
  // A short screen shows the player first, so that it never needs scrolling.
  const isPlayerFirst = useIsShortScreen();
  const hasOpenHint = height >= OPEN_HINT_MIN_HEIGHT;
  const player = <VoicePlayer audio={profile.audio} />;
  const photoStyle = [styles.photoArea, { minHeight: height * MIN_PHOTO_HEIGHT_RATIO }];
  const photo = (
    <Photo
      photo={member.photo}
      contentPosition={PORTRAIT_POSITION}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <Card isFlush style={style}>
      {onOpen ? (
        <Touchable
          aria-label={t('card.openProfile', { nickname: member.nickname })}
          onPress={onOpen}
          style={photoStyle}
        >
          {photo}
          {hasOpenHint && (
            <View style={styles.openHint}>
              <Text variant="label">{t('card.details')}</Text>
              <Icon name="chevron-forward" size={20} />
            </View>
          )}
        </Touchable>
      ) : (
        <View style={photoStyle}>{photo}</View>
      )}
      <View style={styles.body}>
        {isPlayerFirst && player}
        <MemberHeading member={member} />
        <KeywordChips
          keywords={selectKeywords(profile, KEYWORD_COUNT)}
          sharedKeywordIds={profile.sharedKeywordIds}
        />
        {!isPlayerFirst && player}
        {onOpen && !hasOpenHint && (
          <Button label={t('card.details')} variant="neutral" size="medium" onPress={onOpen} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photoArea: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
  openHint: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  body: { gap: 10, paddingTop: spacing.md, paddingHorizontal: 18, paddingBottom: spacing.lg },
});
