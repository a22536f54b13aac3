import Papa from 'papaparse';

/** The rows of the hours export, by column title. */
export async function exportedHours(person, query) {
  const csv = await person.get(`/attendance/export?${query}`);
  return Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data;
}
