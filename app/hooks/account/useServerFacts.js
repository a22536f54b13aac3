import { useServerFactsQuery } from '../../services/api/session';

/** `isSetUp` and `sendsMail`, which are undefined until the server has said. `options` are RTK Query's. */
export default function useServerFacts(options) {
  return useServerFactsQuery(undefined, options).data ?? {};
}
