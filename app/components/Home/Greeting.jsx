import { useNavigation } from '@react-navigation/native';
import useCompanyTime from '../../hooks/useCompanyTime';
import useSession from '../../hooks/useSession';
import { formatDay } from '../../utils/format';
import { Avatar, Card, IconButton, Row, Stack, Text } from '../common';

function greetingAt(hour) {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export default function Greeting() {
  const navigation = useNavigation();
  const { employee, company, isAdmin } = useSession();
  const { today } = useCompanyTime();
  return (
    <Card>
      <Row>
        <Avatar name={employee.fullName} size={48} />
        <Stack grow gap="xxs">
          <Text variant="label" tone="secondary">
            {greetingAt(new Date().getHours())}
          </Text>
          <Text variant="title" level={1}>
            {employee.fullName}
          </Text>
          <Text variant="caption" tone="secondary">
            {`${formatDay(today)} · ${company.name}`}
          </Text>
        </Stack>
        {isAdmin && (
          <IconButton
            icon="options-outline"
            label="Manage the company"
            variant="outline"
            onPress={() => navigation.navigate('AdminConsole')}
          />
        )}
      </Row>
    </Card>
  );
}
