/** @import { VoiceState, Vocabulary } from './schema' */
/** @import { UseQueryResult } from '@tanstack/react-query' */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api } from './client';
import { ME_QUERY_KEY } from './me';
import { useScreenQuery } from './screenQuery';

const VOICE_QUERY_KEY = ['voice'];
const VOCABULARY_STALE_TIME_MS = 60 * 60 * 1000;

/**
 * Reads the member's live `profile` and unconfirmed `recording`. `options` go to `useQuery`.
 * @returns {UseQueryResult<VoiceState>}
 */
export function useVoiceState(options) {
  return useScreenQuery({
    queryKey: VOICE_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/voice', { signal }),
    meta: { isEssential: true },
    ...options,
  });
}

/** @returns {UseQueryResult<Vocabulary>} */
export function useVocabulary() {
  return useQuery({
    queryKey: ['vocabulary'],
    queryFn: ({ signal }) => api.get('/keywords', { signal }),
    staleTime: VOCABULARY_STALE_TIME_MS,
  });
}

/** A write that answers with the new voice state. `onSaved(queryClient)` runs after it is cached. */
function useVoiceMutation({ mutationFn, onSaved }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess(state) {
      // A read that started before the write would restore the older state.
      await queryClient.cancelQueries({ queryKey: VOICE_QUERY_KEY });
      queryClient.setQueryData(VOICE_QUERY_KEY, state);
      onSaved?.(queryClient);
    },
    onError(error) {
      // Another device has changed the recording.
      if (error.status !== 409) return;
      queryClient.invalidateQueries({ queryKey: VOICE_QUERY_KEY });
      queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
    },
    meta: { hasOwnErrorUi: true },
  });
}

/** `mutate(getAudioId)` submits the upload that the async function `getAudioId` resolves to. */
export function useSubmitRecording({ onSaved } = {}) {
  const { language } = useTranslation().i18n;
  return useVoiceMutation({
    mutationFn: async (getAudioId) =>
      api.post('/me/voice/recording', { audioId: await getAudioId(), language }),
    onSaved,
  });
}

export function useDiscardRecording() {
  return useVoiceMutation({ mutationFn: () => api.delete('/me/voice/recording') });
}

function toKeywordIds(selection) {
  return {
    selfKeywords: selection.self.map(({ id }) => id),
    idealKeywords: selection.ideal.map(({ id }) => id),
  };
}

/** Shared keywords on cards and suggested clubs all depend on the member's own keywords. */
function refreshOtherQueries(queryClient) {
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== VOICE_QUERY_KEY[0],
  });
}

/** `mutate({recording, selection})` makes `recording` live, which opens the app to a newcomer. */
export function useConfirmRecording({ onSaved }) {
  return useVoiceMutation({
    mutationFn: ({ recording, selection }) =>
      api.post('/me/voice/recording/confirm', {
        audioId: recording.audio.id,
        ...toKeywordIds(selection),
      }),
    onSaved(queryClient) {
      onSaved();
      queryClient.setQueryData(ME_QUERY_KEY, (me) => ({ ...me, status: 'active' }));
      refreshOtherQueries(queryClient);
    },
  });
}

/** `mutate({self, ideal})` replaces the keywords of the live profile. */
export function useUpdateKeywords() {
  return useVoiceMutation({
    mutationFn: (selection) => api.put('/me/voice/keywords', toKeywordIds(selection)),
    onSaved: refreshOtherQueries,
  });
}
