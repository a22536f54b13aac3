import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import fileError from './fileError';

export async function withCamera(launch) {
  if (!(await requestCameraPermissionsAsync()).granted) throw fileError('camera_denied');
  return launch();
}

export const CAMERA_REMEDY = {
  instructions: 'Allow the camera in Settings, then try again.',
  action: { title: 'Open Settings', onPress: () => Linking.openSettings() },
};
