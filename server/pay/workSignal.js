import { EventEmitter } from 'node:events';

/** Emits `work` when a request has left some, so that this process need not wait for its next look. */
export const workSignal = new EventEmitter().setMaxListeners(0);
