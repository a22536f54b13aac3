import { useSitesQuery } from '../../services/api/attendance';
import { MultiChoiceField } from '../common';

export default function SitesField({ value, ...props }) {
  const { data: sites = [] } = useSitesQuery();
  const options = sites
    .filter(({ id, active }) => active || value.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0) return null;
  return (
    <MultiChoiceField
      label="Sites"
      hint="With none chosen, every site is theirs."
      options={options}
      value={value}
      {...props}
    />
  );
}
