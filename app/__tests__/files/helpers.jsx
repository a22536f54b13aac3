import { render } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Provider } from 'react-redux';
import { startSession } from '../../redux/session';
import { connect, createAppStore } from '../../redux/store';
import { startStandIn } from '../support';

const namesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? namesIn(entry) : entry.name));

export const keptNames = () => namesIn(new Directory(Paths.document));
export const temporaryNames = () => namesIn(new Directory(Paths.cache));

let disconnect;
afterEach(() => disconnect?.());

/** Signs the seeded employee in without the app's screens. `show` renders one part for them. */
export async function startAsEmployee() {
  const standIn = await startStandIn();
  const store = createAppStore();
  disconnect = connect(store);
  await store.dispatch(startSession(standIn.employee.session));
  return {
    ...standIn,
    show: (part) => render(<Provider store={store}>{part}</Provider>),
    countOf: (start) => standIn.requests.filter((request) => request.startsWith(start)).length,
  };
}
