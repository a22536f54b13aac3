import { useState } from 'react';
import { Button, QueryList, Screen, Sheet } from '../../components/common';
import MailPreference from '../../components/Notices/MailPreference';
import NoticeRow from '../../components/Notices/NoticeRow';
import useNoticeScreen from '../../hooks/notices/useNoticeScreen';
import useAction from '../../hooks/useAction';
import useHeader from '../../hooks/useHeader';
import {
  useNoticesInfiniteQuery,
  useReadNoticeMutation,
  useReadNoticesThroughMutation,
} from '../../services/api/notices';

const EMPTY = {
  icon: 'notifications-outline',
  title: 'Nothing yet',
  message: 'You are told here when something waits for you, is decided, or is published for you.',
};

export default function Inbox({ navigation }) {
  const query = useNoticesInfiniteQuery();
  const screenOf = useNoticeScreen();
  const [read] = useReadNoticeMutation();
  const [readThrough] = useReadNoticesThroughMutation();
  const [showsSettings, setShowsSettings] = useState(false);
  useHeader({
    actions: [{ icon: 'settings-outline', label: 'Inbox settings', onPress: () => setShowsSettings(true) }],
  });

  const firstPage = query.data?.pages[0];
  const readingAll = useAction({
    send: () => readThrough({ id: firstPage.items[0].id }).unwrap(),
    failure: 'Not marked as read',
  });

  function open(notice) {
    if (!notice.readAt) read({ id: notice.id });
    navigation.navigate(...screenOf(notice));
  }

  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={query}
        header={
          firstPage?.unreadNotices > 0 && (
            <Button
              title="Mark all as read"
              icon="checkmark"
              variant="outline"
              size="small"
              style={{ alignSelf: 'flex-end' }}
              loading={readingAll.isRunning}
              onPress={readingAll.run}
            />
          )
        }
        renderItem={(notice) => (
          <NoticeRow notice={notice} onPress={screenOf(notice) ? () => open(notice) : undefined} />
        )}
        empty={EMPTY}
      />
      <Sheet visible={showsSettings} title="Inbox settings" onClose={() => setShowsSettings(false)}>
        <MailPreference />
      </Sheet>
    </Screen>
  );
}
