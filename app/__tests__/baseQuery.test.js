import MockAdapter from 'axios-mock-adapter';
import baseQuery from '../services/api/baseQuery';
import client from '../services/api/client';

const submit = (body) => baseQuery({ url: '/claims', method: 'POST', body }, {});

test('a submission keeps its key until it has been answered', async () => {
  const server = new MockAdapter(client);
  server.onPost().timeoutOnce().onPost().reply(201, {});

  expect((await submit({ n: 1 })).error).toMatchObject({ status: 0, code: 'timeout' });
  await submit({ n: 2 });
  await submit({ n: 1 });
  await submit({ n: 1 });

  const [lost, different, resent, repeated] = server.history.post.map(
    ({ headers }) => headers['Idempotency-Key'],
  );
  expect(resent).toBe(lost);
  expect(new Set([lost, different, repeated]).size).toBe(3);
  server.restore();
});
