import { useNavigation } from '@react-navigation/native';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useClub } from '../../api/clubs';
import { useMeetup } from '../../api/meetups';
import { limits } from '../../utils/limits';
import { createLengthRules, createNumberRules } from '../../utils/validation';
import { ChoiceGroup, EditorFrame, EditorLoader, FormTextField, showToast, Stack } from '../ui';
import { parseCost, useMeetupForm } from './hooks/useMeetupForm';
import { formatCost } from './labels';
import { PinField } from './PinField';
import { StartField } from './StartField';

const { titleMaxLength, placeNameMaxLength, maxCostKrw } = limits.meetup;

function KindField({ control, canChooseRegular }) {
  const { t } = useTranslation('meetups');
  const options = [
    { value: 'regular', label: t('kind.regular'), icon: 'repeat', disabled: !canChooseRegular },
    { value: 'impromptu', label: t('kind.impromptu'), icon: 'flash-outline' },
  ];
  return (
    <Controller
      control={control}
      name="kind"
      render={({ field }) => (
        <ChoiceGroup
          label={t('editor.kind')}
          hint={canChooseRegular ? undefined : t('editor.regularHint')}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );
}

function CostField({ control }) {
  const { t } = useTranslation('meetups');
  const costKrw = parseCost(useWatch({ control, name: 'costKrw' }));
  const numberRules = createNumberRules({ min: 0, max: maxCostKrw });
  return (
    <FormTextField
      control={control}
      name="costKrw"
      rules={{ validate: (text) => !text.trim() || numberRules.validate(text) }}
      label={t('editor.cost')}
      placeholder={formatCost(0)}
      hint={costKrw ? t('editor.costEach', { cost: formatCost(costKrw) }) : t('editor.costHint')}
      inputMode="numeric"
    />
  );
}

function MeetupForm({ title, club, meetup, isNew }) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const { form, save } = useMeetupForm({ club, meetup, isNew });
  const { control } = form;
  const attendeeCount = isNew ? 0 : meetup.attendeeCount;
  const capacityRange = { min: Math.max(attendeeCount, 1), max: limits.club.maxMemberLimit };

  function finishEditing(savedMeetup) {
    showToast(t(isNew ? 'editor.created' : 'editor.saved'));
    if (isNew) navigation.replace('MeetupDetail', { meetupId: savedMeetup.id });
    else navigation.goBack();
  }

  return (
    <EditorFrame
      title={title}
      submitLabel={t(isNew ? 'editor.create' : 'common:actions.save')}
      form={form}
      save={save}
      onSaved={finishEditing}
    >
      <KindField
        control={control}
        canChooseRegular={club.role === 'host' || meetup?.kind === 'regular'}
      />
      <FormTextField
        control={control}
        name="title"
        rules={createLengthRules({ min: 1, max: titleMaxLength })}
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        maxCount={titleMaxLength}
      />
      <StartField control={control} />
      <Stack>
        <FormTextField
          control={control}
          name="placeName"
          rules={createLengthRules({ min: 1, max: placeNameMaxLength })}
          label={t('editor.place')}
          placeholder={t('editor.placePlaceholder')}
          maxCount={placeNameMaxLength}
        />
        <PinField control={control} center={{ lat: club.lat, lng: club.lng }} />
      </Stack>
      <CostField control={control} />
      <FormTextField
        control={control}
        name="capacity"
        rules={createNumberRules(capacityRange)}
        label={t('editor.capacity')}
        hint={attendeeCount > 0 ? t('editor.capacityHint', { attendeeCount }) : undefined}
        inputMode="numeric"
      />
    </EditorFrame>
  );
}

function PrefilledForm({ meetupId, startsAt, ...formProps }) {
  return (
    <EditorLoader title={formProps.title} query={useMeetup(meetupId)}>
      {(meetup) => (
        <MeetupForm {...formProps} meetup={{ ...meetup, startsAt: startsAt ?? meetup.startsAt }} />
      )}
    </EditorLoader>
  );
}

/** Edits `meetupId`, or creates a meetup: blank, or a copy of `sourceMeetupId` at `startsAt`. */
export function MeetupEditorScreen({ route }) {
  const { t } = useTranslation('meetups');
  const { clubId, meetupId, sourceMeetupId, startsAt } = route.params;
  const prefillId = meetupId ?? sourceMeetupId;
  const title = t(meetupId ? 'editor.editTitle' : 'editor.createTitle');
  const formProps = { title, isNew: !meetupId };
  return (
    <EditorLoader title={title} query={useClub(clubId)}>
      {(club) =>
        prefillId ? (
          <PrefilledForm {...formProps} club={club} meetupId={prefillId} startsAt={startsAt} />
        ) : (
          <MeetupForm {...formProps} club={club} />
        )
      }
    </EditorLoader>
  );
}
