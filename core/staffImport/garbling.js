// A CSV file that is not Unicode is read in the code page of the company's region. Text saved in another encoding then
// comes out as what nobody writes, which is refused (山田 as "ŽR“c"), or as other letters, which only a person can
// judge (Dvořák as "Dvoøák").
import { mapWithPauses } from './pauses.js';

const LONGEST_EXAMPLE = 60;

// What the bytes above ASCII become in Windows-1252, but for the no-break space.
const UPPER = '[¡-ÿŒœŠšŽžŸƒˆ˜€‚„…†‡‰‹›‘’“”•–—™]';

// A damaged character, a sign that nobody types, or a longer run than a Western word has.
const IN_ANY_TEXT = new RegExp(String.raw`[\uFFFDƒˆ˜†‡‰¤¦¬¯±¶¸÷]|(?![–—…•]{5})${UPPER}{5}`);
const IN_A_NAME = new RegExp(
  [
    // A word with no plain letter, or a long run.
    String.raw`(^|\s)${UPPER}{2,}(\s|$)|${UPPER}{4}`,
    '[¡-©®°²³µ¹¼-¿×€‚…‹›•™]',
    // Punctuation or a capital where a letter belongs.
    String.raw`[^\s(][“„«]\p{L}|[”»]\p{Ll}|(^|\s)[–—]\p{L}|\p{Ll}–\p{Ll}|\p{L}—\p{Ll}`,
    String.raw`\p{Ll}[ŒŠŽ]|Ÿ\p{Ll}|\p{Ll}‘(?!\p{L})`,
  ].join('|'),
  'u',
);

const NAME_FIELDS = new Set(['fullName', 'firstName', 'lastName']);

export const GARBLED =
  'A character is damaged or garbled, as when a file is in the encoding of another region, an old Mac or DOS. Save it as "CSV UTF-8" or XLSX.';

/** A few real names, such as Üç, look garbled too, so in Unicode and XLSX a name is taken as it stands. */
export const isGarbled = (field, text, codePage) =>
  IN_ANY_TEXT.test(text) || (Boolean(codePage) && NAME_FIELDS.has(field) && IN_A_NAME.test(text));

/**
 * `{name, examples}`, or null where the code page decided nothing. The examples hold every character that it did
 * decide, so if they are right, the whole file is.
 */
export async function describeAssumption(ctx, name, rows, columns) {
  const examples = new Map();
  await mapWithPauses(ctx, rows, ({ cells }) => {
    for (const text of columns.map(({ index }) => cells[index] ?? '')) {
      for (const { 0: character, index } of text.matchAll(/\P{ASCII}/gu)) {
        const start = Math.max(0, Math.min(index - LONGEST_EXAMPLE / 2, text.length - LONGEST_EXAMPLE));
        if (!examples.has(character)) examples.set(character, text.slice(start, start + LONGEST_EXAMPLE));
      }
    }
  });
  return examples.size > 0 ? { name, examples: [...new Set(examples.values())] } : null;
}
