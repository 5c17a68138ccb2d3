import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Header } from './Header';
import { Screen } from './Screen';

/** A `Screen` over the current one; mount it to open it. Other props go to the `Screen`. */
export function FullScreenModal({ title, onClose, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'slide'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen
        header={<Header title={title} backLabel={t('actions.close')} onBack={onClose} />}
        {...screenProps}
      />
    </Modal>
  );
}
