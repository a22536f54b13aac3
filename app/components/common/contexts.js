import { createContext } from 'react';

// True where rows run from edge to edge of a card, and so bring their own padding.
export const FlushRowsContext = createContext(false);

// True inside something that already scrolls, where a list must not scroll by itself.
export const ScrollingContext = createContext(false);

// Scrolls a view into sight, on a phone.
export const RevealContext = createContext(() => {});

// True while the screen is sending something, when nothing on it may be pressed or edited.
export const LockedContext = createContext(false);

// Runs an async function with the screen locked, and answers as it does.
export const WhileLockedContext = createContext((work) => work());
