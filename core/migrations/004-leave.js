export default async function leave() {}
