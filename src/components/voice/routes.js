import { KeywordEditScreen } from './KeywordEditScreen';
import { VoiceRecordScreen } from './VoiceRecordScreen';

/** The stack between Basic info and an active profile. Its first screen opens on start. */
export const voiceOnboardingRoutes = [{ name: 'VoiceRecord', component: VoiceRecordScreen }];

/** The screens on which an active member changes their introduction. */
export const voiceRoutes = [
  ...voiceOnboardingRoutes,
  { name: 'KeywordEdit', component: KeywordEditScreen },
];
