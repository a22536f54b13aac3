import { Linking, Platform } from 'react-native';
import { showToast } from '../../utils/toast';
import { serverUrl } from '../api/client';
import saveFile from './saveFile';

const saveWithBrowser = (uri) => (Platform.OS === 'web' ? saveFile({ uri, name: '' }) : Linking.openURL(uri));

/** Hands the link that a request answers to the browser, since its file may be far too large for the app's memory. */
export default function saveLinked(request) {
  return request
    .unwrap()
    .then(({ url }) => saveWithBrowser(serverUrl() + url))
    .catch(({ message }) => showToast({ tone: 'danger', title: 'Nothing was exported', message }));
}
