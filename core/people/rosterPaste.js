// Cells copied from a spreadsheet: a row for each person, with their name or number and then a cell for each day.
import Papa from 'papaparse';
import { addDays, describeDate, startOfWeek } from '../common/dates.js';
import { invalid } from '../common/errors.js';
import { firstFew, groupBy } from '../common/lists.js';
import { findProblems } from '../common/validation.js';
import { headingFits, isDayHeading, readShift } from '../company/rules/shiftText.js';
import { shiftSchema } from '../company/schemas.js';
import { everyPage } from '../database/paging.js';
import { isWorking } from './rules.js';
import { MOST_ROSTER_ENTRIES } from './schemas.js';
import { listVisibleEmployees } from './visibility.js';
import { fold } from './words.js';

const PEOPLE_PER_PAGE = 250;
const PROBLEMS_SHOWN = 8;
const DAYS_IN_WEEK = 7;

const keyOf = (text) => fold(text).replace(/\s+/g, ' ');

async function readPeopleByKey(ctx) {
  const keyed = [];
  for await (const people of everyPage(ctx, listVisibleEmployees, {}, PEOPLE_PER_PAGE)) {
    for (const { id, fullName, employeeNumber, email } of people.filter(isWorking)) {
      const names = [fullName, employeeNumber, email].filter(Boolean);
      keyed.push(...names.map((name) => ({ key: keyOf(name), id, fullName })));
    }
  }
  return groupBy(keyed, ({ key }) => key);
}

const datesFrom = (first, length) => Array.from({ length }, (_, index) => addDays(first, index));

/** Where the days begin and which dates they are. Without headings they are Monday to Sunday, after one cell. */
function readLayout(firstRow, monday) {
  const headings = firstRow.slice(0, firstRow.findLastIndex(Boolean) + 1);
  const nameColumns = headings.findLastIndex((cell) => !isDayHeading(cell)) + 1;
  const days = headings.slice(nameColumns);
  const week = datesFrom(monday, DAYS_IN_WEEK);
  if (days.length < 2) return { headingRows: 0, firstDay: 1, dates: week };

  // A month's sheet begins on any day of our week, and one whose weeks start on Sunday begins the day before it.
  const possibleStarts = [addDays(monday, -1), ...week];
  const start = possibleStarts.find((date) => headingFits(days[0], date)) ?? monday;
  const dates = datesFrom(start, days.length);
  const misfit = days.findIndex((heading, index) => !headingFits(heading, dates[index]));
  if (misfit >= 0) {
    throw invalid({
      text: `The column “${days[misfit]}” would fall on ${describeDate(dates[misfit])}. Turn to the week that the cells are for, and leave no day out.`,
    });
  }
  // An empty cell above the names is lost when the text is trimmed.
  return { headingRows: 1, firstDay: nameColumns || 1, dates };
}

function findPerson(peopleByKey, cells) {
  const matches = cells.map((cell) => peopleByKey.get(keyOf(cell))).filter(Boolean);
  if (matches.length === 0) return { problem: 'is not the name, number or email of one of your people.' };
  const agreed = matches[0].filter(({ id }) => matches.every((list) => list.some((one) => one.id === id)));
  if (agreed.length === 1) return { person: agreed[0] };
  return { problem: 'could be more than one person. Give only their employee number.' };
}

function readRow(row, { firstDay, dates }, peopleByKey, breakMinutes) {
  const names = row.slice(0, firstDay).filter(Boolean);
  const { person, problem: unknown } = findPerson(peopleByKey, names);
  if (unknown) return { entries: [], problems: [`“${names.join(' ')}” ${unknown}`] };

  const problems = [];
  if (row.slice(firstDay + dates.length).some(Boolean))
    problems.push(`${person.fullName} has more than ${dates.length} days. Copy a heading above each day.`);
  const entries = dates.map((date, index) => {
    const cell = row[firstDay + index] ?? '';
    const { shift, problem } = readShift(cell, breakMinutes);
    const [refusal] = Object.entries((shift && findProblems(shiftSchema, shift)) ?? {});
    const fault = problem ?? (refusal && `has a wrong ${refusal[0].replace('Minutes', '')}. ${refusal[1]}`);
    if (fault) problems.push(`${person.fullName}, ${describeDate(date)}: “${cell}” ${fault}`);
    return { employeeId: person.id, date, shift };
  });
  return { person, entries, problems };
}

/** The roster `entries` that the cells mean. Any cell that is unclear refuses them all. */
export async function readPastedRoster(ctx, { week, text, breakMinutes }) {
  const { data } = Papa.parse(text, { delimiter: '\t', skipEmptyLines: 'greedy' });
  const rows = data.map((row) => row.map((cell) => cell.trim()));
  const layout = readLayout(rows[0] ?? [], startOfWeek(week));
  const ofPeople = rows.slice(layout.headingRows);
  if (!ofPeople.some((row) => row.length > 1))
    throw invalid({ text: 'Copy the cells from a spreadsheet: a name or number, then a cell for each day.' });
  if (ofPeople.length * layout.dates.length > MOST_ROSTER_ENTRIES)
    throw invalid({ text: `Paste at most ${MOST_ROSTER_ENTRIES} days at a time.` });

  const peopleByKey = await readPeopleByKey(ctx);
  const read = ofPeople.map((row) => readRow(row, layout, peopleByKey, breakMinutes));
  const repeated = [...groupBy(read, ({ person }) => person?.id)]
    .filter(([id, own]) => id && own.length > 1)
    .map(([, [{ person }]]) => `${person.fullName} has more than one row.`);
  const problems = [...read.flatMap((row) => row.problems), ...repeated];
  if (problems.length > 0) throw invalid({ text: firstFew(problems, PROBLEMS_SHOWN).join('\n') });
  return { entries: read.flatMap(({ entries }) => entries) };
}
