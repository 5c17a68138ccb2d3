import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text, useIsShortScreen } from '../../ui';
import { IconLine } from '../IconLine';
import { SIDE_TONES } from '../keywords/selection';

const PROMPT_INTERVAL_MS = 7000;
const ICONS = { self: 'person', ideal: 'heart' };

function Prompt({ side, kind, index }) {
  const { t } = useTranslation('voice');
  const isShortScreen = useIsShortScreen();
  const lines = t(`prompts.${side}.${kind}`, { returnObjects: true });
  return (
    <IconLine icon={ICONS[side]} tone={SIDE_TONES[side]} size={isShortScreen ? 32 : 48}>
      <Text variant="label">{t(`prompts.${side}.title`)}</Text>
      <Text color="textMuted">{lines[index % lines.length]}</Text>
    </IconLine>
  );
}

/** What to talk about: examples before the recording, and questions during it. */
export function PromptCard({ isRecording }) {
  const [rotationCount, setRotationCount] = useState(0);
  const kind = isRecording ? 'questions' : 'examples';

  useEffect(() => {
    const timer = setInterval(() => setRotationCount((current) => current + 1), PROMPT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  // The two lines alternate, so that only one changes at a time.
  return (
    <Card>
      <Prompt side="self" kind={kind} index={Math.ceil(rotationCount / 2)} />
      <Prompt side="ideal" kind={kind} index={Math.floor(rotationCount / 2)} />
    </Card>
  );
}
