import { useNavigation } from '@react-navigation/native';
import useApprovedClaims from '../../hooks/claims/useApprovedClaims';
import useCompanyTime from '../../hooks/useCompanyTime';
import { formatDate, formatMoney, plural } from '../../utils/format';
import {
  Banner,
  Button,
  Card,
  DateField,
  FormError,
  Grid,
  PeriodChips,
  QueryList,
  Row,
  Screen,
  SwitchField,
  Text,
} from '../common';
import ClaimRow from './ClaimRow';

const EXPORTED = { label: 'Exported', tone: 'info', icon: 'download' };

const EMPTY = {
  icon: 'cash-outline',
  title: 'Nothing to pay',
  message: 'Claims appear here once they are approved. Try a longer period, or include paid claims.',
};

export default function ApprovedClaims({ switcher }) {
  const { today } = useCompanyTime();
  const navigation = useNavigation();
  const { form, query, summary } = useApprovedClaims();
  const dateField = (name) => ({
    ...form.field(name),
    error: form.problems[name],
    onSubmitEditing: undefined,
  });

  const header = (
    <>
      {switcher}
      <PeriodChips
        names={['Any time', 'This month', 'Last month']}
        today={today}
        value={form.values}
        onChange={form.setValues}
      />
      <Card gap="lg">
        <Grid minWidth={140}>
          <DateField label="Approved from" {...dateField('from')} />
          <DateField label="Approved to" {...dateField('to')} />
        </Grid>
        <SwitchField
          label="Include paid claims"
          hint="And those in other exports. This makes a report, which is not paid."
          {...form.field('includePaid')}
        />
      </Card>
      {!form.values.includePaid && summary?.exportedUnpaid > 0 && (
        <Banner
          title={`${plural(summary.exportedUnpaid, 'claim is', 'claims are')} in an export that is not paid yet`}
          message="A claim is paid through one export only. Mark that one as paid, or void it to export its claims again."
        />
      )}
    </>
  );
  const footer = summary?.claimCount > 0 && (
    <>
      <FormError error={form.error ?? form.errorOf('from')} />
      <Row justify="space-between">
        <Text variant="strong">Total · {plural(summary.itemCount, 'item')}</Text>
        <Text variant="title">{formatMoney(summary.total, summary.currency)}</Text>
      </Row>
      <Button
        title={`${form.values.includePaid ? 'Report on' : 'Export'} ${plural(summary.claimCount, 'claim')}`}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen scroll={false} width="form" footer={footer}>
      <QueryList
        query={query}
        header={header}
        empty={EMPTY}
        renderItem={(claim) => (
          <ClaimRow
            claim={claim}
            title={claim.employeeName}
            note={`${claim.templateName} · ${formatDate(claim.approvedOn)}`}
            pill={claim.exported && !claim.paidOn && EXPORTED}
            onPress={() => navigation.navigate('ClaimDetail', { id: claim.id })}
          />
        )}
      />
    </Screen>
  );
}
