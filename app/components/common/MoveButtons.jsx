import IconButton from './IconButton';

// Up and down for the entry at `index` of `count`, which they call `name`. `onMove(from, to)` gets both places.
export default function MoveButtons({ name, index, count, onMove }) {
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
}
