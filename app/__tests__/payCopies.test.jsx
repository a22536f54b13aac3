import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { fileFromBytes } from '../services/files/deviceFiles';
import { pdf, renderApp } from './support';

/** A document on the phone that no viewer will ever release, as a crash leaves it. */
function strandedCopy() {
  const { bytes, mediaType } = pdf({ text: 'Net pay' });
  const copy = new File(fileFromBytes(new Uint8Array(bytes), { name: 'P60 2026-27.pdf', mediaType }).uri);
  expect(copy.exists).toBe(true);
  return copy;
}

test('a copy that a crash left is swept at launch, and any other at sign-out', async () => {
  const fromLastRun = strandedCopy();
  await renderApp({ path: '/account' });
  const signOut = await screen.findByRole('button', { name: 'Sign out' });
  expect(fromLastRun.exists).toBe(false);

  const fromThisRun = strandedCopy();
  fireEvent.press(signOut);
  await waitFor(() => expect(fromThisRun.exists).toBe(false));
});
