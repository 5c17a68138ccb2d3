import { ProfileDetailScreen } from './ProfileDetailScreen';

export const recommendationRoutes = [{ name: 'ProfileDetail', component: ProfileDetailScreen }];
