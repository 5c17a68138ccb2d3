import Constants from 'expo-constants';

import { phoneAdapters } from '../src/adapters';
import { getDevApiUrl } from './apiUrl';

const [hostname] = Constants.expoConfig.hostUri.split(':');

export const adapters = { ...phoneAdapters, apiUrl: getDevApiUrl(hostname) };
