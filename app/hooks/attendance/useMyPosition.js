import { useEffect, useState } from 'react';
import createLocator from '../../services/location';

/** Reads the position once, on request. `find()` resolves to the fix or null; `problem` then says why. */
export default function useMyPosition() {
  const [locator] = useState(createLocator);
  const [state, setState] = useState({ isFinding: false });
  useEffect(() => locator.stop, [locator]);

  async function find() {
    setState({ isFinding: true });
    const outcome = await locator.locate();
    locator.stop();
    setState({ isFinding: false, ...outcome });
    return outcome.fix;
  }

  return { ...state, find };
}
