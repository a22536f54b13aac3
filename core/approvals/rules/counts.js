/** Home's counts stop here, so that a long queue costs no more than a short one. It reads as "99+". */
export const MOST_COUNTED = 100;

export const showCount = (count) => (count < MOST_COUNTED ? String(count) : `${MOST_COUNTED - 1}+`);
