const LABELS = {
  hiking: ['등산', 'Hiking', 'outdoor'],
  fishing: ['낚시', 'Fishing', 'outdoor'],
  cooking: ['요리', 'Cooking', 'home'],
  kind: ['다정함', 'Kind', 'personality'],
  honest: ['진솔함', 'Honest', 'personality'],
};

export function buildKeyword(id) {
  const [labelKo, labelEn] = LABELS[id] ?? [id, id];
  return { id, labelKo, labelEn };
}

export const VOCABULARY = {
  keywords: Object.keys(LABELS).map((id) => ({ ...buildKeyword(id), group: LABELS[id][2] })),
  idealSuggestions: ['kind', 'honest'].map(buildKeyword),
};

export function buildAudio(id = 'audio-1') {
  return { id, url: `/media/${id}/audio`, durationSec: 48, peaks: [10, 100, 50] };
}

export function buildRecording(overrides) {
  return {
    audio: buildAudio(),
    state: 'ready',
    stage: 'extracting_keywords',
    failureReason: '',
    canPickKeywords: false,
    transcript: 'I climb mountains and cook. I want someone warm.',
    keywords: [
      { keyword: buildKeyword('hiking'), side: 'self', start: 2, end: 17 },
      { keyword: buildKeyword('cooking'), side: 'self', start: 22, end: 26 },
      { keyword: buildKeyword('kind'), side: 'ideal', start: 43, end: 47 },
    ],
    ...overrides,
  };
}

export function buildUnanalyzedRecording(overrides) {
  return buildRecording({ transcript: '', keywords: [], ...overrides });
}
