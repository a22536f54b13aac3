import { useWindowDimensions } from 'react-native';
import { WIDTH } from '../constants';

export default function useLayout() {
  const { width } = useWindowDimensions();
  return { isWide: width >= WIDTH.breakpoint, width };
}
