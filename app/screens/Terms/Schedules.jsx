import GroupList from '../../components/Terms/GroupList';
import { useSchedulesQuery } from '../../services/api/terms';
import { describePattern } from '../../utils/terms';

export default function Schedules({ navigation }) {
  return (
    <GroupList
      query={useSchedulesQuery()}
      what="schedule"
      icon="repeat-outline"
      describe={describePattern}
      purpose="A schedule is a week or a cycle of shifts. People without one work the company’s week."
      onOpen={(schedule) => navigation.navigate('ScheduleForm', schedule && { id: schedule.id })}
    />
  );
}
