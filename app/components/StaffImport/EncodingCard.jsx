import { dotted } from '../../utils/format';
import { Card, SelectField, Text } from '../common';

const ENCODINGS = Object.entries({
  'windows-1252': 'Western',
  'windows-1250': 'Central European',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1256': 'Arabic',
  'windows-1255': 'Hebrew',
  'windows-874': 'Thai',
  'windows-1258': 'Vietnamese',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
  macintosh: 'Western, from a Mac',
  'iso-8859-2': 'Central European, ISO',
  'utf-16le': 'Unicode, UTF-16',
}).map(([value, label]) => ({ value, label }));

export default function EncodingCard({ encoding, preview: { accentedSamples, needsEncoding }, onChange }) {
  return (
    <Card>
      <Text variant="heading" level={2}>
        Are these spelt correctly?
      </Text>
      <Text variant="strong">{dotted(accentedSamples)}</Text>
      <SelectField
        label="Encoding"
        hint="This file does not say how its letters are stored. If any is wrong, choose another encoding."
        error={
          needsEncoding
            ? 'Some letters do not fit. Choose another encoding, or save the file as XLSX.'
            : undefined
        }
        required
        options={ENCODINGS}
        value={encoding}
        onChange={onChange}
      />
    </Card>
  );
}
