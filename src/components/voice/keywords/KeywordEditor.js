import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useVocabulary } from '../../../api/voice';
import { getKeywordLabel } from '../../../utils/labels';
import { Chip, Inline, Notice, Stack, Text } from '../../ui';
import { KeywordPicker } from './KeywordPicker';
import { KeywordSection } from './KeywordSection';
import { hasKeyword, isFull, MAX_KEYWORD_COUNT } from './selection';

function IdealSuggestions({ editor, message }) {
  const { t } = useTranslation('voice');
  const suggestions = (useVocabulary().data?.idealSuggestions ?? []).filter(
    (keyword) => !hasKeyword(editor.selection.ideal, keyword),
  );
  if (suggestions.length === 0 || isFull(editor.selection)) return null;
  return (
    <Stack gap="sm">
      <Text color="textMuted">{message}</Text>
      <Inline wrap>
        {suggestions.map((keyword) => (
          <Chip
            key={keyword.id}
            label={getKeywordLabel(keyword)}
            aria-label={t('keywords.addKeyword', { label: getKeywordLabel(keyword) })}
            icon="add"
            tone="surface"
            onPress={() => editor.edit({ type: 'add', side: 'ideal', keyword })}
          />
        ))}
      </Inline>
    </Stack>
  );
}

/**
 * Both sides of `editor`, a result of `useKeywordSelection`. `original` is the selection before any
 * edit; `wasHeard` says that it comes from a transcript.
 */
export function KeywordEditor({ editor, original, wasHeard = false }) {
  const { t } = useTranslation('voice');
  const [pickerSide, setPickerSide] = useState(null);
  const { selection } = editor;
  const hadNoIdeal = original.ideal.length === 0;
  const isIdealUnheard = wasHeard && hadNoIdeal && selection.ideal.length === 0;

  return (
    <Stack gap="sm">
      <KeywordSection side="self" editor={editor} onAdd={() => setPickerSide('self')}>
        {selection.self.length === 0 && (
          <Notice tone="warning" message={t('keywords.selfRequired')} />
        )}
      </KeywordSection>
      <KeywordSection side="ideal" editor={editor} onAdd={() => setPickerSide('ideal')}>
        {(hadNoIdeal || selection.ideal.length === 0) && (
          <IdealSuggestions
            editor={editor}
            message={t(isIdealUnheard ? 'keywords.idealNotHeard' : 'keywords.idealSuggestions')}
          />
        )}
      </KeywordSection>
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
