import { useContext } from 'react';
import { BarsContext } from './contexts';

export default function useBars() {
  return useContext(BarsContext);
}
