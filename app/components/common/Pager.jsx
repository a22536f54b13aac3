import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

// Steps through months, weeks or years: `unit` names the buttons. Leave a handler out to disable that side.
export default function Pager({ title, unit, onPrevious, onNext }) {
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        variant="outline"
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Text variant="heading" align="center" aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        variant="outline"
        disabled={!onNext}
        onPress={onNext}
      />
    </Row>
  );
}
