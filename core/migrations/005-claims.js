export default async function claims() {}
