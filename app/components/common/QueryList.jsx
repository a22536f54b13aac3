import { isValidElement, memo, startTransition, useContext, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants';
import useRefreshInView from '../../hooks/useRefreshInView';
import Button from './Button';
import { ScrollingContext } from './contexts';
import EmptyState from './EmptyState';
import GroupedRow from './GroupedRow';
import { itemsOf, shownData } from './queryData';
import QueryError from './QueryError';
import { SCROLL_PROPS } from './scrolling';
import SkeletonRows from './SkeletonRows';
import Stack from './Stack';
import StaleNotice from './StaleNotice';
import useRefreshControl from './useRefreshControl';
import VirtualList from './VirtualList';

// About a screenful.
const FIRST_ROWS = 8;

const idOf = (item) => item.id;
const asGiven = (items) => items;

function toRows(items, sectionOf) {
  const headings = items.map((item) => sectionOf?.(item) ?? '');
  return items.map((item, index) => ({
    item,
    index,
    heading: headings[index],
    isFirst: headings[index] !== headings[index - 1],
    isLast: headings[index] !== headings[index + 1],
  }));
}

const ItemRow = memo(({ item, index, renderItem, ...place }) => (
  <GroupedRow isTop={index === 0} {...place}>
    {renderItem(item, index)}
  </GroupedRow>
));

// The rows past the first screenful follow in slices, which let a press in.
function EmbeddedRows({ rows, keyOf, renderItem }) {
  const [count, setCount] = useState(FIRST_ROWS);
  useEffect(() => startTransition(() => setCount(Math.max(rows.length, FIRST_ROWS))), [rows.length]);
  return rows
    .slice(0, count)
    .map((row) => <ItemRow key={keyOf(row.item)} {...row} renderItem={renderItem} />);
}

function Placeholder({ failed, hasData, empty }) {
  if (!hasData) return failed ? <QueryError query={failed} /> : <SkeletonRows />;
  return isValidElement(empty) ? empty : <EmptyState {...empty} />;
}

// `renderItem(item, index)` draws a row, usually a ListRow. `empty` is EmptyState's props. `sectionOf(item)` heads
// each run of rows, and `select(items)` sorts them or adds local ones. In `<Screen scroll={false}>` it is
// virtualised and loads more by itself; inside something that scrolls it is a plain card with "Show more",
// or with "Show all" where `onShowAll` opens a screen for the whole list. `limit` is then the most rows to draw.
export default function QueryList({
  query,
  renderItem,
  keyOf = idOf,
  select = asGiven,
  sectionOf,
  empty,
  header,
  footer,
  onRefresh,
  onShowAll,
  limit,
}) {
  const isEmbedded = useContext(ScrollingContext);
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  useRefreshInView(query);

  // Only these parts of the query are drawn, so a refresh that brings nothing new draws nothing.
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const failed = query.isError ? query : null;
  const mayLoadMore = hasNextPage && !query.isFetching && !failed;
  const data = shownData(query);
  const hasData = data !== undefined;
  const items = useMemo(() => select(itemsOf(data)), [data, select]);
  const rows = useMemo(() => toRows(items.slice(0, limit), sectionOf), [items, limit, sectionOf]);

  const top = (
    <View>
      {!!header && <Stack style={{ paddingBottom: SPACING.lg }}>{header}</Stack>}
      {!!failed && (hasData || rows.length > 0) && (
        <StaleNotice query={failed} style={{ marginBottom: SPACING.lg }} />
      )}
    </View>
  );
  const bottom = (
    <View>
      {rows.length === 0 && <Placeholder failed={failed} hasData={hasData} empty={empty} />}
      {(!!hasNextPage || rows.length < items.length) && (
        <Button
          title={onShowAll ? 'Show all' : 'Show more'}
          variant="plain"
          loading={isFetchingNextPage}
          // A virtualised list loads more as the keyboard scrolls it, and would push a focused button out of sight.
          {...(!isEmbedded && { tabIndex: -1 })}
          onPress={onShowAll ?? fetchNextPage}
          style={{ alignSelf: 'center', marginTop: SPACING.sm }}
        />
      )}
      {!!footer && <Stack style={{ paddingTop: SPACING.lg }}>{footer}</Stack>}
    </View>
  );

  if (isEmbedded) {
    return (
      <View>
        {top}
        <EmbeddedRows rows={rows} keyOf={keyOf} renderItem={renderItem} />
        {bottom}
      </View>
    );
  }

  return (
    <View style={{ flex: 1, marginHorizontal: -SPACING.lg }}>
      <ScrollingContext value>
        <VirtualList
          {...SCROLL_PROPS}
          data={rows}
          keyExtractor={({ item }) => String(keyOf(item))}
          renderItem={({ item: row }) => <ItemRow {...row} renderItem={renderItem} />}
          ListHeaderComponent={top}
          ListFooterComponent={bottom}
          onEndReached={mayLoadMore ? fetchNextPage : undefined}
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxxl }}
        />
      </ScrollingContext>
    </View>
  );
}
