import { useNavigation } from '@react-navigation/native';
import { findProblems } from '../../../core/common/validation';
import { leaveForManySchema } from '../../../core/leave/schemas';
import { useRecordForManyMutation, useRecordingPreviewQuery } from '../../services/api/leave';
import { plural } from '../../utils/format';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';
import { blankRequest, eventDateFor, periodOf } from './useRequestForm';

/** The form that records one period of leave for many people, with a `preview` query once it has dates. */
export default function useRecordingForMany(types) {
  const navigation = useNavigation();
  const [record] = useRecordForManyMutation();
  const typeOf = ({ leaveTypeId }) => types.find(({ id }) => id === leaveTypeId);

  const leaveOf = (values) => ({
    leaveTypeId: typeOf(values)?.id,
    ...periodOf(values, typeOf(values)?.allowHalfDay),
    eventDate: eventDateFor(typeOf(values), values.eventDate),
    ...(values.audience === 'everyone' && {
      regionId: values.regionId || undefined,
      departmentId: values.departmentId || undefined,
    }),
  });

  const form = useForm({
    initialValues: {
      ...blankRequest({ types }),
      audience: 'chosen',
      employeeIds: [],
      regionId: '',
      departmentId: '',
      remark: '',
    },
    schema: leaveForManySchema,
    toBody: (values) => ({
      ...leaveOf(values),
      employeeIds: values.audience === 'chosen' ? values.employeeIds : undefined,
      remark: values.remark,
    }),
    async onSubmit(body, { idempotencyKey }) {
      const { recorded, leftOut } = await record({ ...body, idempotencyKey }).unwrap();
      if (recorded === 0) throw new Error('This leave fits nobody, so none was recorded.');
      showToast({
        tone: leftOut > 0 ? 'warning' : 'success',
        title: `Leave recorded for ${plural(recorded, 'person', 'people')}`,
        message: leftOut > 0 ? `${plural(leftOut, 'person was', 'people were')} left out.` : undefined,
      });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  // The reason changes no figure, so typing it asks for no new preview.
  const previewed = { ...leaveOf(form.values), remark: 'Preview' };
  const isComplete = !findProblems(leaveForManySchema, previewed);
  const preview = useRecordingPreviewQuery(previewed, { skip: !isComplete });
  return { form, type: typeOf(form.values), preview: isComplete ? preview : null };
}
