import { memo, useState } from 'react';
import { isDecimal } from '../../../core/common/money';
import { marksOf, readFigure } from '../../utils/claimsFigures';
import { TextField } from '../common';
import { SIGNED_KEYPAD } from '../common/NumberField';

const MARKS = marksOf();
const MAX_LENGTH = 30;

const inLocalForm = (text) => (isDecimal(text) && MARKS.decimal === ',' ? text.replace('.', ',') : text);

/** A NumberField for figures that decide a payment: it never guesses what "1,234" means. */
function FigureField({ value, onChange, isRate, signed, hint, error, ...rest }) {
  const [typed, setTyped] = useState('');
  const read = (text) => readFigure(text, MARKS, { isRate });
  const text = value ?? '';
  const shown = read(typed).text === text ? typed : inLocalForm(text);
  const { note, question } = read(shown);

  const change = (nextTyped) => {
    setTyped(nextTyped);
    onChange(read(nextTyped).text);
  };
  return (
    <TextField
      value={shown}
      onChange={change}
      hint={note ?? hint}
      error={error && (question ?? error)}
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      maxLength={MAX_LENGTH}
      autoCorrect={false}
      {...rest}
    />
  );
}

export default memo(FigureField);
