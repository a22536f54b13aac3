import { shareAsync } from 'expo-sharing';

export default ({ uri, name, mediaType }) => shareAsync(uri, { mimeType: mediaType, dialogTitle: name });
