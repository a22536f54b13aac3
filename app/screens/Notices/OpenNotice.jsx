import { useEffect, useEffectEvent } from 'react';
import { EmptyState, QueryView, Screen } from '../../components/common';
import useNoticeScreen from '../../hooks/notices/useNoticeScreen';
import { useOpenNoticeQuery } from '../../services/api/notices';

// Where a mail's link leads. It gives way to the screen of the notice's item.
export default function OpenNotice({ navigation, route }) {
  const query = useOpenNoticeQuery({ id: route.params.id });
  const screenOf = useNoticeScreen();
  const notice = query.currentData;
  const goOn = useEffectEvent(() => navigation.replace(...(screenOf(notice) ?? ['Inbox'])));
  useEffect(() => {
    if (notice) goOn();
  }, [notice]);

  return (
    <Screen width="form">
      {query.error?.status === 404 ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title="This is not in your inbox"
          message="The mail may have been for another account, or the notice is no longer kept."
          action={{ title: 'Open your inbox', onPress: () => navigation.replace('Inbox') }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
