import { createSessionStore } from '../sync/sessionStore';
import { device } from './device';

export const session = createSessionStore(device);
