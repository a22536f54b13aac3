import { FlashList } from '@shopify/flash-list';

export default function VirtualList(props) {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
