import HoursExport from '../../components/Attendance/HoursExport';
import { Screen } from '../../components/common';
import useCompanyTime from '../../hooks/useCompanyTime';

export default function PayrollHours() {
  const { today } = useCompanyTime();
  return (
    <Screen width="form">
      <HoursExport today={today} />
    </Screen>
  );
}
