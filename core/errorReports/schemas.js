import { choice, listOf, record, text } from '../common/fields.js';
import { ERROR_KINDS, ERROR_NAMES, FRAME_PATTERN, MAX_FRAMES, PLATFORMS } from './rules.js';

// No field takes free text, so a report has nowhere to carry a message, an address or an id.
export const errorReportSchema = record({
  kind: choice(ERROR_KINDS).required(),
  errorName: choice(ERROR_NAMES).required(),
  platform: choice(PLATFORMS).required(),
  appVersion: text().matches(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/, 'Give a version such as 1.2.0.'),
  screen: text().matches(/^[A-Za-z]{1,40}$/, "Give the screen's name, in letters only."),
  frames: listOf(
    text().matches(FRAME_PATTERN, 'Give a place in the app, as script:line:column.'),
    MAX_FRAMES,
  ).required(),
});
