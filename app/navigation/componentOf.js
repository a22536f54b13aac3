import { lazy } from 'react';

const loaded = new WeakMap();

/** A registry entry's `component`, or the one that its `load` imports when first drawn. */
export default function componentOf({ component, load }) {
  if (component) return component;
  if (!loaded.has(load)) loaded.set(load, lazy(load));
  return loaded.get(load);
}
