import { useDispatch } from 'react-redux';
import { signOut } from '../../redux/session';
import usePreferences from '../usePreferences';
import useSession from '../useSession';

export default function useAccount() {
  const dispatch = useDispatch();
  const { employee, company } = useSession();
  const [{ themeMode }, changePreferences] = usePreferences();
  return {
    employee,
    company,
    themeMode,
    setThemeMode: (mode) => changePreferences({ themeMode: mode }),
    signOut: () => dispatch(signOut()),
  };
}
