import { NumberField } from '../common';

export default function FigureField({ isRate, ...rest }) {
  return <NumberField precise={isRate} {...rest} />;
}
