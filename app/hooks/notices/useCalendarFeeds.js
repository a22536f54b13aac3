import { useState } from 'react';
import { FEED_PERMISSIONS } from '../../../core/notices/rules/feeds';
import { can } from '../../../core/common/permissions';
import { serverUrl } from '../../services/api/client';
import {
  useCalendarFeedsQuery,
  useCreateCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} from '../../services/api/notices';
import useAction from '../useAction';
import useSession from '../useSession';

export default function useCalendarFeeds() {
  const { employee } = useSession();
  const query = useCalendarFeedsQuery();
  const [create] = useCreateCalendarFeedMutation();
  const [revoke] = useRevokeCalendarFeedMutation();
  const [address, setAddress] = useState(null);

  async function makeFeed(scope) {
    const feed = await create({ scope }).unwrap();
    if (feed.url) return feed;
    // This repeated a request whose answer, the only copy of the address, was lost.
    await revoke({ id: feed.id });
    return create({ scope }).unwrap();
  }

  const creating = useAction({
    send: makeFeed,
    done: ({ url }) => setAddress(url.startsWith('/') ? serverUrl() + url : url),
    failure: 'No feed was made',
  });
  const revoking = useAction({
    question: {
      title: 'Revoke this feed?',
      message: 'Its address stops working, and calendars that use it stop updating.',
      confirmLabel: 'Revoke feed',
    },
    send: (id) => revoke({ id }).unwrap(),
    done: () => ({ title: 'Feed revoked' }),
    failure: 'Not revoked',
  });

  return {
    query,
    scopes: Object.keys(FEED_PERMISSIONS).filter((scope) => can(employee, FEED_PERMISSIONS[scope])),
    address,
    closeAddress: () => setAddress(null),
    create: creating.run,
    revoke: revoking.run,
  };
}
