import { deliveryPill } from '../../utils/pay';
import { Avatar, ListRow, Row, StatusPill } from '../common';
import useCompanyTime from '../../hooks/useCompanyTime';
import { dotted, formatInstant } from '../../utils/format';

export default function DeliveryRow({ person, onPress }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const standing = person.documents.filter(({ withdrawnAt, superseded }) => !withdrawnAt && !superseded);
  const telling = standing.find(({ openedAt }) => !openedAt) ?? standing[0];
  const details = [
    person.employeeNumber ?? person.email,
    standing.length > 1 && `${standing.length} documents`,
    formatInstant(telling?.openedAt, utcOffsetMinutes),
  ];

  return (
    <ListRow
      leading={<Avatar name={person.fullName} />}
      title={person.fullName}
      subtitle={dotted(details)}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        <StatusPill
          {...(telling ? deliveryPill(telling) : { label: 'Missing', tone: 'danger', icon: 'alert-circle' })}
        />
        {person.needsPaper && <StatusPill label="Needs paper" tone="warning" icon="print" />}
      </Row>
    </ListRow>
  );
}
