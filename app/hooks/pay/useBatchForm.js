import { useNavigation } from '@react-navigation/native';
import { batchSchema } from '../../../core/pay/schemas';
import { useStartPayBatchMutation } from '../../services/api/pay';
import { FILE_TYPES } from '../../services/files';
import { whatIsMissing, whatToBody, whatToPublish } from '../../utils/pay';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';
import useUnsavedPrompt from '../useUnsavedPrompt';
import usePayUploads from './usePayUploads';

const toBody = ({ files, source, numberLabel, unnamedPagesFollow, ...what }) => ({
  ...whatToBody(what),
  fileIds: files.map(({ fileId }) => fileId),
  split: source === 'combined',
  numberLabel,
  unnamedPagesFollow,
});

export default function useBatchForm(params) {
  const navigation = useNavigation();
  const { today } = useCompanyTime();
  const [start] = useStartPayBatchMutation();
  const form = useForm({
    initialValues: {
      ...whatToPublish(today, params),
      source: 'separate',
      files: [],
      numberLabel: '',
      unnamedPagesFollow: false,
    },
    schema: batchSchema,
    toBody,
    validate: whatIsMissing,
    fieldOf: (path) => (path.startsWith('fileIds') ? 'files' : path),
    async onSubmit(body, { idempotencyKey }) {
      const { id } = await start({ ...body, idempotencyKey }).unwrap();
      navigation.replace('PayBatch', { id });
    },
  });
  useUnsavedPrompt(form);

  const isSplit = form.values.source === 'combined';
  const uploads = usePayUploads(form, {
    types: isSplit ? FILE_TYPES.pdf : FILE_TYPES.pdfOrZip,
    multiple: !isSplit,
  });
  return { form, isSplit, uploads };
}
