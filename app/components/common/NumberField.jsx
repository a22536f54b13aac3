import { memo, useState } from 'react';
import { Platform } from 'react-native';
import { currencyDigits } from '../../../core/common/currencies';
import { marksOf, readNumber, showNumber } from '../../utils/numberText';
import TextField from './TextField';

const MARKS = marksOf();
const MAX_LENGTH = 30;

// The number pads of iOS and of phone browsers have no minus sign.
const SIGNED_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', web: 'default' });

function maxDecimalsOf({ integer, currency, precise }) {
  if (integer) return 0;
  if (precise) return Infinity;
  return currency ? currencyDigits(currency) : undefined;
}

// Shows what was typed and reports a decimal string, so '12,5' arrives as '12.5'. Money is sent as it is; for a
// number use `toNumber` from utils/numberText. What the field holds decides how "1,234" is read: an `integer`, an
// amount of a `currency`, or a `precise` figure such as a rate or a latitude. `signed` offers a minus sign.
function NumberField({ value, onChange, integer, currency, precise, signed, hint, error, ...rest }) {
  const [typed, setTyped] = useState('');
  const format = {
    marks: MARKS,
    isMoney: Boolean(currency),
    maxDecimals: maxDecimalsOf({ integer, currency, precise }),
  };
  const current = String(value ?? '');
  const { text, question } = showNumber(current, MARKS);
  const reading = readNumber(typed, format);
  const isAsTyped = reading.value === current;
  const keypad = integer ? 'number-pad' : 'decimal-pad';

  const change = (nextTyped) => {
    setTyped(nextTyped);
    onChange(readNumber(nextTyped, format).value);
  };
  return (
    <TextField
      value={isAsTyped ? typed : text}
      onChange={change}
      hint={question || (isAsTyped && reading.note) || hint}
      error={error && (question ?? error)}
      keyboardType={signed ? SIGNED_KEYPAD : keypad}
      maxLength={MAX_LENGTH}
      autoCorrect={false}
      {...rest}
    />
  );
}

export default memo(NumberField);
