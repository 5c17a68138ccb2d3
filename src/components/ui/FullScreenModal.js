import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Header } from './Header';
import { Screen } from './Screen';
import { ToastHost } from './ToastHost';

/** A `Screen` over the current one; mount it to open it. Other props go to the `Screen`. */
export function FullScreenModal({ title, closeLabel, onClose, ...screenProps }) {
  const { t } = useTranslation();
  const backLabel = closeLabel ?? t('actions.close');
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'slide'}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* The modal covers the tab bar, so its content needs the bottom inset. */}
      <BottomTabBarHeightContext value={undefined}>
        <Screen
          header={<Header title={title} backLabel={backLabel} onBack={onClose} />}
          {...screenProps}
        />
      </BottomTabBarHeightContext>
      <ToastHost />
    </Modal>
  );
}
