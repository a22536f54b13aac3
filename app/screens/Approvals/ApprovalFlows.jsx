import { flowInForce } from '../../../core/approvals/rules/flows';
import FlowChain from '../../components/Approvals/FlowChain';
import { Card, Columns, ListRow, QueryView, Screen, Section } from '../../components/common';
import { useApprovalFlowsQuery } from '../../services/api/approvals';
import { flowTitle, MODULES } from '../../utils/approvals';
import { SECTIONS } from '../../utils/profile';

function explain(module, section, source) {
  if (section) return source === 'section' ? 'Has its own flow' : 'Follows the profile flow';
  return source === 'default' ? 'Not set yet, so the default applies' : MODULES[module].covers;
}

export default function ApprovalFlows({ navigation }) {
  const query = useApprovalFlowsQuery();

  const drawFlow = (flows, module, section) => {
    const { source, steps } = flowInForce(flows, MODULES[module], section);
    return (
      <ListRow
        key={section ?? module}
        icon={(SECTIONS[section] ?? MODULES[module]).icon}
        title={flowTitle(module, section)}
        subtitle={explain(module, section, source)}
        onPress={() => navigation.navigate('FlowEditor', { module, section })}
      >
        <FlowChain steps={steps} />
      </ListRow>
    );
  };

  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items }) => (
          <Columns>
            <Section title="Flows" description="Who decides each kind of request, and in what order.">
              <Card divided>{Object.keys(MODULES).map((module) => drawFlow(items, module))}</Card>
            </Section>
            <Section
              title="Profile sections"
              description="Give a section its own flow where it should differ."
            >
              <Card divided>
                {MODULES.profile.sections.map((section) => drawFlow(items, 'profile', section))}
              </Card>
            </Section>
          </Columns>
        )}
      </QueryView>
    </Screen>
  );
}
