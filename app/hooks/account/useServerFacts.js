import { useServerFactsQuery } from '../../services/api/session';

/** `isSetUp` and `sendsMail`, which are undefined until the server has said. `options` are RTK Query's. */
export default function useServerFacts(options) {
  const { data, isLoading } = useServerFactsQuery(undefined, options);
  return { ...data, isLoading };
}
