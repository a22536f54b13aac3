import { ListRow, QueryList, Screen, StatusPill, Text } from '../../components/common';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useProfileChangesInfiniteQuery } from '../../services/api/profile';
import { formatInstant } from '../../utils/format';
import { describeChange, sectionIcon } from '../../utils/profile';

export default function ProfileChanges({ navigation }) {
  const { utcOffsetMinutes } = useCompanyTime();

  const drawChange = (change) => (
    <ListRow
      {...describeChange(change)}
      icon={sectionIcon(change.section)}
      trailing={<StatusPill status={change.status} />}
      chevron={false}
      onPress={() => navigation.navigate('ProfileChangeDetail', { id: change.id })}
    >
      <Text variant="caption" tone="secondary">
        {formatInstant(change.createdAt, utcOffsetMinutes)}
      </Text>
      {!!change.remark && (
        <Text variant="label" numberOfLines={2}>
          “{change.remark}”
        </Text>
      )}
    </ListRow>
  );

  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={useProfileChangesInfiniteQuery()}
        renderItem={drawChange}
        empty={{
          icon: 'time-outline',
          title: 'No change requests',
          message: 'When you edit your particulars, contacts or family, the request appears here.',
          action: {
            title: 'Edit particulars',
            onPress: () => navigation.navigate('ProfileChangeForm', { section: 'particulars' }),
          },
        }}
      />
    </Screen>
  );
}
