import { Banner, Card, Chips, ProgressBar, QueryList, Row, Screen, Text } from '../../components/common';
import { ExportButton } from '../../components/Files';
import DocumentReminder from '../../components/Notices/DocumentReminder';
import DeliveryRow from '../../components/Pay/DeliveryRow';
import DeliverySheet from '../../components/Pay/DeliverySheet';
import PeriodPager from '../../components/Pay/PeriodPager';
import EmployeePicker from '../../components/People/EmployeePicker';
import useDeliveryReport from '../../hooks/pay/useDeliveryReport';
import { formatNumber } from '../../utils/format';

const GROUPS = {
  everyone: 'Everyone',
  missing: 'Missing',
  unopened: 'Not opened',
  opened: 'Opened',
  paper: 'Needs paper',
};

export default function DeliveryReport({ navigation, route }) {
  const { what, changeWhat, counts, show, setShow, employeeId, setEmployeeId, query, chosen, choose } =
    useDeliveryReport(route.params);
  const { everyone = 0, delivered = 0, opened = 0, unopened = 0 } = counts ?? {};

  const header = (
    <>
      <Card>
        <PeriodPager what={what} onChange={changeWhat} />
        <ProgressBar tone="success" value={opened} pending={delivered - opened} max={everyone || 1} />
        <Row wrap justify="space-between">
          <Text tone="secondary">
            {!!counts &&
              `${formatNumber(delivered)} of ${formatNumber(everyone)} delivered, ${formatNumber(opened)} opened`}
          </Text>
          <ExportButton
            size="small"
            url="/pay-deliveries/export"
            params={{ kind: what.kind, period: what.period }}
          />
        </Row>
        {delivered > opened && <DocumentReminder what={what} />}
      </Card>
      {!!counts && opened + unopened === 0 && (
        <Banner
          message="Nobody has a document for this period yet."
          action={{
            title: 'Publish for everyone',
            onPress: () => navigation.navigate('PayBatchForm', { kind: what.kind, period: what.period }),
          }}
        />
      )}
      <EmployeePicker
        label="Find a person"
        placeholder="Everyone"
        includeLeavers
        value={employeeId}
        onChange={setEmployeeId}
      />
      {!employeeId && (
        <Chips
          options={Object.entries(GROUPS).map(([value, label]) => ({ value, label, count: counts?.[value] }))}
          value={show}
          onChange={setShow}
        />
      )}
    </>
  );

  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={query}
        header={header}
        renderItem={(person) => <DeliveryRow person={person} onPress={() => choose(person.id)} />}
        empty={{ icon: 'people-outline', title: 'Nobody here', message: 'Choose another filter or period.' }}
      />
      {!!chosen && <DeliverySheet person={chosen} what={what} onClose={() => choose(null)} />}
    </Screen>
  );
}
