import OwnItemRow from '../../components/Approvals/OwnItemRow';
import { QueryList, Screen } from '../../components/common';
import { usePendingItemsInfiniteQuery } from '../../services/api/notices';

export default function PendingItems() {
  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={usePendingItemsInfiniteQuery()}
        renderItem={(item) => <OwnItemRow item={item} />}
        empty={{
          title: 'Nothing is pending',
          message: 'What you send for approval shows here until it is decided.',
        }}
      />
    </Screen>
  );
}
