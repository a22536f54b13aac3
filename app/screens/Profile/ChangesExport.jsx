import { useState } from 'react';
import { startOfMonth } from '../../../core/common/dates';
import { Card, PeriodChips, PeriodFields, Screen, Text } from '../../components/common';
import { ExportButton } from '../../components/Files';
import useCompanyTime from '../../hooks/useCompanyTime';

export default function ChangesExport() {
  const { today } = useCompanyTime();
  const [period, setPeriod] = useState({ from: startOfMonth(today), to: today });

  return (
    <Screen width="form">
      <Text tone="secondary">
        Every change that was applied to someone’s profile, with the old value beside the new one and who
        approved it.
      </Text>
      <PeriodChips
        names={['This month', 'Last month', 'Last week']}
        today={today}
        value={period}
        onChange={setPeriod}
      />
      <Card gap="lg">
        <PeriodFields value={period} onChange={setPeriod} />
        <Text variant="label" tone="secondary">
          The file holds sensitive values whole, such as bank accounts, so each export is recorded in the
          audit log. In Excel, only the workbook keeps long numbers and leading zeros.
        </Text>
        <ExportButton
          title="Export changes"
          variant="filled"
          disabled={!period.from || !period.to}
          url="/profile-changes/export"
          params={period}
        />
      </Card>
    </Screen>
  );
}
