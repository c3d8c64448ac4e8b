import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { extra, hostUri } = Constants.expoConfig;

// The web build is served by the server itself. In development, the server is on the bundler's machine.
const servedByServer = Platform.OS === 'web' && !__DEV__;
const developmentUrl = `http://${hostUri?.replace(/:\d+$/, '') ?? 'localhost'}:3000`;

export const API_URL = servedByServer ? '' : (extra.apiUrl ?? developmentUrl);
