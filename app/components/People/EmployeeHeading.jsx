import { standingOf } from '../../utils/peopleWording';
import { Avatar, Card, Row, Stack, StatusPill, Text } from '../common';

export default function EmployeeHeading({ employee }) {
  const standing = standingOf(employee);
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={employee.fullName} size={56} />
        <Stack grow gap="xs">
          <Text variant="title" level={2}>
            {employee.fullName}
          </Text>
          <Text tone="secondary" selectable>
            {employee.email ?? `Signs in with the number ${employee.employeeNumber}`}
          </Text>
          {!!standing && <StatusPill {...standing} />}
        </Stack>
      </Row>
    </Card>
  );
}
