import { FEED_TITLES } from '../../../core/notices/rules/feeds';
import { Card, IconButton, ListRow, QueryList, Screen, Section, Sheet, Text } from '../../components/common';
import FeedAddress from '../../components/Notices/FeedAddress';
import useCalendarFeeds from '../../hooks/notices/useCalendarFeeds';
import useCompanyTime from '../../hooks/useCompanyTime';
import { formatInstant } from '../../utils/format';

const SCOPES = {
  me: { icon: 'person-outline', subtitle: 'Only your own days off' },
  team: { icon: 'people-outline', subtitle: 'You, your manager, your peers and your reports' },
  company: { icon: 'business-outline', subtitle: 'The whole company' },
};

export default function CalendarFeeds() {
  const { query, scopes, address, closeAddress, create, revoke } = useCalendarFeeds();
  const { utcOffsetMinutes } = useCompanyTime();

  const renderFeed = ({ id, scope, createdAt }) => (
    <ListRow
      icon={SCOPES[scope].icon}
      title={FEED_TITLES[scope]}
      subtitle={`Made ${formatInstant(createdAt, utcOffsetMinutes)}`}
      actions={
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={`Revoke ${FEED_TITLES[scope]}`}
          onPress={() => revoke(id)}
        />
      }
    />
  );

  return (
    <Screen width="form" gap="xxl">
      <Text tone="secondary">
        A feed puts approved leave and holidays in your calendar app. It shows who is away and when, never the
        type or the reason.
      </Text>
      <Section title="Make a feed">
        <Card divided>
          {scopes.map((scope) => (
            <ListRow
              key={scope}
              {...SCOPES[scope]}
              tone="accent"
              title={FEED_TITLES[scope]}
              onPress={() => create(scope)}
            />
          ))}
        </Card>
      </Section>
      <Section title="Your feeds">
        <QueryList
          query={query}
          renderItem={renderFeed}
          empty={{
            compact: true,
            icon: 'calendar-outline',
            title: 'No feeds yet',
            message: 'Choose one above to get its address.',
          }}
        />
      </Section>
      <Sheet visible={!!address} title="Your feed’s address" onClose={closeAddress}>
        <FeedAddress key={address} address={address} />
      </Sheet>
    </Screen>
  );
}
