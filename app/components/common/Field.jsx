import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

// A label above a control, and its error or hint below. `noteId` and `frameRef` come from useField.
export default function Field({ label, required, error, hint, noteId, frameRef, style, children }) {
  return (
    <Stack ref={frameRef} gap={6} style={style}>
      {!!label && (
        <Row gap="xxs" align="flex-start">
          <Text variant="label" tone="secondary">
            {label}
          </Text>
          {!!required && (
            <Text aria-hidden variant="label" tone="accent">
              *
            </Text>
          )}
        </Row>
      )}
      {children}
      {!!error && (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle" size="sm" tone="danger" style={{ marginTop: 1 }} />
          <Text id={noteId} role="alert" aria-live="polite" variant="label" tone="danger">
            {error}
          </Text>
        </Row>
      )}
      {!error && !!hint && (
        <Text id={noteId} variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
