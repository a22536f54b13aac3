import { useDispatch, useSelector } from 'react-redux';
import { preferencesChanged, selectPreferences } from '../redux/preferences';

/** The device's preferences, and the function that changes some of them. */
export default function usePreferences() {
  const dispatch = useDispatch();
  return [useSelector(selectPreferences), (changes) => dispatch(preferencesChanged(changes))];
}
