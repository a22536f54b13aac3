export default async function profile() {}
