import SettingsForm from '../../components/Admin/SettingsForm';
import { QueryView, Screen } from '../../components/common';
import useRefreshInView from '../../hooks/useRefreshInView';
import { useGetSettingsQuery } from '../../services/api/session';

export default function Settings() {
  const query = useGetSettingsQuery();
  useRefreshInView(query);
  if (query.data) return <SettingsForm settings={query.data} />;
  return (
    <Screen width="form">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
