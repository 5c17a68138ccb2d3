import { boardRoutes } from '../components/board/routes';
import { chatRoutes } from '../components/chat/routes';
import { clubRoutes } from '../components/clubs/routes';
import { legalRoutes } from '../components/legal/routes';
import { meetupRoutes } from '../components/meetups/routes';
import { noticeRoutes } from '../components/notices/routes';
import { basicInfoRoutes, consentRoutes, signInRoutes } from '../components/onboarding/routes';
import { recommendationRoutes } from '../components/recommendations/routes';
import { safetyRoutes } from '../components/safety/routes';
import { SuspendedScreen } from '../components/safety/SuspendedScreen';
import { accountDeletionRoutes, settingsRoutes } from '../components/settings/routes';
import { voiceOnboardingRoutes, voiceRoutes } from '../components/voice/routes';
import { Tabs } from './Tabs';

/** The screens of each stage. The first one opens when the stage begins. */
export const ROUTES_BY_STAGE = {
  signIn: [...signInRoutes, ...legalRoutes],
  consent: [...consentRoutes, ...accountDeletionRoutes, ...legalRoutes],
  basicInfo: [...basicInfoRoutes, ...accountDeletionRoutes],
  voice: [...voiceOnboardingRoutes, ...accountDeletionRoutes, ...legalRoutes],
  suspended: [
    { name: 'Suspended', component: SuspendedScreen },
    ...accountDeletionRoutes,
    ...legalRoutes,
  ],
  member: [
    { name: 'Tabs', component: Tabs },
    ...boardRoutes,
    ...chatRoutes,
    ...clubRoutes,
    ...legalRoutes,
    ...meetupRoutes,
    ...noticeRoutes,
    ...recommendationRoutes,
    ...safetyRoutes,
    ...settingsRoutes,
    ...voiceRoutes,
  ],
};
