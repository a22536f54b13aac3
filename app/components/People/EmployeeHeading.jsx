import { standingOf } from '../../utils/peopleWording';
import { Avatar, Card, Row, Stack, StatusPill, Text } from '../common';

export default function EmployeeHeading({ employee }) {
  const standing = standingOf(employee);
  const signIn = employee.email ?? `Signs in with the number ${employee.employeeNumber}`;
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={employee.fullName} size={56} />
        <Stack grow gap="xs">
          <Text variant="title" level={2}>
            {employee.fullName}
          </Text>
          <Text tone="secondary" selectable>
            {employee.erasedAt ? 'Only their dates and totals are kept.' : signIn}
          </Text>
          {!!standing && <StatusPill {...standing} />}
        </Stack>
      </Row>
    </Card>
  );
}
