import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { interruptedEdits, watchForm } from '../services/offline/interruptedForms';

// Params come back from the address as strings, and in any order.
const placeOf = ({ name, params = {} } = {}) => [
  name,
  Object.keys(params)
    .filter((key) => params[key] !== undefined)
    .sort()
    .map((key) => `${key}=${params[key]}`),
];

/**
 * Carries a form's typing over an expired sign-in. `edits` is what was unsaved then, and `keep(read)` says how to
 * read what is unsaved now. A form is known by its screen, its fields and its `subject`.
 */
export default function useResumedEdits(initialValues, subject) {
  const route = useContext(NavigationRouteContext);
  const [name] = useState(() => JSON.stringify([placeOf(route), Object.keys(initialValues), subject]));
  const [edits] = useState(() => interruptedEdits(name));
  const read = useRef(null);
  useEffect(() => watchForm(name, () => read.current()), [name]);
  const [keep] = useState(() => (readEdits) => {
    read.current = readEdits;
  });
  return { edits, keep };
}
