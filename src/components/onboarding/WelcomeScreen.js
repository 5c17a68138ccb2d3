import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { signInWithKakao } from '../../api/auth';
import { spacing } from '../../theme';
import { Button, ErrorNotice, Inline, Logo, Screen, Stack, Text } from '../ui';
import { WelcomeArtwork } from './WelcomeArtwork';

const ARTWORK_MAX_WIDTH = 340;
const ARTWORK_MIN_WIDTH = 250;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const { width, height } = useWindowDimensions();
  const signIn = useMutation({
    mutationFn: signInWithKakao,
    onSuccess(signupToken) {
      if (signupToken) navigation.navigate('AgeCheck', { signupToken });
    },
    onError(error) {
      if (error.code === 'under_age') navigation.navigate('AgeCheck', { rejection: error.details });
    },
    meta: { hasOwnErrorUi: true },
  });
  const artworkWidth = Math.min(width - spacing.gutter * 2, height * 0.4, ARTWORK_MAX_WIDTH);

  const footer = (
    <>
      <ErrorNotice error={signIn.error?.code === 'under_age' ? null : signIn.error} />
      <Button
        label={t('welcome.start')}
        icon="chatbubble"
        variant="kakao"
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
    </>
  );

  return (
    <Screen scroll hasOfflineBanner={false} footer={footer} contentStyle={styles.content}>
      {artworkWidth >= ARTWORK_MIN_WIDTH && <WelcomeArtwork width={artworkWidth} />}
      <Stack style={styles.texts}>
        <Inline gap="md">
          <Logo size={52} />
          <Text role="heading" variant="display">
            {t('common:appName')}
          </Text>
        </Inline>
        <Text variant="title" align="center">
          {t('welcome.tagline')}
        </Text>
        <Text color="textMuted" align="center">
          {t('welcome.audience')}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  texts: { alignItems: 'center', alignSelf: 'stretch' },
});
