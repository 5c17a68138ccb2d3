import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMemberSummary } from '../../utils/labels';
import { Avatar, Inline, Stack, Text, useIsNarrow } from '../ui';

const INLINE_SUMMARY_MIN_WIDTH = 350;
const NARROW_AVATAR_SIZE = 52;

/** The avatar, nickname and `accessory`. On a narrow screen the summary takes its own line. */
export function MemberIdentity({ member, avatarSize, variant, accessory }) {
  // Renders again when the language changes.
  useTranslation();
  const isNarrow = useIsNarrow(INLINE_SUMMARY_MIN_WIDTH);
  const summary = <Text color="textMuted">{formatMemberSummary(member)}</Text>;
  return (
    <Stack gap="sm">
      <Inline gap="md">
        <Avatar member={member} size={isNarrow ? NARROW_AVATAR_SIZE : avatarSize} />
        <View style={styles.fill}>
          <Text variant={isNarrow ? 'subheading' : variant}>{member.nickname}</Text>
          {!isNarrow && summary}
        </View>
        {!isNarrow && accessory}
      </Inline>
      {isNarrow && (
        <Inline>
          <View style={styles.fill}>{summary}</View>
          {accessory}
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
