import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, Icon, Photo, PhotoViewer, Text, Touchable, useIsShortScreen } from '../ui';
import { VoicePlayer } from '../voice/VoicePlayer';
import { KeywordChips } from './KeywordChips';
import { MemberHeading } from './MemberHeading';
import { PORTRAIT_POSITION } from './ProfileCard';
import { describeReason } from './reasons';

/** @param {{detail: import('../../api/schema').ProfileDetail}} props */
export function ProfileSections({ detail: { profile, reasons, relation } }) {
  const { t } = useTranslation('recommendations');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isShortScreen = useIsShortScreen();
  const { member, selfKeywords, idealKeywords } = profile;
  const isOwnProfile = relation === 'self';
  const sharedKeywordIds = isOwnProfile ? [] : profile.sharedKeywordIds;
  const titlePrefix = isOwnProfile ? 'voice:keywords.sides' : 'profile.keywords';
  const player = <VoicePlayer audio={profile.audio} />;

  return (
    <>
      <Card isFlush>
        <Touchable
          aria-label={t('common:member.photo', { nickname: member.nickname })}
          onPress={() => setIsViewerOpen(true)}
        >
          <Photo
            photo={member.photo}
            contentPosition={PORTRAIT_POSITION}
            style={[styles.photo, isShortScreen && styles.shortPhoto]}
          />
        </Touchable>
        <View style={styles.introduction}>
          {isShortScreen && player}
          <MemberHeading member={member} variant="title" />
          {!isShortScreen && player}
        </View>
      </Card>
      {!isOwnProfile && reasons.length > 0 && (
        <Section title={t('profile.reasons')}>
          {reasons.map((reason) => (
            <View key={reason.kind} style={styles.reason}>
              <Icon name="heart" color="accent" style={styles.reasonIcon} />
              <Text style={styles.reasonText}>{describeReason(reason)}</Text>
            </View>
          ))}
        </Section>
      )}
      <Section title={t(`${titlePrefix}.self`)}>
        <KeywordChips keywords={selfKeywords} sharedKeywordIds={sharedKeywordIds} tone="primary" />
      </Section>
      {idealKeywords.length > 0 && (
        <Section title={t(`${titlePrefix}.ideal`)}>
          <KeywordChips keywords={idealKeywords} sharedKeywordIds={sharedKeywordIds} tone="ideal" />
        </Section>
      )}
      {isViewerOpen && (
        <PhotoViewer photos={[member.photo]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

function Section({ title, children }) {
  return (
    <Card>
      <Text role="heading" variant="subheading" weight="extraBold">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1.1 },
  shortPhoto: { aspectRatio: 1.35 },
  introduction: { gap: spacing.md, padding: 18, paddingTop: spacing.md },
  reason: { flexDirection: 'row', gap: spacing.sm },
  reasonIcon: { marginTop: 2 },
  reasonText: { flex: 1 },
});
