import { Card, ListRow, StatusPill } from '../../components/common';
import Overview from '../../components/Leave/Overview';
import { LEAVE_DRAFT } from '../../hooks/leave/useApplication';
import { useDrafts } from '../../hooks/useDraft';
import { useRequestPlannerQuery } from '../../services/api/leave';

export default function LeaveList({ navigation }) {
  const { drafts } = useDrafts(LEAVE_DRAFT);
  // Fetched ahead, so that the form opens at once and counts days offline.
  useRequestPlannerQuery({});
  const apply = () => navigation.navigate('LeaveForm');

  return (
    <Overview
      mainAction={{ title: 'Apply', onPress: apply }}
      notice={
        drafts.length > 0 && (
          <Card divided>
            <ListRow
              icon="create-outline"
              title="Continue your request"
              subtitle="Saved on this device"
              trailing={<StatusPill status="draft" />}
              onPress={apply}
            />
          </Card>
        )
      }
    />
  );
}
