import { useNavigation } from '@react-navigation/native';
import { yearOf } from '../../../core/common/dates';
import { yearToClose } from '../../hooks/leave/useYearEnd';
import useCompanyTime from '../../hooks/useCompanyTime';
import useSession from '../../hooks/useSession';
import { useYearEndInfiniteQuery } from '../../services/api/leave';
import { Banner, itemsOf } from '../common';

const awaitsDays = ({ types }) => types.some(({ isDone, carried }) => !isDone && carried > 0);

// Nothing carries over by itself, so after New Year the admins are reminded. The preview's first page tells.
export default function YearEndNotice() {
  const navigation = useNavigation();
  const { company } = useSession();
  const { today } = useCompanyTime();
  const year = yearToClose(today);
  const isOver = year < yearOf(today) && year >= yearOf(company.createdAt);
  const { currentData } = useYearEndInfiniteQuery({ year }, { skip: !isOver });
  if (!itemsOf(currentData).some(awaitsDays)) return null;
  return (
    <Banner
      tone="warning"
      title={`Leave from ${year} has not been carried over`}
      message="Staff cannot use those days until you close the year."
      action={{ title: 'Preview the year end', onPress: () => navigation.navigate('YearEnd') }}
    />
  );
}
