import { useNavigation } from '@react-navigation/native';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClub, useJoinedClubs } from '../../api/clubs';
import { limits } from '../../utils/limits';
import { createLengthRules, createNumberRules } from '../../utils/validation';
import {
  ChoiceGroup,
  EditorFrame,
  EditorLoader,
  FormTextField,
  NeighborhoodPicker,
  Notice,
  showToast,
} from '../ui';
import { CoverField } from './CoverField';
import { useClubForm } from './hooks/useClubForm';
import { CATEGORIES, getCategoryLabel, ICONS_BY_CATEGORY } from './labels';

const { nameMinLength, nameMaxLength, descriptionMaxLength, minMemberLimit, maxMemberLimit } =
  limits.club;

/** Warns before the form is filled in, since the host's own club counts toward the limit. */
function JoinLimitNotice() {
  const { t } = useTranslation('clubs');
  const isAtLimit = useJoinedClubs().data?.length >= limits.club.maxJoinedCount;
  return isAtLimit ? <Notice tone="warning" message={t('errors.club_limit_reached')} /> : null;
}

function ClubForm({ club, initialCategory }) {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const { form, save } = useClubForm({ club, category: initialCategory });
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const memberRange = {
    min: Math.max(minMemberLimit, club?.memberCount ?? 0),
    max: maxMemberLimit,
  };
  const categoryOptions = CATEGORIES.map((value) => ({
    value,
    label: getCategoryLabel(value),
    icon: ICONS_BY_CATEGORY[value],
  }));

  function finishEditing(savedClub) {
    showToast(t(club ? 'editor.saved' : 'editor.created'));
    if (club) navigation.goBack();
    else navigation.replace('ClubDetail', { clubId: savedClub.id });
  }

  return (
    <EditorFrame
      title={t(club ? 'editor.editTitle' : 'editor.createTitle')}
      submitLabel={t(club ? 'common:actions.save' : 'editor.create')}
      form={form}
      save={save}
      onSaved={finishEditing}
    >
      {!club && <JoinLimitNotice />}
      <FormTextField
        control={control}
        name="name"
        rules={createLengthRules({ min: nameMinLength, max: nameMaxLength })}
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        maxCount={nameMaxLength}
      />
      <Controller
        control={control}
        name="category"
        rules={{ required: t('editor.categoryRequired') }}
        render={({ field, fieldState }) => (
          <ChoiceGroup
            label={t('editor.category')}
            options={categoryOptions}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="cover"
        render={({ field }) => (
          <CoverField value={field.value} category={category} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="neighborhood"
        render={({ field }) => <NeighborhoodPicker value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="description"
        rules={createLengthRules({ max: descriptionMaxLength })}
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        maxCount={descriptionMaxLength}
        multiline
      />
      <FormTextField
        control={control}
        name="memberLimit"
        rules={createNumberRules(memberRange)}
        label={t('editor.memberLimit')}
        hint={t('editor.memberLimitHint', memberRange)}
        inputMode="numeric"
      />
    </EditorFrame>
  );
}

function ExistingClubForm({ clubId }) {
  const { t } = useTranslation('clubs');
  return (
    <EditorLoader title={t('editor.editTitle')} query={useClub(clubId)}>
      {(club) => <ClubForm club={club} />}
    </EditorLoader>
  );
}

/** Edits the club `clubId`, or creates one that starts in the optional `category`. */
export function ClubEditorScreen({ route }) {
  const { clubId, category } = route.params ?? {};
  return clubId ? <ExistingClubForm clubId={clubId} /> : <ClubForm initialCategory={category} />;
}
