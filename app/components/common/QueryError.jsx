import EmptyState from './EmptyState';

function explain({ status, message }) {
  if (status === 0) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: 'No connection to the server',
      message: 'This is not saved on this device yet. Check your connection and try again.',
    };
  }
  if (status === 403) return { icon: 'lock-closed-outline', tone: 'neutral', title: 'No access', message };
  if (status === 404) return { icon: 'search-outline', tone: 'neutral', title: 'Not found', message };
  return { icon: 'alert-circle-outline', tone: 'danger', title: 'This could not be loaded', message };
}

export default function QueryError({ query }) {
  const retry = { title: 'Try again', icon: 'refresh', loading: query.isFetching, onPress: query.refetch };
  return <EmptyState {...explain(query.error)} action={query.error.status === 404 ? undefined : retry} />;
}
