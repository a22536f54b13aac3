import useRefreshInView from '../../hooks/useRefreshInView';
import { shownData } from './queryData';
import QueryError from './QueryError';
import SkeletonRows from './SkeletonRows';
import StaleNotice from './StaleNotice';

const ROWS = <SkeletonRows />;

// Calls `children(data)` once there is data, fresh or cached; until then shows `skeleton` or the error.
// `keepPrevious` leaves the last answer up while other arguments load, as when paging a calendar.
export default function QueryView({ query, skeleton = ROWS, keepPrevious = false, children }) {
  useRefreshInView(query);
  const data = keepPrevious && query.isFetching ? query.data : shownData(query);
  if (data === undefined) return query.isError ? <QueryError query={query} /> : skeleton;
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}
