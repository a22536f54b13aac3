import { readFileSync } from 'node:fs';
import path from 'node:path';
import features from '../navigation/registry';

test('the web page keeps its sign-in form off exactly the screens that open without a sign-in', () => {
  const page = readFileSync(path.join(__dirname, '../public/index.html'), 'utf8');
  const open = features
    .flatMap(({ screens = [] }) => screens)
    .filter(({ name, access }) => name !== 'SignIn' && ['public', 'signedOut'].includes(access));
  const listed = /data-except="(.*?)"/.exec(page)[1].split(' ');
  expect(new Set(listed)).toEqual(new Set(open.map((screen) => screen.path.split('/')[0])));
});
