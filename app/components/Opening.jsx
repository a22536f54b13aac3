import { QueryView, Screen, SkeletonRows } from './common';

/** A form's screen while what it starts from is being fetched, or could not be. */
export default function Opening({ query }) {
  return (
    <Screen width="form">
      <QueryView query={query}>{() => <SkeletonRows />}</QueryView>
    </Screen>
  );
}
