import AsyncStorage from '@react-native-async-storage/async-storage';
import employeeStore from '../services/offline/employeeStore';

const store = employeeStore('e1', 'queue');

beforeEach(() => AsyncStorage.clear());

test('shows nothing of another employee or collection', async () => {
  await store.write('a', { n: 1 });
  expect(await employeeStore('e1', 'queue').list()).toEqual([{ name: 'a', value: { n: 1 } }]);
  expect(await employeeStore('e', 'queue').list()).toEqual([]);
  expect(await employeeStore('e1', 'drafts').read('a')).toBeNull();
});

test('a failed write rejects, and later ones still work', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await expect(store.write('a', 1)).rejects.toThrow('disk full');
  await store.write('a', 2);
  expect(await store.read('a')).toBe(2);
});

test('writes nothing after a failed read', async () => {
  await store.write('a', ['punch']);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('busy'));
  await expect(store.update('a', (list) => [...(list ?? []), 'next'])).rejects.toThrow('busy');
  expect(await store.read('a')).toEqual(['punch']);
});

test('parallel updates all count', async () => {
  await Promise.all(Array.from({ length: 20 }, () => store.update('count', (count) => count + 1)));
  expect(await store.read('count')).toBe(20);
});

test('refuses a value that Android could not read back, and keeps the old one', async () => {
  await store.write('a', 'small');
  await expect(store.write('a', 'x'.repeat(700_000))).rejects.toThrow('too large');
  expect(await store.read('a')).toBe('small');
});
