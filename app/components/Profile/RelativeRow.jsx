import { SECTION_FIELDS } from '../../../core/profile/rules';
import { dotted } from '../../utils/format';
import { showField } from '../../utils/profile';
import { Avatar, ListRow } from '../common';

export const describeRelative = (section, row) =>
  dotted(SECTION_FIELDS[section].map((field) => field !== 'name' && showField(section, field, row[field])));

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
