import SiteFields from '../../components/Attendance/SiteFields';
import { QueryView, Screen } from '../../components/common';
import useHeader from '../../hooks/useHeader';
import useRefreshInView from '../../hooks/useRefreshInView';
import { useSiteQuery } from '../../services/api/attendance';

export default function SiteForm({ route }) {
  const id = route.params?.id;
  const query = useSiteQuery(id, { skip: !id });
  useRefreshInView(query);
  useHeader({ title: id ? 'Edit site' : 'New site' });
  if (!id || query.currentData) return <SiteFields key={id} site={query.currentData} />;
  return (
    <Screen width="form">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
