import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme';
import { Button, ButtonRow, Field, usePhotoPicker } from '../ui';
import { ClubCover } from './ClubCover';

/** `value` is a server photo, a local one, or null for the default cover of `category`. */
export function CoverField({ value, category, onChange }) {
  const { t } = useTranslation('clubs');
  const pickerProps = usePhotoPicker({ limit: 1, onPicked: ([{ uri }]) => onChange({ uri }) });

  return (
    <Field label={t('editor.cover')} hint={value ? undefined : t('editor.coverHint')}>
      <ClubCover club={{ cover: value, category: category ?? 'social' }} style={styles.cover} />
      <ButtonRow>
        <Button
          label={t('editor.choosePhoto')}
          icon="image-outline"
          variant="secondary"
          size="medium"
          {...pickerProps}
        />
        {value && (
          <Button
            label={t('editor.useDefaultCover')}
            variant="surface"
            size="medium"
            onPress={() => onChange(null)}
          />
        )}
      </ButtonRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  cover: { height: 160, borderRadius: radii.card },
});
