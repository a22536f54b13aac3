import { useNavigation } from '@react-navigation/native';
import { recordedLeaveSchema } from '../../../core/leave/schemas';
import { TextField } from '../../components/common';
import RequestEditor from '../../components/Leave/RequestEditor';
import WithPlanner from '../../components/Leave/WithPlanner';
import useRequestForm, { blankRequest } from '../../hooks/leave/useRequestForm';
import useHeader from '../../hooks/useHeader';
import useUnsavedPrompt from '../../hooks/useUnsavedPrompt';
import { useRecordLeaveMutation } from '../../services/api/leave';
import { showToast } from '../../utils/toast';

function Recording({ planner, employeeId }) {
  const navigation = useNavigation();
  const [record] = useRecordLeaveMutation();
  const plan = useRequestForm({
    planner,
    initialValues: { ...blankRequest(planner), remark: '' },
    schema: recordedLeaveSchema,
    extraBody: ({ remark }) => ({ employeeId, remark }),
    send: (body) => record(body).unwrap(),
    onSent({ id }) {
      showToast({ tone: 'success', title: 'Leave recorded' });
      navigation.replace('LeaveDetail', { id });
    },
  });
  useHeader({ title: `Record leave for ${planner.employeeName}` });
  useUnsavedPrompt(plan.form);

  return (
    <RequestEditor plan={plan} submitTitle="Record as approved">
      <TextField
        label="Reason"
        required
        multiline
        hint="Shown in the trail."
        {...plan.form.field('remark')}
      />
    </RequestEditor>
  );
}

export default function RecordLeave({ route: { params } }) {
  const { employeeId } = params;
  return (
    <WithPlanner employeeId={employeeId}>
      {(planner) => <Recording planner={planner} employeeId={employeeId} />}
    </WithPlanner>
  );
}
