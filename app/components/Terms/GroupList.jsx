import { Button, ListRow, QueryList, Screen, Text } from '../common';

// The screen of regions, departments or schedules. `onOpen(group)` edits one, and `onOpen()` adds one.
export default function GroupList({ query, what, icon, describe, purpose, onOpen, children }) {
  const add = { title: `Add a ${what}`, icon: 'add', onPress: () => onOpen() };
  const hasAny = query.data?.length > 0;
  return (
    <Screen scroll={false} width="form" footer={hasAny && <Button {...add} />}>
      <QueryList
        query={query}
        sectionOf={({ active }) => (active ? '' : 'Retired')}
        renderItem={(group) => (
          <ListRow
            icon={icon}
            tone={group.active ? 'accent' : 'neutral'}
            title={group.name}
            subtitle={describe(group)}
            onPress={() => onOpen(group)}
          />
        )}
        footer={
          hasAny && (
            <Text variant="label" tone="secondary">
              {`To give people a ${what}, select them under Employees.`}
            </Text>
          )
        }
        empty={{ icon, title: `No ${what}s yet`, message: purpose, action: add }}
      />
      {children}
    </Screen>
  );
}
