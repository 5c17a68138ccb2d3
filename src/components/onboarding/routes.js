import { AgeCheckScreen } from './AgeCheckScreen';
import { BasicInfoScreen } from './BasicInfoScreen';
import { ConsentScreen } from './ConsentScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signInRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'AgeCheck', component: AgeCheckScreen },
];
export const consentRoutes = [{ name: 'Consent', component: ConsentScreen }];
export const basicInfoRoutes = [{ name: 'BasicInfo', component: BasicInfoScreen }];
