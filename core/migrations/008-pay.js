export default async function pay() {}
