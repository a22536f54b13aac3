import useForm from '../../hooks/useForm';
import { usePublishPayBatchMutation } from '../../services/api/pay';
import { plural } from '../../utils/format';
import { documentTitle } from '../../utils/pay';
import { Card, CheckField, DetailRow, FormSheet, Text } from '../common';
import ModeField from './ModeField';

export default function PublishBatchSheet({ batch, onClose }) {
  const [publish] = usePublishPayBatchMutation();
  const { documents, unmatched, dropped, doubled, missing, alreadyFilled, replaceable } = batch.counts;
  const form = useForm({
    initialValues: { mode: '', allowsDoubled: false },
    validate: ({ mode, allowsDoubled }) => ({
      mode: alreadyFilled > 0 && !mode && 'Choose whether to replace or to add.',
      allowsDoubled: doubled > 0 && !allowsDoubled && 'Confirm this, or go back and drop the extra ones.',
    }),
    toBody: ({ mode }) => ({ mode: mode || (doubled > 0 ? 'add' : undefined) }),
    async onSubmit(body) {
      await publish({ id: batch.id, ...body }).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet
      title={`Publish ${documentTitle(batch)}?`}
      form={form}
      submitTitle="Publish now"
      holdsTyping={false}
      onClose={onClose}
    >
      <Card divided>
        <DetailRow strong label="Will be published" value={plural(documents, 'document')} />
        <DetailRow
          label="Left out and deleted"
          value={plural(
            unmatched + dropped,
            batch.split ? 'entry' : 'file',
            batch.split ? 'entries' : 'files',
          )}
        />
        <DetailRow label="Still without one" value={plural(missing, 'person', 'people')} />
      </Card>
      {alreadyFilled > 0 && (
        <ModeField
          label={`${plural(alreadyFilled, 'person has', 'people have')} one for this period already`}
          hint={`Replacing supersedes the ${plural(replaceable, 'document')} with this form name and title. Any others stay.`}
          {...form.field('mode')}
        />
      )}
      {doubled > 0 && (
        <CheckField
          label="People with several documents in this batch should get them all"
          {...form.field('allowsDoubled')}
        />
      )}
      <Text tone="secondary">
        From then on each document opens only for its employee. You can withdraw it, but not look at it.
      </Text>
    </FormSheet>
  );
}
