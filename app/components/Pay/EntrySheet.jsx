import { entrySchema } from '../../../core/pay/schemas';
import useForm from '../../hooks/useForm';
import { fetchEntryLink, useChangePayEntryMutation } from '../../services/api/pay';
import { entrySource } from '../../utils/pay';
import { Banner, Button, FormError, Row, Sheet } from '../common';
import { FilePreview } from '../Files';
import EmployeePicker from '../People/EmployeePicker';

// Shows one file or run of pages, for the admin to say whose it is.
export default function EntrySheet({ batchId, entry, onClose }) {
  const [change, changing] = useChangePayEntryMutation();
  const known = entry.employee ?? entry.suggestedEmployee;

  async function save(body) {
    await change({ id: batchId, entryId: entry.id, ...body }).unwrap();
    onClose();
  }
  const form = useForm({
    initialValues: { employeeId: known?.id ?? '' },
    schema: entrySchema,
    validate: ({ employeeId }) => ({ employeeId: !employeeId && 'Choose whose it is, or drop it.' }),
    onSubmit: save,
  });

  const drop = async () => {
    const { error } = await change({ id: batchId, entryId: entry.id, dropped: true });
    if (!error) onClose();
  };

  return (
    <Sheet
      visible
      title={entrySource(entry)}
      onClose={onClose}
      footer={
        <Row>
          {entry.group !== 'dropped' && (
            <Button
              title="Drop"
              variant="outline"
              tone="danger"
              loading={changing.isLoading && !form.submitting}
              onPress={drop}
              style={{ flex: 1 }}
            />
          )}
          <Button title="Assign" loading={form.submitting} onPress={form.submit} style={{ flex: 2 }} />
        </Row>
      }
    >
      {!!entry.problem && (
        <Banner
          tone={entry.problemCode === 'several_people' ? 'danger' : 'warning'}
          message={
            entry.problemCode === 'several_people'
              ? `${entry.problem} Whoever gets it can read all of it.`
              : entry.problem
          }
        />
      )}
      <EmployeePicker
        label="Whose is it?"
        required
        includeLeavers
        known={[known]}
        {...form.field('employeeId')}
      />
      <FormError error={form.error ?? changing.error} />
      <FilePreview
        label={entrySource(entry)}
        height={340}
        fetchLink={() => fetchEntryLink(batchId, entry.id)}
      />
    </Sheet>
  );
}
