import { Button, Card, Columns, FormError, Screen, Stack } from '../../components/common';
import { FilePreview } from '../../components/Files';
import DocumentChecks from '../../components/Pay/DocumentChecks';
import UploadCard from '../../components/Pay/UploadCard';
import WhatFields from '../../components/Pay/WhatFields';
import EmployeePicker from '../../components/People/EmployeePicker';
import usePublishOne from '../../hooks/pay/usePublishOne';

export default function PublishOne({ route }) {
  const { form, known, fileId, check, checkError, isChecking, uploads } = usePublishOne(route.params);
  return (
    <Screen
      footer={
        <>
          <FormError error={form.error ?? checkError} />
          <Button
            title="Publish"
            disabled={uploads.progress !== null}
            loading={form.submitting || isChecking}
            onPress={form.submit}
          />
        </>
      }
    >
      <Columns>
        <Stack>
          <Card>
            <EmployeePicker
              label="Employee"
              required
              includeLeavers
              known={known}
              {...form.field('employeeId')}
            />
          </Card>
          <WhatFields form={form} />
        </Stack>
        <Stack>
          <UploadCard
            uploads={uploads}
            chooseTitle={fileId ? 'Choose another PDF' : 'Choose a PDF'}
            hint="Signed and password-protected PDFs are delivered unchanged."
          />
          {!!check && <DocumentChecks form={form} check={check} />}
          {!!fileId && <FilePreview key={fileId} fileId={fileId} label="the PDF" />}
        </Stack>
      </Columns>
    </Screen>
  );
}
