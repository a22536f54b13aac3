import AsyncStorage from '@react-native-async-storage/async-storage';
import createSignal from '../../utils/createSignal';
import { askToKeepStorage } from '../browser';
import watchOtherTabs from './otherTabs';

// Android writes a larger entry without complaint, and then cannot read it.
const MAX_ENTRY_CHARACTERS = 600_000;

const changed = createSignal();
let lastTurn = Promise.resolve();

// One operation at a time, so that each sees the writes asked for before it.
function inTurn(operation) {
  const result = lastTurn.then(operation);
  lastTurn = result.catch(() => {});
  return result;
}

/**
 * One employee's durable collection of named JSON values, such as 'drafts'. It outlasts a restart, a 401 and
 * sign-out. Each value is its own storage entry, and every method rejects when the storage fails.
 */
export default function employeeStore(employeeId, collection) {
  const prefix = `employee/${employeeId}/${collection}/`;

  const get = async (name) => JSON.parse(await AsyncStorage.getItem(prefix + name));

  async function put(name, value) {
    const text = JSON.stringify(value ?? null);
    if (text.length > MAX_ENTRY_CHARACTERS) throw new Error('This is too large to keep on the device.');
    await (text === 'null'
      ? AsyncStorage.removeItem(prefix + name)
      : AsyncStorage.setItem(prefix + name, text));
    askToKeepStorage();
    changed.emit(prefix + name);
    return value;
  }

  return {
    /** Resolves to the value, or to null when there is none. */
    read: (name) => inTurn(() => get(name)),
    /** Resolves once the value is stored. */
    write: (name, value) => inTurn(() => put(name, value)),
    /** Stores `change(current)`; null removes the entry. After undefined or a failed read nothing is written. */
    update: (name, change) =>
      inTurn(async () => {
        const value = change(await get(name));
        return value === undefined ? value : put(name, value);
      }),
    remove: (name) => inTurn(() => put(name, null)),
    /** Resolves to `[{name, value}]`, sorted by name: every entry, or those whose names start with `start`. */
    list: (start = '') =>
      inTurn(async () => {
        const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + start)).sort();
        const pairs = keys.length ? await AsyncStorage.multiGet(keys) : [];
        return pairs
          .filter(([, text]) => text !== null)
          .map(([key, text]) => ({ name: key.slice(prefix.length), value: JSON.parse(text) }));
      }),
    /** Calls the listener with the entry's name after each write, in any tab. Returns the function that removes it. */
    subscribe(listener) {
      const onWrite = (key) => key.startsWith(prefix) && listener(key.slice(prefix.length));
      const stops = [changed.listen(onWrite), watchOtherTabs(onWrite)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
