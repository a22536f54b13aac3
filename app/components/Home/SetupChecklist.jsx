import { useNavigation } from '@react-navigation/native';
import useRefreshInView from '../../hooks/useRefreshInView';
import { useHomeQuery } from '../../services/api/home';
import { checklistOf } from '../../utils/homeSetup';
import { Card, ListRow, ProgressBar, Section, StatusPill } from '../common';
import StandardFlows from './StandardFlows';

export default function SetupChecklist() {
  const navigation = useNavigation();
  const query = useHomeQuery();
  useRefreshInView(query);
  const checklist = checklistOf(query.data?.setup);
  if (!checklist) return null;

  const { steps, doneCount, hasFlow } = checklist;
  return (
    <Section title="Setup checklist" description={`${doneCount} of ${steps.length} done`}>
      <ProgressBar value={doneCount} max={steps.length} />
      <Card divided>
        {steps.map(({ key, title, subtitle, icon, opens, done }) =>
          done ? (
            <ListRow
              key={key}
              icon="checkmark"
              tone="success"
              title={title}
              trailing={<StatusPill label="Done" tone="success" />}
            />
          ) : (
            <ListRow
              key={key}
              icon={icon}
              tone="accent"
              title={title}
              subtitle={subtitle}
              onPress={() => navigation.navigate(...opens)}
            />
          ),
        )}
      </Card>
      {!hasFlow && <StandardFlows />}
    </Section>
  );
}
