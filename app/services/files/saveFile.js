import { shareAsync } from 'expo-sharing';
import { failAs } from './fileError';

export default ({ uri, name, mediaType }) =>
  shareAsync(uri, { mimeType: mediaType, dialogTitle: name }).catch(failAs('not_shared'));
