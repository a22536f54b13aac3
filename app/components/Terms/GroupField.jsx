import { SelectField } from '../common';

// Chooses among regions, departments or schedules. A company that has none sees nothing.
export default function GroupField({ groups, value, placeholder = 'None', ...props }) {
  const options = groups
    .filter(({ id, active }) => active || id === value)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0) return null;
  return <SelectField options={options} value={value} placeholder={placeholder} {...props} />;
}
