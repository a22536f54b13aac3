export default async function attendance() {}
