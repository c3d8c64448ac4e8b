import { createSessionStore } from '../stores/sessionStore';
import { device } from './device';

export const session = createSessionStore(device);
