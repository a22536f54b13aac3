import { SPACING } from '../../constants';
import { FLAGS } from '../../utils/attendance';
import { Row, StatusPill } from '../common';

// A pill for each flag, after any `lead` pill of the caller's own, given as StatusPill's props.
export default function Flags({ flags, lead }) {
  if (flags.length === 0 && !lead) return null;
  return (
    <Row wrap gap="xs" style={{ marginTop: SPACING.xs }}>
      {!!lead && <StatusPill {...lead} />}
      {flags.map((flag) => (
        <StatusPill key={flag} status={flag} {...FLAGS[flag]} />
      ))}
    </Row>
  );
}
