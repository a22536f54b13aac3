import { flowInForce } from '../../../core/approvals/rules/flows';
import FlowChain from '../../components/Approvals/FlowChain';
import { Card, Columns, ListRow, QueryView, Screen, Section, Stack } from '../../components/common';
import useFlows from '../../hooks/approvals/useFlows';
import { MODULES, sectionsOf } from '../../utils/approvals';

function explain(module, section, source) {
  if (section) return source === 'section' ? 'Has its own flow' : `Follows the ${module} flow`;
  return source === 'default' ? 'Not set yet, so the default applies' : MODULES[module].covers;
}

export default function ApprovalFlows({ navigation }) {
  const query = useFlows();

  const renderFlow = (flows, module, section) => {
    const { source, steps } = flowInForce(flows, MODULES[module], section?.id);
    return (
      <ListRow
        key={section?.id ?? module}
        icon={(section ?? MODULES[module]).icon}
        title={section?.name ?? MODULES[module].title}
        subtitle={explain(module, section, source)}
        onPress={() => navigation.navigate('FlowEditor', { module, section: section?.id })}
      >
        {(!section || source === 'section') && <FlowChain module={module} steps={steps} />}
      </ListRow>
    );
  };

  const renderSections = ({ flows, sections }, module) => {
    const shown = sectionsOf(module, sections).filter(
      ({ id, active }) => active || flows.some(({ section }) => section === id),
    );
    return (
      shown.length > 0 && (
        <Section
          key={module}
          title={MODULES[module].sectionsTitle}
          description="Give one its own flow where it should differ."
        >
          <Card divided>{shown.map((section) => renderFlow(flows, module, section))}</Card>
        </Section>
      )
    );
  };

  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>
        {(data) => (
          <Columns>
            <Section title="Flows" description="Who decides each kind of request, and in what order.">
              <Card divided>{Object.keys(MODULES).map((module) => renderFlow(data.flows, module))}</Card>
            </Section>
            <Stack gap="xxl">{Object.keys(MODULES).map((module) => renderSections(data, module))}</Stack>
          </Columns>
        )}
      </QueryView>
    </Screen>
  );
}
