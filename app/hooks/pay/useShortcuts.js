// A phone has no keyboard to review with. The browser's twin listens for keys.
export const HAS_SHORTCUTS = false;

export default function useShortcuts() {}
