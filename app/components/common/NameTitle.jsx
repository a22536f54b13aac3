import Text from './Text';

// Past these lengths a name at title size breaks inside a word, or takes three lines, on a phone.
const isLong = (name) => name.length > 32 || /[^\s-]{15}/.test(name);

// A person's name at the head of a screen.
export default function NameTitle({ name, ...rest }) {
  return (
    <Text variant={isLong(name) ? 'heading' : 'title'} maxFontSizeMultiplier={1.5} {...rest}>
      {name}
    </Text>
  );
}
