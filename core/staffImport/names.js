import { fold } from '../people/words.js';

export const nameWords = (name) => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [];

/** A person's name without case, accents or order: "TAN, Mei" is "Mei Tan". */
export const personKey = (name) => nameWords(name).sort().join(' ');

/** The name of a site, department, region or schedule, without case, accents or full stops. */
export const nameKey = (name) =>
  fold(name)
    .replace(/[\s.]+/g, ' ')
    .trim();
