import { ListRow, QueryList, Screen, StatusPill } from '../../components/common';
import { useTimeCorrectionsInfiniteQuery } from '../../services/api/attendance';
import { formatSpan } from '../../utils/attendance';
import { dotted, formatDay } from '../../utils/format';

export default function TimeCorrections({ navigation }) {
  const query = useTimeCorrectionsInfiniteQuery();
  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={query}
        renderItem={(correction) => (
          <ListRow
            title={formatDay(correction.inDate)}
            subtitle={dotted([correction.void && 'Removal', formatSpan(correction)])}
            trailing={<StatusPill status={correction.status} />}
            onPress={() => navigation.navigate('TimeCorrection', { id: correction.id })}
          />
        )}
        empty={{
          icon: 'create-outline',
          title: 'No corrections',
          message: 'If you could not clock, or forgot to, say when you worked.',
          action: { title: 'Ask for a correction', onPress: () => navigation.navigate('TimeCorrectionForm') },
        }}
      />
    </Screen>
  );
}
