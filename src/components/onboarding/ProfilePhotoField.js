import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/adapters';
import { colors, radii, spacing } from '../../theme';
import { pickPhotos, takePhoto } from '../../utils/photos';
import {
  Card,
  ErrorNotice,
  Field,
  Icon,
  Photo,
  ProgressBar,
  showActionMenu,
  Stack,
  Text,
} from '../ui';

/** `upload` is the `photoUpload` of `useBasicInfoForm`. */
export function ProfilePhotoField({ photo, upload, error }) {
  const { t } = useTranslation('onboarding');
  const { openSettings } = useAdapters();
  const isUploading = upload.progress !== null;
  const label = t(photo ? 'basicInfo.photo.change' : 'basicInfo.photo.add');
  const settingsAction = { label: t('common:actions.openSettings'), onPress: openSettings };

  function chooseSource() {
    const createAction = (name, icon, choosePhotos) => ({
      label: t(`basicInfo.photo.${name}`),
      icon,
      requiresConnection: true,
      onPress: () => upload.start(choosePhotos),
    });
    showActionMenu({
      title: t('basicInfo.photo.label'),
      actions: [
        createAction('library', 'images-outline', pickPhotos),
        createAction('camera', 'camera-outline', takePhoto),
      ],
    });
  }

  return (
    <Field error={error}>
      <Card aria-label={label} disabled={isUploading} onPress={chooseSource} style={styles.card}>
        {photo ? (
          <Photo photo={photo} size="thumbnail" style={styles.photo} />
        ) : (
          <View style={[styles.photo, styles.emptyPhoto]}>
            <Icon name="camera" size={40} color="primaryText" />
          </View>
        )}
        <Stack gap="xs" style={styles.texts}>
          <Text variant="subheading" color="primaryText">
            {isUploading ? t('basicInfo.photo.uploading') : label}
          </Text>
          {isUploading ? (
            <ProgressBar progress={upload.progress} label={t('basicInfo.photo.uploading')} />
          ) : (
            <Text color="textMuted">{t('basicInfo.photo.hint')}</Text>
          )}
        </Stack>
      </Card>
      <ErrorNotice
        error={upload.error}
        action={upload.error?.code === 'camera_denied' && settingsAction}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.md },
  photo: { width: 96, height: 96, borderRadius: radii.button },
  emptyPhoto: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.primarySoft,
  },
  texts: { flex: 1 },
});
