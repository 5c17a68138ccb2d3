import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { enqueueMessage } from '../../../realtime/outbox';
import { deleteDraft, getDraft, saveDraft } from '../../../stores/drafts';
import { colors, sizes, spacing } from '../../../theme';
import { limits } from '../../../utils/limits';
import { countCharacters, normalizeText } from '../../../utils/text';
import { Button, CharacterCounter, Inline, Input, Text } from '../../ui';

const MAX_LENGTH = limits.chat.messageMaxLength;
const COUNTER_THRESHOLD = MAX_LENGTH * 0.9;
const MAX_HEIGHT_RATIO = 0.17;

/** The text box and Send. `ref.current.insertOpener(opener)` adds a greeting to the box. */
export function TextComposer({ ref, channelId }) {
  const { t } = useTranslation('chat');
  const { height } = useWindowDimensions();
  const inputRef = useRef(null);
  const lastOpener = useRef('');
  const draftKey = `chat.${channelId}`;
  const [text, setText] = useState(() => getDraft(draftKey) ?? '');
  const characterCount = countCharacters(text);

  function changeText(newText) {
    setText(newText);
    saveDraft(draftKey, newText);
  }

  // An opener replaces the previous opener, but never typed text.
  function insertOpener(opener) {
    const typedText = text.replace(lastOpener.current, '').trim();
    lastOpener.current = opener;
    changeText(`${opener} ${typedText}`.trim());
  }

  useImperativeHandle(ref, () => ({ insertOpener }));

  function sendText() {
    if (characterCount === 0) {
      inputRef.current.focus();
      return;
    }
    enqueueMessage({ channelId, kind: 'text', body: normalizeText(text) });
    // Clearing the native field too ends a syllable that the keyboard is still composing.
    inputRef.current.clear();
    setText('');
    deleteDraft(draftKey);
  }

  return (
    <>
      {characterCount >= COUNTER_THRESHOLD && (
        <Inline wrap>
          <CharacterCounter text={text} maxCount={MAX_LENGTH} />
          {characterCount > MAX_LENGTH && (
            <Text role="alert" color="danger">
              {t('composer.tooLong')}
            </Text>
          )}
        </Inline>
      )}
      <Inline style={styles.line}>
        <Input
          ref={inputRef}
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={text}
          onChangeText={changeText}
          style={[styles.input, { maxHeight: height * MAX_HEIGHT_RATIO }]}
        />
        <Button
          label={t('composer.send')}
          size="pill"
          disabled={characterCount > MAX_LENGTH}
          onPress={sendText}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.target / 2,
    backgroundColor: colors.neutral,
  },
});
