// Text in Shift-JIS, GBK, Big5, EUC-KR or another regional encoding arrives here read as Windows-1252: 山田 is "ŽR“c".

// What the bytes above ASCII become, but for the no-break space.
const UPPER = '[¡-ÿŒœŠšŽžŸƒˆ˜€‚„…†‡‰‹›‘’“”•–—™]';

// A damaged character, a sign that nobody types, or a longer run than a Western word has.
const IN_ANY_TEXT = new RegExp(String.raw`[\uFFFDƒˆ˜†‡‰¤¦¬¯±¶¸÷]|(?![–—…•]{5})${UPPER}{5}`);
const IN_A_NAME = new RegExp(
  [
    // A word with no plain letter, or a long run.
    String.raw`(^|\s)${UPPER}{2,}(\s|$)|${UPPER}{4}`,
    '[¡-©®°²³µ¹¼-¿×€‚…‹›•™]',
    // Punctuation or a capital where a letter belongs.
    String.raw`[^\s(][“„«]\p{L}|[”»]\p{Ll}|(^|\s)[–—]\p{L}|\p{Ll}–\p{Ll}|\p{Ll}[ŒŠŽ‘](?!\p{L})`,
  ].join('|'),
  'u',
);

const NAME_FIELDS = new Set(['fullName', 'firstName', 'lastName']);

export const GARBLED =
  'A character is damaged or garbled, as when a file is in a regional encoding such as Shift-JIS or GBK. Save it as "CSV UTF-8" or XLSX.';

/** A few real names, such as Üç, look garbled too, so in Unicode and XLSX a name is taken as it stands. */
export const isGarbled = (field, text, isEncodingAssumed) =>
  IN_ANY_TEXT.test(text) || (isEncodingAssumed && NAME_FIELDS.has(field) && IN_A_NAME.test(text));
