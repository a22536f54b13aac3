export default function multipart({ blob, name }) {
  const data = new FormData();
  data.append('file', blob, name);
  return { data };
}
