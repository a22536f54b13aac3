import { inMegabytes, LIMITS } from '../../common/limits.js';

const MESSAGES = {
  suggested: (reason) => reason,
  unchecked: () => 'Its name points to them, but it has no readable text, so its content is unchecked.',
  unnamed_file: () => 'No employee’s number, email or name was found in this file.',
  unnamed_page: () => 'No employee’s number, email or name was found on this page.',
  no_name: () => 'It gives their number or email, but their name is not in the text.',
  namesakes: (name) => `More than one person is called ${name}, and nothing proves whose this is.`,
  several_people: (people) => `It names more than one person: ${people}.`,
  several_statements: ({ label, isPointed }) =>
    `It may hold a second statement: ${isPointed ? 'the place you pointed to' : `“${label}”`} appears again with another value, or with none.`,
  name_and_text_differ: (owner) =>
    owner
      ? `The number or email is that of ${owner}, but the name is someone else’s.`
      : 'The name on it is someone else’s.',
  unknown_number: (number) =>
    `It gives the employee number “${number.slice(0, 40).toUpperCase()}”, which nobody has.`,
  unknown_email: () => 'It gives their name, but an email that is not theirs.',
  blank_number: () => 'It gives their name, but its employee number is not filled in.',
  no_text: () => 'It has no text to match by, as with a scan or a blank page.',
  locked: () => 'It needs a password, so its text cannot be read, and its name points to nobody.',
  too_long: () => 'It is too long for one person’s document, and its later pages were not checked.',
  taken_out: () => 'An admin took this page out of another entry.',
  doubled: () => 'This person has more than one document in the batch.',
  not_pdf: () => 'This file is not a PDF.',
  cut_off: () => 'This PDF is cut off: its end is missing. Export or download it again.',
  damaged: () => 'This PDF is damaged and cannot be read. Export it again.',
  damaged_in_zip: () => 'This file is damaged in the ZIP, or packed in an unusual way. Make the ZIP again.',
  locked_zip: () => 'The ZIP needs a password. Unpack it, and upload the PDFs or a ZIP without one.',
  too_large: () => `This file is over the limit of ${inMegabytes(LIMITS.adminFileBytes)}.`,
  signed: () =>
    'This PDF is digitally signed, and splitting would break the signature. Export one file a person.',
  protected: () => 'This PDF is password-protected, so it cannot be split. Export one file a person.',
};

export const describeProblem = (code, ...details) => MESSAGES[code](...details);

export const heldBack = (code, ...details) => ({
  problemCode: code,
  problem: describeProblem(code, ...details),
});
