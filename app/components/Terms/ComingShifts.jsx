import { SPACING } from '../../constants';
import useCompanyTime from '../../hooks/useCompanyTime';
import useRefreshInView from '../../hooks/useRefreshInView';
import useSession from '../../hooks/useSession';
import { useComingShiftsQuery } from '../../services/api/terms';
import { formatDateRange } from '../../utils/format';
import { Card, itemsOf, Section } from '../common';
import ShiftStrip from './ShiftStrip';

// The next two weeks, for someone with a schedule or a roster. A plain office week needs no reminder.
export default function ComingShifts() {
  const { employee } = useSession();
  const { today } = useCompanyTime();
  const query = useComingShiftsQuery();
  useRefreshInView(query);
  const days = itemsOf(query.data).filter(({ date }) => date >= today);
  if (!days.some(({ rostered, scheduled }) => employee.scheduleId || rostered || scheduled?.end)) return null;
  return (
    <Section title="Coming shifts" description={formatDateRange(days[0].date, days.at(-1).date)}>
      <Card gap="sm" style={{ padding: SPACING.md }}>
        <ShiftStrip days={days.slice(0, 7)} />
        <ShiftStrip days={days.slice(7)} />
      </Card>
    </Section>
  );
}
