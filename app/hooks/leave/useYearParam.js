import { useNavigation, useRoute } from '@react-navigation/native';
import useThisYear from './useThisYear';

// The year that a screen shows, kept in its address so that a reload or a link returns to it.
export default function useYearParam(fallback = undefined) {
  const navigation = useNavigation();
  const thisYear = useThisYear();
  const year = Number(useRoute().params?.year) || (fallback ?? thisYear);
  return [year, (next) => navigation.setParams({ year: next })];
}
