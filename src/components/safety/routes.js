import { BlockedMembersScreen } from './BlockedMembersScreen';
import { SafetyGuideScreen } from './SafetyGuideScreen';

export const safetyRoutes = [
  { name: 'BlockedMembers', component: BlockedMembersScreen },
  { name: 'SafetyGuide', component: SafetyGuideScreen },
];
