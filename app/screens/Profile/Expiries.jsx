import { EXPIRY_NOTICE_DAYS } from '../../../core/profile/rules';
import { QueryList, Screen } from '../../components/common';
import ExpiryRow from '../../components/Profile/ExpiryRow';
import { useExpiriesInfiniteQuery } from '../../services/api/profile';

export default function Expiries() {
  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={useExpiriesInfiniteQuery()}
        renderItem={(expiry) => <ExpiryRow expiry={expiry} />}
        empty={{
          icon: 'hourglass-outline',
          title: `Nothing expires in the next ${EXPIRY_NOTICE_DAYS} days`,
          message: 'To be warned of a date, mark its field as an expiry under Profile sections.',
        }}
      />
    </Screen>
  );
}
