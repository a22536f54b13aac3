import { ListRow, QueryList, Screen, Text } from '../../components/common';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useErrorReportsInfiniteQuery } from '../../services/api/errorReports';
import { dotted, formatInstant } from '../../utils/format';

const KINDS = { render: 'While drawing', uncaught: 'Uncaught', rejection: 'In the background' };
const PLATFORMS = { web: 'Web', ios: 'iOS', android: 'Android' };

export default function ErrorReports() {
  const query = useErrorReportsInfiniteQuery();
  const { utcOffsetMinutes } = useCompanyTime();

  const drawReport = ({ errorName, screen, kind, platform, appVersion, frames, createdAt }) => (
    <ListRow
      title={screen ? `${errorName} on ${screen}` : errorName}
      subtitle={dotted([
        formatInstant(createdAt, utcOffsetMinutes),
        KINDS[kind],
        PLATFORMS[platform],
        appVersion,
      ])}
    >
      {frames.length > 0 && (
        <Text selectable variant="caption" tone="secondary">
          {frames.join('\n')}
        </Text>
      )}
    </ListRow>
  );

  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={query}
        renderItem={drawReport}
        header={
          <Text tone="secondary">
            A report says where the app failed, never for whom. Pass it on when you report a fault.
          </Text>
        }
        empty={{ icon: 'checkmark-done-outline', tone: 'success', title: 'No errors reported' }}
      />
    </Screen>
  );
}
