import { useNavigation } from '@react-navigation/native';
import { flowInForce, MEASURES } from '../../../core/approvals/rules/flows';
import { flowSchema } from '../../../core/approvals/schemas';
import { LIMITS } from '../../../core/common/limits';
import { useRemoveSectionFlowMutation, useSaveFlowMutation } from '../../services/api/approvals';
import { MODULES } from '../../utils/approvals';
import newId from '../../utils/newId';
import { toNumber } from '../../utils/numberText';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useSession from '../useSession';
import useUnsavedPrompt from '../useUnsavedPrompt';

const toEditable = ({ approverRule, approverId = '', above = '' }, key) => ({
  key,
  approverRule,
  approverId,
  above: String(above),
});

const toSent = ({ approverRule, approverId, above }, { measure }) => ({
  approverRule,
  ...(approverRule === 'person' && approverId && { approverId }),
  ...(above && { above: measure === 'days' ? toNumber(above) : above }),
});

const nextRule = (steps) =>
  ['direct_manager', 'admin'].find((rule) => !steps.some(({ approverRule }) => approverRule === rule)) ??
  'person';

export default function useFlowEditor(flows, module, section) {
  const navigation = useNavigation();
  const [saveFlow] = useSaveFlowMutation();
  const [removeSectionFlow] = useRemoveSectionFlowMutation();
  const inForce = flowInForce(flows, MODULES[module], section);
  const toBody = ({ steps }) => ({ section, steps: steps.map((step) => toSent(step, MODULES[module])) });
  const { measure } = MODULES[module];
  const { currency } = useSession().company;

  const form = useForm({
    initialValues: { steps: inForce.steps.map(toEditable) },
    isEdit: true,
    schema: flowSchema,
    toBody,
    validate: ({ steps }) =>
      Object.fromEntries(
        steps.map(({ above }, index) => [
          `steps.${index}.above`,
          above && MEASURES[measure].findProblem(above, currency),
        ]),
      ),
    async onSubmit(body, { intent, original }) {
      const expected = { steps: original.steps };
      await (
        intent === 'inherit'
          ? removeSectionFlow({ module, section })
          : saveFlow({ module, ...body, expected })
      ).unwrap();
      showToast({ title: 'Flow saved', message: 'Requests that are already open keep their route.' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  const { steps } = form.values;
  const setSteps = (changed) => form.setValues({ steps: changed });
  const without = (index) => steps.filter((_, other) => other !== index);

  function move(from, to) {
    const others = without(from);
    setSteps([...others.slice(0, to), steps[from], ...others.slice(to)]);
  }

  return {
    form,
    steps,
    measure,
    source: inForce.source,
    namedPeople: inForce.steps
      .filter(({ approverId }) => approverId)
      .map(({ approverId, approverName, canApprove }) => ({
        id: approverId,
        fullName: approverName,
        canApprove,
      })),
    completeFlow: Object.keys(form.problems).length === 0 ? { module, ...toBody(form.values) } : null,
    canAdd: steps.length < LIMITS.flowSteps,
    add: () => setSteps([...steps, toEditable({ approverRule: nextRule(steps) }, newId())]),
    remove: (index) => setSteps(without(index)),
    move,
  };
}
