import { WelcomeScreen } from './WelcomeScreen';

export const signInRoutes = [{ name: 'Welcome', component: WelcomeScreen }];
export const consentRoutes = [{ name: 'Consent', component: WelcomeScreen }];
export const basicInfoRoutes = [{ name: 'BasicInfo', component: WelcomeScreen }];
