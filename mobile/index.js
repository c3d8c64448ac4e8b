import { registerRootComponent } from 'expo';
import App from './App';
import { keepAppOffline } from './src/services/offlineShell';
import { session } from './src/services/session';

session.start();
keepAppOffline();
registerRootComponent(App);
