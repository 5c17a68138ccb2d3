import * as Linking from 'expo-linking';

import { i18n } from '../../i18n';
import { showAlert } from '../ui';

/** Opens a `tel:`, `mailto:` or web `url`. Where no app handles it, shows `address` to copy. */
export async function openLink(url, address) {
  try {
    await Linking.openURL(url);
  } catch {
    await showAlert({ title: address, message: i18n.t('safety:contact.noApp') });
  }
}
