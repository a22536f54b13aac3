import { Button, Card, DateField, FormError, QueryView, Screen, SwitchField } from '../../components/common';
import EmployeeHeading from '../../components/People/EmployeeHeading';
import LeaverFindings from '../../components/People/LeaverFindings';
import useLeaverReview from '../../hooks/people/useLeaverReview';
import { useEmployeeQuery } from '../../services/api/people';

function Review({ employee }) {
  const { form, review, isReviewed, endsLater, end } = useLeaverReview(employee);
  const footer = (
    <>
      <FormError error={form.error} />
      <Button
        title="End employment"
        tone="danger"
        disabled={!isReviewed}
        loading={form.submitting}
        onPress={end}
      />
    </>
  );
  return (
    <Screen width="form" gap="xxl" footer={footer}>
      <EmployeeHeading employee={employee} />
      <Card gap="lg">
        <DateField
          label="Last day"
          required
          hint={
            endsLater
              ? 'Their access ends now, not on that day. To only note the date, edit their record.'
              : undefined
          }
          {...form.field('endDate')}
          onSubmitEditing={undefined}
        />
        <SwitchField
          label="Keep access to pay documents"
          hint="For their last pay slip and tax statement, and nothing else."
          {...form.field('documentsOnly')}
        />
      </Card>
      {!review.isUninitialized && (
        <QueryView query={review}>{(findings) => <LeaverFindings review={findings} />}</QueryView>
      )}
    </Screen>
  );
}

export default function LeaverReview({ route }) {
  const query = useEmployeeQuery(route.params.id);
  if (query.currentData) return <Review key={route.params.id} employee={query.currentData} />;
  return (
    <Screen width="form">
      <QueryView query={query} />
    </Screen>
  );
}
