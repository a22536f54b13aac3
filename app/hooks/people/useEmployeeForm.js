import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { employeeChangesSchema, newEmployeeSchema } from '../../../core/people/schemas';
import { useAddEmployeeMutation, useUpdateEmployeeMutation } from '../../services/api/people';
import { changedFields, formValuesOf } from '../../utils/peopleForm';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useSession from '../useSession';
import useUnsavedPrompt from '../useUnsavedPrompt';

/** Edits `employee` or, without one, adds a person and hands them to `onAdded`. */
export default function useEmployeeForm(employee, onAdded) {
  const navigation = useNavigation();
  const { company } = useSession();
  const [add] = useAddEmployeeMutation();
  const [update] = useUpdateEmployeeMutation();
  const [initialValues] = useState(() => formValuesOf(employee, company));

  async function saveChanges(body) {
    await update({ ...body, id: employee.id }).unwrap();
    showToast({ title: 'Changes saved' });
    navigation.goBack();
  }

  const saveNew = async (body, { idempotencyKey }) =>
    onAdded(await add({ ...body, idempotencyKey }).unwrap());

  const form = useForm({
    initialValues,
    schema: employee ? employeeChangesSchema : newEmployeeSchema,
    toBody: (values) => changedFields(values, initialValues),
    onSubmit: employee ? saveChanges : saveNew,
  });
  useUnsavedPrompt(form);
  return form;
}
