import { erasureSchema } from '../../../core/privacy/schemas';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useEraseLeaverMutation } from '../../services/api/privacy';
import { Banner, FormSheet, Stack, Text, TextField } from '../common';

const EFFECTS = {
  Removed:
    'Their name, number and profile, their reasons and the remarks on them, and their receipts, selfies, positions and pay documents.',
  'Kept, without a name':
    'Their dates of employment, days of leave, hours and amounts claimed, so that totals stay right.',
};

export default function EraseSheet({ employee: { id, fullName }, onClose }) {
  const [erase] = useEraseLeaverMutation();
  const form = useSheetForm({
    subject: id,
    initialValues: { fullName: '' },
    schema: erasureSchema,
    mutate: (body) => erase({ id, ...body }),
    done: () => 'Their details are erased',
    onClose,
  });
  return (
    <FormSheet
      form={form}
      title={`Erase ${fullName}?`}
      submitTitle="Erase for good"
      tone="danger"
      holdsTyping={false}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        title="This cannot be undone"
        message="Check first how long the law has you keep receipts and pay records."
      />
      {Object.entries(EFFECTS).map(([title, text]) => (
        <Stack key={title} gap="xxs">
          <Text variant="strong">{title}</Text>
          <Text tone="secondary">{text}</Text>
        </Stack>
      ))}
      <TextField label="Type their full name" required autoCorrect={false} {...form.field('fullName')} />
    </FormSheet>
  );
}
