import { yearOf } from '../../../core/common/dates';
import useCompanyTime from '../useCompanyTime';

export default function useThisYear() {
  return yearOf(useCompanyTime().today);
}
