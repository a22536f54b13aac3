import { rereadSchema } from '../../../core/pay/schemas';
import useForm from '../../hooks/useForm';
import { useRereadPayBatchMutation } from '../../services/api/pay';
import { CheckField, FormSheet, Text } from '../common';
import ReadingFields from './ReadingFields';

export default function RereadSheet({
  batch: { id, split, numberLabel, unnamedPagesFollow, hasLayout },
  onClose,
}) {
  const [reread] = useRereadPayBatchMutation();
  const form = useForm({
    initialValues: { numberLabel: numberLabel ?? '', unnamedPagesFollow, forgetLayout: false },
    schema: rereadSchema,
    async onSubmit(body) {
      await reread({ id, ...body }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet title="Match again" form={form} submitTitle="Start again" onClose={onClose}>
      <Text tone="secondary">
        The files are matched afresh with today’s staff list. What you assigned or dropped is undone.
      </Text>
      <ReadingFields form={form} isSplit={split} />
      {hasLayout && (
        <CheckField label="Forget the places that were pointed to" {...form.field('forgetLayout')} />
      )}
    </FormSheet>
  );
}
