import { useWindowDimensions } from 'react-native';
import TEXT_SCALE from './textScale';

// How many times its usual size text is drawn, at least 1, for room that must grow with it.
export default function useTextScale() {
  return Math.max(useWindowDimensions().fontScale, TEXT_SCALE);
}
