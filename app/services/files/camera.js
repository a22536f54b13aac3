import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

export const mayUseCamera = async () => (await requestCameraPermissionsAsync()).granted;

export const CAMERA_REMEDY = {
  instructions: 'Allow the camera in Settings, then try again.',
  action: { title: 'Open Settings', onPress: () => Linking.openSettings() },
};
