import {
  Banner,
  Button,
  Card,
  DateField,
  FormError,
  Grid,
  itemsOf,
  QueryView,
  Screen,
} from '../../components/common';
import OpenItems from '../../components/Periods/OpenItems';
import useClosePeriod from '../../hooks/periods/useClosePeriod';
import useCompanyTime from '../../hooks/useCompanyTime';
import { usePeriodsInfiniteQuery } from '../../services/api/periods';

function CloseForm({ latest }) {
  const { today } = useCompanyTime();
  const { form, hasDates, openItems, close } = useClosePeriod(latest, today);
  const footer = (
    <>
      <FormError error={form.error} />
      <Button title="Close period" icon="lock-closed-outline" loading={form.submitting} onPress={close} />
    </>
  );
  return (
    <Screen width="form" gap="xxl" footer={footer}>
      <Card gap="lg">
        <Grid gap="lg">
          <DateField
            label="First day"
            required
            disabled={!!latest}
            hint={latest && 'Follows the last closed period.'}
            {...form.field('from')}
          />
          <DateField label="Last day" required min={form.values.from} {...form.field('to')} />
        </Grid>
        {form.values.to >= today && (
          <Banner
            tone="warning"
            title="This period is not over"
            message="Hours still to be worked in it will be adjustments in the next period."
          />
        )}
      </Card>
      {hasDates && <QueryView query={openItems}>{(open) => <OpenItems open={open} />}</QueryView>}
    </Screen>
  );
}

export default function ClosePeriod() {
  const query = usePeriodsInfiniteQuery();
  if (query.data) return <CloseForm latest={itemsOf(query.data)[0]} />;
  return (
    <Screen width="form">
      <QueryView query={query} />
    </Screen>
  );
}
