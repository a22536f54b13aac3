import { memo, useState } from 'react';
import { Platform } from 'react-native';
import { hasAmbiguousComma, toDecimalText } from '../../utils/numberText';
import TextField from './TextField';

// The number pads of iOS and of phone browsers have no minus sign.
export const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  web: 'default',
});

// Shows what was typed and reports a decimal string, so '12,5' arrives as '12.5'. Money is sent as it is; for a
// number use `toNumber` from utils/numberText. `integer` and `signed` choose the keypad.
function NumberField({ value, onChange, integer = false, signed = false, hint, ...rest }) {
  const [typed, setTyped] = useState('');
  const text = String(value ?? '');
  const shown = toDecimalText(typed) === text ? typed : text;
  const keypad = integer ? 'number-pad' : 'decimal-pad';

  const change = (nextTyped) => {
    setTyped(nextTyped);
    onChange(toDecimalText(nextTyped));
  };
  return (
    <TextField
      value={shown}
      onChange={change}
      hint={hasAmbiguousComma(shown) ? `Read as ${text}. For thousands, leave out the comma.` : hint}
      keyboardType={signed ? SIGNED_KEYPAD : keypad}
      autoCorrect={false}
      {...rest}
    />
  );
}

export default memo(NumberField);
