import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MOST_NAME_BOXES, pointedSchema } from '../../../core/pay/schemas';
import { useRereadPayBatchMutation } from '../../services/api/pay';
import useForm from '../useForm';

/** The admin taps the number, and then the name, which may be in several boxes. */
export default function usePointing({ id, entryId }) {
  const navigation = useNavigation();
  const [reread] = useRereadPayBatchMutation();
  const [target, setTarget] = useState('number');
  const form = useForm({
    initialValues: { number: undefined, name: [] },
    schema: pointedSchema,
    toBody: (values) => ({ entryId, ...values }),
    async onSubmit(pointed) {
      await reread({ id, pointed }).unwrap();
      navigation.popTo('PayBatch', { id });
    },
  });
  const { name } = form.values;

  function tap(index) {
    if (target === 'number') {
      form.setValue('number', index);
      setTarget('name');
    } else {
      const toggled = name.includes(index) ? name.filter((other) => other !== index) : [...name, index];
      form.setValue('name', toggled.slice(-MOST_NAME_BOXES));
    }
  }

  return { form, target, setTarget, tap };
}
