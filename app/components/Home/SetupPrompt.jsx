import { useNavigation } from '@react-navigation/native';
import { checklistOf } from '../../utils/homeSetup';
import { Card, ListRow, ProgressBar } from '../common';

// Leads a new admin from Home to the checklist, and from there to adding the staff.
export default function SetupPrompt({ setup }) {
  const navigation = useNavigation();
  const checklist = checklistOf(setup);
  if (!checklist && setup?.staff !== false) return null;

  return (
    <Card divided>
      {checklist ? (
        <ListRow
          icon="rocket-outline"
          tone="accent"
          title="Set up your company"
          subtitle={`${checklist.doneCount} of ${checklist.steps.length} steps done`}
          onPress={() => navigation.navigate('AdminConsole')}
        >
          <ProgressBar value={checklist.doneCount} max={checklist.steps.length} />
        </ListRow>
      ) : (
        <ListRow
          icon="people-outline"
          tone="accent"
          title="Bring in your staff"
          subtitle="Import a spreadsheet, or add them one by one"
          onPress={() => navigation.navigate('Employees')}
        />
      )}
    </Card>
  );
}
