import { useNavigation, useRoute } from '@react-navigation/native';

// How many leave years from the present one a screen shows, kept in its address so that a reload returns to it.
export default function useYearOffset() {
  const navigation = useNavigation();
  return [Number(useRoute().params?.yearOffset) || 0, (yearOffset) => navigation.setParams({ yearOffset })];
}
