import { FlashList } from '@shopify/flash-list';
import { Fragment, isValidElement, useContext } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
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

function toRows(items, sectionOf) {
  const headings = items.map((item) => sectionOf?.(item) ?? '');
  return items.map((item, index) => ({
    item,
    index,
    place: {
      heading: headings[index],
      isTop: index === 0,
      isFirst: headings[index] !== headings[index - 1],
      isLast: headings[index] !== headings[index + 1],
    },
  }));
}

function Placeholder({ query, hasData, empty }) {
  if (!hasData) return query.isError ? <QueryError query={query} /> : <SkeletonRows />;
  return isValidElement(empty) ? empty : <EmptyState {...empty} />;
}

// `renderItem(item, index)` draws a row, usually a ListRow. `empty` is EmptyState's props. `sectionOf(item)` heads
// each run of rows, and `select(items)` sorts them or adds local ones. In `<Screen scroll={false}>` it is
// virtualised and loads more by itself; inside something that scrolls it is a plain card with "Show more".
export default function QueryList({
  query,
  renderItem,
  keyOf = (item) => item.id,
  select = (items) => items,
  sectionOf,
  empty,
  header,
  footer,
  onRefresh = query.refetch,
}) {
  const isEmbedded = useContext(ScrollingContext);
  const refreshControl = useRefreshControl(onRefresh);
  useRefreshOnFocus(query);

  const data = shownData(query);
  const rows = toRows(select(itemsOf(data)), sectionOf);
  const keyOfRow = ({ item }) => String(keyOf(item));
  const drawRow = ({ item, index, place }) => <GroupedRow {...place}>{renderItem(item, index)}</GroupedRow>;

  const top = (
    <View>
      {!!header && <Stack style={{ paddingBottom: SPACING.lg }}>{header}</Stack>}
      {(data !== undefined || rows.length > 0) && (
        <StaleNotice query={query} style={{ marginBottom: SPACING.lg }} />
      )}
    </View>
  );
  const bottom = (
    <View>
      {rows.length === 0 && <Placeholder query={query} hasData={data !== undefined} empty={empty} />}
      {!!query.hasNextPage && (
        <Button
          title="Show more"
          variant="plain"
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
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
        {rows.map((row) => (
          <Fragment key={keyOfRow(row)}>{drawRow(row)}</Fragment>
        ))}
        {bottom}
      </View>
    );
  }

  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  };
  return (
    <View style={{ flex: 1, marginHorizontal: -SPACING.lg }}>
      <ScrollingContext value>
        <FlashList
          {...SCROLL_PROPS}
          data={rows}
          keyExtractor={keyOfRow}
          renderItem={({ item: row }) => drawRow(row)}
          ListHeaderComponent={top}
          ListFooterComponent={bottom}
          onEndReached={loadMore}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxxl }}
        />
      </ScrollingContext>
    </View>
  );
}
