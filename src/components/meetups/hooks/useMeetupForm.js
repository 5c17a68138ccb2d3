import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSaveMeetup } from '../../../api/meetups';
import { createId } from '../../../utils/ids';
import { parseWholeNumber } from '../../../utils/numbers';
import { getPin } from '../pin';

const BLANK_MEETUP = {
  title: '',
  startsAt: null,
  placeName: '',
  lat: null,
  costKrw: 0,
  capacity: 10,
};

/** Returns the `form` that starts from `meetup`, and its mutation. `isNew` saves it as a copy. */
export function useMeetupForm({ club, meetup, isNew }) {
  const [id] = useState(() => (isNew ? createId() : meetup.id));
  const saveMeetup = useSaveMeetup({ clubId: club.id, isNew });
  const source = meetup ?? {
    ...BLANK_MEETUP,
    kind: club.role === 'host' ? 'regular' : 'impromptu',
  };
  const form = useForm({
    defaultValues: {
      kind: source.kind,
      title: source.title,
      startsAt: source.startsAt,
      placeName: source.placeName,
      pin: getPin(source),
      costKrw: source.costKrw === 0 ? '' : String(source.costKrw),
      capacity: String(source.capacity),
    },
  });

  function saveValues({ pin, costKrw, capacity, ...fields }, options) {
    const numbers = { costKrw: parseCost(costKrw), capacity: parseWholeNumber(capacity) };
    saveMeetup.mutate({ id, ...fields, ...numbers, ...(pin ?? { lat: null, lng: null }) }, options);
  }

  return { form, save: { ...saveMeetup, mutate: saveValues } };
}

/** A blank cost is free. Returns null for text that is not a number. */
export function parseCost(text) {
  return parseWholeNumber(text.trim() || '0');
}
