import { useCallback, useState } from 'react';
import { useReadWholeMutation } from '../../services/api/profile';
import { showToast } from '../../utils/toast';
import useWhileInView from '../useWhileInView';

/** Fetches sensitive values from `url` when asked to, and holds them as `whole` only while their screen is in view. */
export default function useReveal(url) {
  const [read, { isLoading }] = useReadWholeMutation();
  const [whole, setWhole] = useState(null);
  useWhileInView(useCallback(() => () => setWhole(null), []));

  async function show() {
    const reading = read(url);
    const { data, error } = await reading;
    reading.reset();
    if (error) showToast({ tone: 'danger', title: 'Not shown', message: error.message });
    else setWhole(data);
  }

  return { whole, isLoading, toggle: whole ? () => setWhole(null) : show };
}
