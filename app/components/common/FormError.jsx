import Banner from './Banner';

// `<FormError error={form.error} />`, best placed beside the submit button. Takes a message or a client error.
export default function FormError({ error }) {
  return error ? <Banner tone="danger" message={error.message ?? error} /> : null;
}
