import { Button, Card, ChoiceField, DateField, FormError, QueryView, Screen } from '../../components/common';
import EmployeeHeading from '../../components/People/EmployeeHeading';
import LeaverFindings from '../../components/People/LeaverFindings';
import useLeaverReview, { ACCESS_OPTIONS } from '../../hooks/people/useLeaverReview';
import { useEmployeeQuery } from '../../services/api/people';

function Review({ employee }) {
  const { form, review, isReviewed, dateProblem, end } = useLeaverReview(employee);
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
          {...form.field('endDate')}
          error={form.errorOf('endDate') ?? dateProblem}
          onSubmitEditing={undefined}
        />
        <ChoiceField label="Their access" options={ACCESS_OPTIONS} {...form.field('access')} />
      </Card>
      {!review.isUninitialized && !dateProblem && (
        <QueryView query={review}>
          {(findings) => <LeaverFindings employee={employee} review={findings} />}
        </QueryView>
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
