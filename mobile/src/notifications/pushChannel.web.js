import { createMemoryPushChannel } from './memoryPushChannel';

// A browser has no native device token.
export const pushChannel = createMemoryPushChannel();
