import { useNavigation } from '@react-navigation/native';
import { NO_TERMS } from '../../../core/people/rules';
import { employeeChangesSchema, newEmployeeSchema } from '../../../core/people/schemas';
import { useAddEmployeeMutation, useUpdateEmployeeMutation } from '../../services/api/people';
import { fieldsOf, formValuesOf } from '../../utils/peopleForm';
import { showToast } from '../../utils/toast';
import useDatedForm from '../terms/useDatedForm';
import useSession from '../useSession';
import useUnsavedPrompt from '../useUnsavedPrompt';

/** Edits `employee` or, without one, adds a person and hands them to `onAdded`. */
export default function useEmployeeForm(employee, onAdded) {
  const navigation = useNavigation();
  const { company } = useSession();
  const [add] = useAddEmployeeMutation();
  const [update] = useUpdateEmployeeMutation();

  async function saveChanges(_body, { changes }) {
    await update({ ...changes, id: employee.id }).unwrap();
    showToast({ title: 'Changes saved' });
    navigation.goBack();
  }

  const saveNew = async (body, { idempotencyKey }) =>
    onAdded(await add({ ...body, idempotencyKey }).unwrap());

  const form = useDatedForm({
    initialValues: formValuesOf(employee, company),
    isEdit: Boolean(employee),
    datedFields: Object.keys(NO_TERMS),
    recountsAt: employee && `/employees/${employee.id}`,
    schema: employee ? employeeChangesSchema : newEmployeeSchema,
    toBody: fieldsOf,
    onSubmit: employee ? saveChanges : saveNew,
  });
  useUnsavedPrompt(form);
  return form;
}
