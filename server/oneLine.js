/** A name with a line break could otherwise pass for a line of its own in a mail or a calendar. */
export const oneLine = (text) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');
