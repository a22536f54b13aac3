// Follows expo-secure-store: its checks of keys and values, and a keychain that may throw at any call.
import { failIfBroken, phone } from './device';

function open(call, key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  failIfBroken(call);
  return phone.keychain;
}

export default {
  getItemAsync: async (key) => open('getItemAsync', key).get(key) ?? null,
  async setItemAsync(key, value) {
    if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
    open('setItemAsync', key).set(key, value);
  },
  async deleteItemAsync(key) {
    open('deleteItemAsync', key).delete(key);
  },
};
