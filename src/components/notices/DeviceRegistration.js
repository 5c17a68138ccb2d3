import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/connection';
import { useAdapters } from '../../context/adapters';
import { createId } from '../../utils/ids';

const DEVICE_TOKEN_KEY = 'doran.deviceToken';

/** Without a push vendor, the device token is a random id of this installation. */
async function getDeviceToken() {
  const token = (await AsyncStorage.getItem(DEVICE_TOKEN_KEY)) ?? createId();
  await AsyncStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

/** Registers this device with the `PushGateway` on mount and after each reconnect. */
export function DeviceRegistration() {
  const { pushGateway } = useAdapters();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    getDeviceToken()
      .then(pushGateway.register)
      .catch((error) => console.warn(`Device registration failed with code ${error.code}.`));
  }, [pushGateway, isOnline]);

  return null;
}
