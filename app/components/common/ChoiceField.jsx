import { memo } from 'react';
import OptionGroup from './OptionGroup';

// One of a few `options`, each `{value, label, description?, disabled?}`. For many, use SelectField.
function ChoiceField({ value, onChange, ...props }) {
  return <OptionGroup role="radio" isChecked={(option) => option === value} onPick={onChange} {...props} />;
}

export default memo(ChoiceField);
