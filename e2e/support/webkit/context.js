// Drives the system's WebKitGTK, where Playwright's own build of WebKit would have to be downloaded. Playwright attaches to
// its Web Inspector, as it does to Safari on a phone. What that cannot do is done here, under Playwright's own names.
import { execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect, webkit } from '@playwright/test';
import { WebSocket } from 'ws';
import { freePort } from '../../../scripts/support/freePort.js';

/** Starts a program. `until(promise)` fails with what the program said if it ends first. */
function start(command, parameters, env) {
  const child = spawn(command, parameters, { env: { ...process.env, ...env } });
  const ended = once(child, 'exit');
  let complaints = '';
  child.stderr.on('data', (text) => {
    complaints += text;
  });
  const fail = () => Promise.reject(new Error(`${command} ended: ${complaints}`));
  return {
    input: child.stdin,
    lines: createInterface(child.stdout),
    until: (promise) => Promise.race([promise, ended.then(fail)]),
    stop: () => child.kill() && ended,
  };
}

/** A screen for one window, so that a click can reach no other. */
async function startScreen({ width, height }) {
  const screen = start('Xvfb', [
    '-displayfd',
    '1',
    '-nolisten',
    'tcp',
    '-screen',
    '0',
    `${width}x${height}x24`,
  ]);
  const [number] = await screen.until(once(screen.lines, 'line'));
  const env = { DISPLAY: `:${number}` };
  const click = (x, y) =>
    promisify(execFile)('xdotool', ['mousemove', x, y, 'click', 1].map(String), {
      env: { ...process.env, ...env },
    });
  return { env, click, stop: screen.stop };
}

async function startWindow(settings, env) {
  const host = start(
    'gjs',
    ['-m', path.join(import.meta.dirname, 'window.gjs.js'), JSON.stringify(settings)],
    env,
  );
  const events = new EventEmitter();
  host.lines.on('line', (name) => events.emit(name));
  const next = (name) => host.until(once(events, name));
  await next('loaded');
  async function command(name, value) {
    host.input.write(`${JSON.stringify({ name, value })}\n`);
    await next(name);
  }
  return { next, command, stop: host.stop };
}

async function attach(address) {
  let target;
  await expect(async () => {
    [target] = (await (await fetch(`http://${address}`)).text()).match(/\/socket\/\d+\/\d+\/WebPage/);
  }).toPass();

  let socket;
  const transport = {
    open() {
      socket = new WebSocket(`ws://${address}${target}`, { allowSynchronousEvents: false })
        .on('message', (message) => transport.onmessage(JSON.parse(message)))
        .on('error', (error) => transport.onclose(error.message))
        .on('close', () => transport.onclose());
    },
    // Playwright passes its own scripts off as gestures, which would let a picker open where a real tap does not.
    send: (message) =>
      socket.send(JSON.stringify(message).replace(/(?<="emulateUserGesture\\":)true/, 'false')),
    close: () => socket.terminate(),
  };
  return webkit.connectOverCDP(transport);
}

/** Runs in the page. Playwright would make up the events of a click; this has the screen's pointer make them. */
function clickForReal() {
  Object.assign(Reflect.get(window, '__pwWebViewInput'), {
    mouseMove() {},
    async mouseEvent({ type, x, y }) {
      if (type !== 'click') return;
      const released = new Promise((resolve) => {
        window.onRealClick = resolve;
      });
      await Promise.all([released, window.clickScreen(Math.round(x), Math.round(y))]);
    },
  });
  window.addEventListener('pointerup', () => setTimeout(() => window.onRealClick()), true);
  window.addEventListener('pointerdown', ({ isTrusted }) => {
    if (!isTrusted) throw new Error('A click was made up, and not made by the pointer.');
  });
}

/** A context with one page. Its `close` also ends the window and its screen. */
export async function openWebKit({ baseURL, viewport, locale, timezoneId }) {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'leave-claims-webkit-'));
  const screen = await startScreen(viewport);
  const inspector = `127.0.0.1:${await freePort()}`;
  const device = await startWindow(
    // On the app's own site: Playwright takes a move to another site's process for a cancelled load.
    { ...viewport, locale, timezoneId, url: `${baseURL}/app/icons/icon-192.png` },
    { ...screen.env, WEBKIT_INSPECTOR_HTTP_SERVER: inspector, GDK_BACKEND: 'x11', NO_AT_BRIDGE: '1' },
  );
  const browser = await attach(inspector);
  const [context] = browser.contexts();
  const [page] = context.pages();
  await page.exposeFunction('clickScreen', screen.click);
  await page.addInitScript(clickForReal);
  // A service worker's requests would get past `setOffline`.
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);

  async function setFiles(files) {
    const paths = [];
    for (const { name, buffer } of [files].flat()) {
      paths.push(path.join(folder, name));
      await writeFile(paths.at(-1), buffer);
    }
    await device.command('setFiles', paths);
  }

  const { goto, waitForEvent } = page;
  Object.assign(page, {
    goto: (url, options) => goto.call(page, new URL(url, baseURL).href, options),
    waitForEvent: (name, options) =>
      name === 'filechooser'
        ? device.next(name).then(() => ({ setFiles }))
        : waitForEvent.call(page, name, options),
  });
  return Object.assign(context, {
    // The window allows whatever the page asks for.
    grantPermissions: async () => {},
    setGeolocation: (position) => device.command('setGeolocation', position),
    setOffline: (isOffline) => (isOffline ? page.route('**', (route) => route.abort()) : page.unrouteAll()),
    async close() {
      await browser.close();
      await device.stop();
      await screen.stop();
      await rm(folder, { recursive: true });
    },
  });
}
