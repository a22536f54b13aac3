import ChainLink from '../../components/Approvals/ChainLink';
import FlowStep from '../../components/Approvals/FlowStep';
import RoutePreview from '../../components/Approvals/RoutePreview';
import { Banner, Button, Columns, FormError, QueryView, Screen, Stack, Text } from '../../components/common';
import { SPACING } from '../../constants';
import useFlowEditor from '../../hooks/approvals/useFlowEditor';
import useFlows from '../../hooks/approvals/useFlows';
import useHeader from '../../hooks/useHeader';
import useRefreshInView from '../../hooks/useRefreshInView';
import { MODULES, sectionsOf } from '../../utils/approvals';
import NotFound from '../Account/NotFound';

function Chain({ editor }) {
  return (
    <Stack role="list" aria-label="Steps" gap="none">
      <ChainLink icon="paper-plane" tone="info">
        <Text variant="strong" style={{ paddingBottom: SPACING.md }}>
          An employee submits
        </Text>
      </ChainLink>
      {editor.steps.map(({ key }, index) => (
        <FlowStep key={key} editor={editor} index={index} />
      ))}
      {editor.canAdd && (
        <ChainLink icon="add">
          <Button
            title="Add a step"
            variant="outline"
            size="small"
            style={{ alignSelf: 'flex-start', marginTop: -SPACING.md }}
            onPress={editor.add}
          />
        </ChainLink>
      )}
      <ChainLink icon="checkmark" tone="success" isLast>
        <Text variant="strong">The request is approved</Text>
        <Text variant="label" tone="secondary">
          A rejection at any step ends it. Nobody decides their own request, and a step with nobody to decide
          it goes to the admins.
        </Text>
      </ChainLink>
    </Stack>
  );
}

function Editor({ flows, module, section, title }) {
  const editor = useFlowEditor(flows, module, section);
  const { form, source, completeFlow } = editor;
  useHeader({ title: `${title} flow` });
  return (
    <Screen
      footer={
        <>
          <FormError error={form.field('steps').error || form.error} />
          <Button title="Save flow" loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      {!!section && source !== 'section' && (
        <Banner message={`${title} follows the ${module} flow. Saving gives it a flow of its own.`} />
      )}
      <Columns weights={[3, 2]}>
        <Chain editor={editor} />
        <Stack gap="xxl">
          <RoutePreview flow={completeFlow} measure={editor.measure} />
          {source === 'section' && (
            <Button
              title={`Follow the ${module} flow instead`}
              variant="outline"
              onPress={() => form.submit('inherit')}
            />
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}

export default function FlowEditor({ route, ...screen }) {
  const { module, section } = route.params;
  const query = useFlows();
  useRefreshInView(query);
  if (!Object.hasOwn(MODULES, module)) return <NotFound {...screen} />;

  if (query.data) {
    const { flows, sections } = query.data;
    const title = section
      ? sectionsOf(module, sections).find(({ id }) => id === section)?.name
      : MODULES[module].title;
    return title ? (
      <Editor key={`${module}/${section}`} {...{ flows, module, section, title }} />
    ) : (
      <NotFound {...screen} />
    );
  }
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
