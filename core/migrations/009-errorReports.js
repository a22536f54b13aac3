export default async function errorReports() {}
