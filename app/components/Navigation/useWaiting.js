const useNone = () => 0;

/** A tab's or menu row's badge `count`, and the `label` that tells it to a screen reader. */
export default function useWaiting({ title, useBadge = useNone }) {
  const count = useBadge();
  return { count, label: count ? `${title}, ${count} waiting` : title };
}
