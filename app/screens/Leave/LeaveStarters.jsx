import { newType } from '../../../core/leave/rules/policy';
import { Banner, Card, ListRow, QueryView, Screen, Section } from '../../components/common';
import { useLeaveTypesQuery } from '../../services/api/leave';
import { STARTER_SETS } from '../../utils/leaveStarters';
import { describeType } from '../../utils/leaveText';

function Starter({ starter: { countsAgainst, ...fields }, types, onPress }) {
  const has = (name) => types.some((type) => type.name === name);
  const isReady = !countsAgainst || has(countsAgainst);
  return (
    <ListRow
      icon={has(fields.name) ? 'checkmark' : 'add'}
      tone={has(fields.name) ? 'success' : undefined}
      title={fields.name}
      subtitle={
        isReady
          ? describeType(newType(fields))
          : `Add ${countsAgainst} first, since these days count against it.`
      }
      onPress={isReady ? onPress : undefined}
    />
  );
}

export default function LeaveStarters({ navigation }) {
  const query = useLeaveTypesQuery();

  return (
    <Screen width="form">
      <Banner
        title="These are starting points, not legal advice"
        message="Each opens for you to edit. Check it against your contracts and the law where your people work."
      />
      <QueryView query={query}>
        {(types) =>
          STARTER_SETS.map(({ title, starters }) => (
            <Section key={title} title={title}>
              <Card divided>
                {Object.entries(starters).map(([key, starter]) => (
                  <Starter
                    key={key}
                    starter={starter}
                    types={types}
                    onPress={() => navigation.navigate('LeaveTypeForm', { starter: key })}
                  />
                ))}
              </Card>
            </Section>
          ))
        }
      </QueryView>
    </Screen>
  );
}
