import { VoiceRecordScreen } from './VoiceRecordScreen';

/** The screens that an active member can open to record again. */
export const voiceRoutes = [{ name: 'VoiceRecord', component: VoiceRecordScreen }];

/** The stack between Basic info and an active profile. Its first screen opens on start. */
export const voiceOnboardingRoutes = voiceRoutes;
