import * as SecureStore from 'expo-secure-store';

const KEY = 'leave-claims.token';
// Kept out of backups, so that a restored phone signs in for itself.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const NOT_STORED = 'This phone could not store your sign-in securely. Try again, or restart the phone.';

export default {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) =>
    SecureStore.setItemAsync(KEY, token, OPTIONS).catch(() => Promise.reject(new Error(NOT_STORED))),
  // A token that stays behind is never used: `resumeSession` finds no session that it belongs to.
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS).catch(() => {}),
};
