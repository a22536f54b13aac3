import { isValidElement } from 'react';
import { SPACING } from '../../constants';
import Button from './Button';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import useTextScale from './useTextScale';

// With less room than this for the heading, the action drops below it.
const WORDS_WIDTH = 100;
// The button keeps its full target without pushing the heading away from its content.
const ACTION = { marginVertical: -SPACING.md, marginEnd: -SPACING.sm };

// `action` is Button's props, such as `{title, onPress}`, or an element.
export default function Section({ title, description, action, gap = 'md', style, children }) {
  const words = { flexGrow: 1, flexShrink: 1, flexBasis: WORDS_WIDTH * useTextScale() };
  return (
    <Stack gap={gap} style={style}>
      <Row wrap>
        <Stack gap="xxs" style={words}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {!!description && (
            <Text variant="label" tone="secondary">
              {description}
            </Text>
          )}
        </Stack>
        {isValidElement(action) || !action ? (
          action
        ) : (
          <Button variant="plain" size="small" style={ACTION} {...action} />
        )}
      </Row>
      {children}
    </Stack>
  );
}
