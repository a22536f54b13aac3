import useSession from '../../hooks/useSession';
import { NumberField } from '../common';

// An amount or a number of days, by a flow's `measure`.
export default function FigureField({ measure, ...props }) {
  const { currency } = useSession().company;
  return (
    <NumberField
      {...(measure === 'money' ? { currency, suffix: currency } : { suffix: 'days' })}
      {...props}
    />
  );
}
