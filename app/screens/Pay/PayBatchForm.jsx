import { Button, Card, CheckField, ChoiceField, FormError, Screen } from '../../components/common';
import ReadingFields from '../../components/Pay/ReadingFields';
import UploadCard from '../../components/Pay/UploadCard';
import WhatFields from '../../components/Pay/WhatFields';
import useBatchForm from '../../hooks/pay/useBatchForm';

const SOURCES = [
  {
    value: 'separate',
    label: 'One PDF a person',
    description: 'Loose or in a ZIP. Each gives a name, and a number or email in its text or file name',
  },
  {
    value: 'combined',
    label: 'One combined PDF',
    description: 'Split by the name and the number or email on each statement',
  },
];

export default function PayBatchForm({ route }) {
  const { form, isSplit, uploads } = useBatchForm(route.params);
  return (
    <Screen
      width="form"
      footer={
        <>
          <FormError error={form.error} />
          <Button
            title="Match to employees"
            disabled={uploads.progress !== null}
            loading={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <WhatFields form={form} />
      <Card gap="lg">
        <ChoiceField label="What did payroll give you?" options={SOURCES} {...form.field('source')} />
        <UploadCard
          uploads={uploads}
          chooseTitle={isSplit ? 'Choose the PDF' : 'Choose PDFs or a ZIP'}
          hint={
            isSplit
              ? 'Up to 50 MB, with real text, and neither signed nor protected.'
              : 'Up to 10,000 PDFs. Each upload can be 200 MB.'
          }
        />
      </Card>
      <Card gap="lg">
        <ReadingFields form={form} isSplit={isSplit} />
        <CheckField label="Mark them all as corrections" {...form.field('corrected')} />
      </Card>
    </Screen>
  );
}
