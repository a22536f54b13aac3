import { inMegabytes, LIMITS } from '../../common/limits.js';

const MESSAGES = {
  suggested: (reason) => reason,
  unnamed_file: () => 'No employee number or email was found in the file’s name.',
  unnamed_page: () => 'No labelled employee number or email was found on this page.',
  several_people: (people) => `It names more than one person: ${people}.`,
  name_and_text_differ: (named, others) =>
    `The file’s name says ${named}, but its text or folder says ${others}.`,
  unknown_number: (number) =>
    `It gives the employee number “${number.slice(0, 40).toUpperCase()}”, which nobody has.`,
  no_text: () => 'It has no text to match by, as with a scan or a blank page.',
  locked: () => 'It needs a password, so its text cannot be read, and its name matches nobody for certain.',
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
