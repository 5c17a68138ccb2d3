import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useVocabulary } from '../../../api/voice';
import { Notice, Stack, Text } from '../../ui';
import { KeywordPicker } from './KeywordPicker';
import { KeywordSection } from './KeywordSection';
import { hasKeyword, isFull, MAX_KEYWORD_COUNT } from './selection';

/**
 * Both sides of `editor`, a result of `useKeywordSelection`. `original` is the selection before any
 * edit; `hasTranscript` says that it comes from a transcript.
 */
export function KeywordEditor({ editor, original, hasTranscript = false }) {
  const { t } = useTranslation('voice');
  const [pickerSide, setPickerSide] = useState(null);
  const { selection } = editor;
  const idealSuggestions = useVocabulary().data?.idealSuggestions ?? [];
  const isSuggesting = original.ideal.length === 0 && !isFull(selection);
  const suggestions = idealSuggestions.filter((keyword) => !hasKeyword(selection.ideal, keyword));

  const selfNote =
    original.self.length === 0 ? (
      <Text color="textMuted">{t('keywords.selfSuggestion')}</Text>
    ) : (
      selection.self.length === 0 && <Notice tone="warning" message={t('keywords.selfRequired')} />
    );
  const idealNote = isSuggesting && (
    <Text color="textMuted">
      {t(hasTranscript ? 'keywords.idealNotHeard' : 'keywords.idealSuggestions')}
    </Text>
  );

  return (
    <Stack gap="sm">
      <KeywordSection
        side="self"
        editor={editor}
        note={selfNote}
        onAdd={() => setPickerSide('self')}
      />
      <KeywordSection
        side="ideal"
        editor={editor}
        note={idealNote}
        suggestions={isSuggesting ? suggestions : []}
        onAdd={() => setPickerSide('ideal')}
      />
      {isFull(selection) && (
        <Text color="textMuted">{t('keywords.full', { max: MAX_KEYWORD_COUNT })}</Text>
      )}
      {pickerSide && (
        <KeywordPicker
          side={pickerSide}
          editor={editor}
          ownKeywords={[...original.self, ...original.ideal]}
          onClose={() => setPickerSide(null)}
        />
      )}
    </Stack>
  );
}
