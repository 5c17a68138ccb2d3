import { AboutScreen } from './AboutScreen';
import { CreditsScreen } from './CreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { FontSizeScreen } from './FontSizeScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

/** Also open to members who are suspended or have not finished joining. */
export const accountDeletionRoutes = [{ name: 'DeleteAccount', component: DeleteAccountScreen }];

export const settingsRoutes = [
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'FontSize', component: FontSizeScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Credits', component: CreditsScreen },
  ...accountDeletionRoutes,
];
