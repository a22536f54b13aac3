import { SECTION_FIELDS } from '../../../core/profile/rules';
import { showField } from '../../utils/profile';
import { Avatar, ListRow } from '../common';

export const describeRelative = (section, row) =>
  SECTION_FIELDS[section]
    .filter((field) => field !== 'name' && row[field])
    .map((field) => showField(section, field, row[field]))
    .join(' · ');

export default function RelativeRow({ section, row, ...rest }) {
  return (
    <ListRow
      leading={<Avatar name={row.name} tone="neutral" />}
      title={row.name}
      subtitle={describeRelative(section, row)}
      {...rest}
    />
  );
}
