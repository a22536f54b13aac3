import { ScrollView } from 'react-native';
import { SCROLL_PROPS } from './scrolling';

// A browser scrolls to whatever takes the focus.
export default function ScrollArea(props) {
  return <ScrollView {...SCROLL_PROPS} {...props} />;
}
