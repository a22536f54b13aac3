import { summarizeChange } from '../../utils/profile';
import ChangeDetails from './ChangeDetails';

export default {
  profile: {
    label: 'Profile change',
    icon: 'person-outline',
    summarize: summarizeChange,
    Details: ChangeDetails,
    ownScreen: (id) => ['ProfileChangeDetail', { id }],
  },
};
