import { ScrollView } from 'react-native';
import { SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import { ScrollingContext } from './contexts';
import Row from './Row';
import { SCROLL_PROPS } from './scrolling';
import Stack from './Stack';

// Fills a `<Screen scroll={false}>`: the list (children) with `detail` beside it at desktop width.
// A phone shows the list alone, so there a row navigates to the detail's own screen.
// A `detail` with a new `key` starts at the top.
export default function MasterDetail({ detail, children }) {
  const { isWide } = useLayout();
  return (
    <Row grow gap="xxl" align="stretch">
      <Stack style={{ flex: 2 }}>{children}</Stack>
      {isWide && !!detail && (
        <ScrollView key={detail.key} {...SCROLL_PROPS} style={{ flex: 3 }}>
          <ScrollingContext value>
            <Stack style={{ paddingBottom: SPACING.xxxl }}>{detail}</Stack>
          </ScrollingContext>
        </ScrollView>
      )}
    </Row>
  );
}
