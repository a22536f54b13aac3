import { useState } from 'react';
import FlaggedWeek from '../../components/Attendance/FlaggedWeek';
import TeamDay from '../../components/Attendance/TeamDay';
import HoursExport from '../../components/Attendance/HoursExport';
import { Screen, SegmentedControl } from '../../components/common';
import useCompanyTime from '../../hooks/useCompanyTime';

const VIEWS = { people: TeamDay, flagged: FlaggedWeek, export: HoursExport };

const OPTIONS = [
  { value: 'people', label: 'People' },
  { value: 'flagged', label: 'Flagged' },
  { value: 'export', label: 'Export' },
];

export default function TeamAttendance() {
  const { today } = useCompanyTime();
  const [view, setView] = useState('people');
  const Shown = VIEWS[view];
  return (
    <Screen scroll={view === 'export'} width={view === 'people' ? undefined : 'form'}>
      <SegmentedControl label="View" options={OPTIONS} value={view} onChange={setView} />
      <Shown today={today} />
    </Screen>
  );
}
