import useOnline from '../../hooks/useOnline';
import Banner from './Banner';

// Says that the data below is older than it looks, unless the Offline banner already does.
export default function StaleNotice({ query, style }) {
  const isOnline = useOnline();
  if (!query.isError || (query.error.status === 0 && !isOnline)) return null;
  return (
    <Banner
      tone="warning"
      title="This may be out of date"
      message={query.error.message}
      action={{ title: 'Try again', loading: query.isFetching, onPress: query.refetch }}
      style={style}
    />
  );
}
