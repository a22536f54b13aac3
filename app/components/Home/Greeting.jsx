import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SPACING } from '../../constants';
import useClockReading from '../../hooks/useClockReading';
import useCompanyTime from '../../hooks/useCompanyTime';
import useSession from '../../hooks/useSession';
import { formatDay } from '../../utils/format';
import { Avatar, Badge, Card, IconButton, NameTitle, Row, Stack, Text } from '../common';

const CORNER = { position: 'absolute', top: -SPACING.xs, end: -SPACING.xxs, pointerEvents: 'none' };

function greetingAt(hour) {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export default function Greeting({ unreadNotices }) {
  const navigation = useNavigation();
  const { employee, company, hasConsole } = useSession();
  const { today } = useCompanyTime();
  const greeting = useClockReading(() => greetingAt(new Date().getHours()));
  return (
    <Card style={{ marginTop: SPACING.sm }}>
      <Row>
        <Avatar name={employee.fullName} size={48} />
        <Stack grow gap="xxs">
          <Text variant="label" tone="secondary">
            {greeting}
          </Text>
          <NameTitle name={employee.fullName} level={1} />
          <Text variant="caption" tone="secondary">
            {`${formatDay(today)} · ${company.name}`}
          </Text>
        </Stack>
        <Row gap="none">
          <View>
            <IconButton
              icon="notifications-outline"
              label={unreadNotices > 0 ? `Inbox: ${unreadNotices} unread` : 'Inbox'}
              variant="outline"
              onPress={() => navigation.navigate('Inbox')}
            />
            <View aria-hidden style={CORNER}>
              <Badge count={unreadNotices} />
            </View>
          </View>
          {hasConsole && (
            <IconButton
              icon="options-outline"
              label="Manage the company"
              variant="outline"
              onPress={() => navigation.navigate('AdminConsole')}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}
