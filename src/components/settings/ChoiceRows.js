import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useMe, useUpdateMe } from '../../api/me';
import { refreshRecommendations } from '../../api/recommendations';
import { setPreferences } from '../../stores/preferences';
import { Row, showActionMenu } from '../ui';

const MEET_PREFERENCES = ['everyone', 'female', 'male'];
// Each language is named in itself, so that a member can find theirs from any other.
const LANGUAGE_LABELS = { ko: '한국어', en: 'English' };

/** A row that shows `value` and offers the other keys of `labels` in a menu. */
function ChoiceRow({ label, message, labels, value, onChange, ...props }) {
  const actions = Object.entries(labels).map(([option, optionLabel]) => ({
    label: optionLabel,
    isSelected: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <Row
      label={label}
      value={labels[value]}
      onPress={() => showActionMenu({ title: label, message, actions })}
      {...props}
    />
  );
}

export function MeetPreferenceRow() {
  const { t } = useTranslation('settings');
  const queryClient = useQueryClient();
  const updateMe = useUpdateMe({ onSettled: () => refreshRecommendations(queryClient) });
  const labels = MEET_PREFERENCES.map((value) => [value, t(`meetPreference.${value}`)]);
  return (
    <ChoiceRow
      icon="people-outline"
      label={t('meetPreference.title')}
      message={t('meetPreference.message')}
      labels={Object.fromEntries(labels)}
      value={useMe().meetPreference}
      requiresConnection
      onChange={(meetPreference) => updateMe.mutate({ meetPreference })}
    />
  );
}

export function LanguageRow() {
  const { t, i18n } = useTranslation('settings');
  return (
    <ChoiceRow
      icon="language-outline"
      label={t('my.language')}
      labels={LANGUAGE_LABELS}
      value={i18n.language}
      onChange={(language) => setPreferences({ language })}
    />
  );
}
