import createSignal from '../utils/createSignal';

const signedOut = createSignal();

/** Calls the listener whenever a session ends, by choice or by a 401. Returns the function that removes it. */
export const onSignOut = signedOut.listen;

export const announceSignOut = signedOut.emit;
