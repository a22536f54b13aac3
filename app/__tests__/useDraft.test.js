import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { Provider } from 'react-redux';
import useDraft, { useDrafts } from '../hooks/useDraft';
import { sessionSlice } from '../redux/session';
import { createAppStore } from '../redux/store';

async function openAs(id, useHook) {
  const store = createAppStore();
  store.dispatch(sessionSlice.actions.started({ employee: { id } }));
  const { result } = renderHook(useHook, {
    wrapper: (props) => createElement(Provider, { store, ...props }),
  });
  await waitFor(() => expect(result.current.isLoading).toBe(false), { timeout: 30_000 });
  return result;
}

const useLeaveDraft = () => useDraft('leave/new');

beforeEach(() => AsyncStorage.clear());

test('a draft reopens for its employee alone, and lists follow it', async () => {
  const list = await openAs('ada', () => useDrafts('leave/'));
  const form = await openAs('ada', useLeaveDraft);
  await act(() => form.current.save({ reason: 'Trip' }));

  await waitFor(() => expect(list.current.drafts).toMatchObject([{ values: { reason: 'Trip' } }]));
  expect((await openAs('ada', useLeaveDraft)).current.draft).toEqual({ reason: 'Trip' });
  expect((await openAs('eli', useLeaveDraft)).current.draft).toBeNull();

  await act(() => form.current.discard());
  await waitFor(() => expect(list.current.drafts).toEqual([]));
});

test('a draft that could not be read is not replaced', async () => {
  await (await openAs('ada', useLeaveDraft)).current.save({ reason: 'Trip' });

  AsyncStorage.getItem.mockRejectedValueOnce(new Error('busy'));
  const blind = await openAs('ada', useLeaveDraft);
  await expect(blind.current.save({ reason: '' })).rejects.toThrow('could not be opened');
  expect((await openAs('ada', useLeaveDraft)).current.draft).toEqual({ reason: 'Trip' });
});
