import { memo } from 'react';
import OptionGroup from './OptionGroup';

// Any of `options`, each `{value, label, description?, disabled?}`. `value` is an array.
function MultiChoiceField({ value, onChange, ...props }) {
  const chosen = value ?? [];
  const isChecked = (option) => chosen.includes(option);
  const toggle = (option) =>
    onChange(isChecked(option) ? chosen.filter((other) => other !== option) : [...chosen, option]);
  return <OptionGroup role="checkbox" isChecked={isChecked} onPick={toggle} {...props} />;
}

export default memo(MultiChoiceField);
