import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, tones } from '../../../theme';
import { Button, Card, Text } from '../../ui';
import { splitTranscript } from './highlights';
import { SIDE_TONES } from './selection';

const COLLAPSED_LINE_COUNT = 4;
// Texts up to this length stay whole; a Hangul syllable is about twice as wide as a Latin letter.
const MAX_UNCOLLAPSED_LENGTHS = { hangul: 110, latin: 190 };

function isLong(transcript) {
  return (
    transcript.length > MAX_UNCOLLAPSED_LENGTHS[/[가-힣]/.test(transcript) ? 'hangul' : 'latin']
  );
}

/** The transcript of `recording`, with the words of each keyword in `selection` highlighted. */
export function TranscriptCard({ recording, selection }) {
  const { t } = useTranslation('voice');
  const [isExpanded, setIsExpanded] = useState(false);
  const canCollapse = isLong(recording.transcript);

  function renderPart({ text, side }, index) {
    if (!side) return text;
    const { color, backgroundColor } = tones[SIDE_TONES[side]];
    return (
      <Text
        key={index}
        testID={`highlight-${side}`}
        weight="extraBold"
        color={color}
        style={[styles.highlight, { backgroundColor }]}
      >
        {text}
      </Text>
    );
  }

  return (
    <Card style={canCollapse && styles.collapsible}>
      <Text numberOfLines={canCollapse && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {splitTranscript(recording, selection).map(renderPart)}
      </Text>
      {canCollapse && (
        <Button
          label={t(isExpanded ? 'review.showLess' : 'review.showAll')}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="plain"
          size="medium"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  collapsible: { gap: 0, paddingBottom: spacing.xs },
  highlight: { borderRadius: 6 },
});
