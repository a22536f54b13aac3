import { useNavigation } from '@react-navigation/native';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useClaimExportsInfiniteQuery } from '../../services/api/claims';
import { EXPORT_PILLS } from '../../utils/claimsText';
import { formatInstant, formatMoney, plural } from '../../utils/format';
import { ListRow, QueryList, Screen, StatusPill } from '../common';

export default function ExportList({ switcher, onStart }) {
  const navigation = useNavigation();
  const { utcOffsetMinutes } = useCompanyTime();
  const query = useClaimExportsInfiniteQuery();
  const empty = {
    icon: 'download-outline',
    title: 'No exports yet',
    message: 'An export fixes a set of approved claims, to download and then mark as paid.',
    action: { title: 'Choose claims', onPress: onStart },
  };

  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={query}
        header={switcher}
        empty={empty}
        renderItem={(made) => (
          <ListRow
            title={plural(made.claimCount, 'claim')}
            subtitle={formatInstant(made.createdAt, utcOffsetMinutes)}
            value={formatMoney(made.total, made.currency)}
            trailing={<StatusPill {...EXPORT_PILLS[made.status]} />}
            onPress={() => navigation.navigate('ClaimExport', { id: made.id })}
          />
        )}
      />
    </Screen>
  );
}
