import { useCallback, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { SPACING } from '../../constants';
import { RevealContext } from './contexts';
import { SCROLL_PROPS } from './scrolling';

const MARGIN = SPACING.xxxl;

// A ScrollView for forms. A phone scrolls neither to a picker with an error, nor to a field that the keyboard
// has pushed behind the footer.
export default function ScrollArea({ children, ...props }) {
  const scroller = useRef();
  const content = useRef();
  const inView = useRef({ top: 0, height: 0 });

  const reveal = useCallback((view) => {
    view?.measureLayout(content.current, (left, top, width, height) => {
      const toShowBottom = top + height + MARGIN - inView.current.height;
      const y = Math.max(Math.min(Math.max(inView.current.top, toShowBottom), top - MARGIN), 0);
      if (y !== inView.current.top) scroller.current.scrollTo({ y });
    });
  }, []);

  const onLayout = ({ nativeEvent: { layout } }) => {
    const hasShrunk = layout.height < inView.current.height;
    inView.current.height = layout.height;
    if (hasShrunk) reveal(TextInput.State.currentlyFocusedInput());
  };
  const onScroll = ({ nativeEvent }) => {
    inView.current.top = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      {...SCROLL_PROPS}
      {...{ onLayout, onScroll }}
      ref={scroller}
      innerViewRef={content}
      {...props}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
