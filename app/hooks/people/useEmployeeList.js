import { useState } from 'react';
import { useEmployeesInfiniteQuery } from '../../services/api/people';
import useDebounced from '../useDebounced';

export default function useEmployeeList() {
  const [text, setText] = useState('');
  const [status, setStatus] = useState('current');
  const search = useDebounced(text.trim()) || undefined;
  const query = useEmployeesInfiniteQuery({ search, status });
  const isAlone = !search && status === 'current' && query.currentData?.pages[0].items.length === 1;
  return { text, setText, status, setStatus, search, query, isAlone };
}
