#!/usr/bin/env node
// Starts the installed Firefox for Playwright, and relays WebDriver BiDi between them. Playwright sets a colour scheme in
// every context with a command that Firefox ESR does not know yet, so that one is answered here.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { WebSocket, WebSocketServer } from 'ws';
import { findFirefox } from '../../scripts/support/engines.js';

const ANNOUNCEMENT = 'WebDriver BiDi listening on ';

function relay(firefox) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 }, () =>
    process.stderr.write(`${ANNOUNCEMENT}ws://127.0.0.1:${server.address().port}\n`),
  );
  server.once('connection', (playwright) => {
    firefox.on('message', (message) => playwright.send(String(message)));
    playwright.on('message', (message) => {
      const { id, method } = JSON.parse(message);
      if (method !== 'emulation.setMediaFeaturesOverride') firefox.send(String(message));
      else playwright.send(JSON.stringify({ type: 'success', id, result: {} }));
    });
  });
}

const child = spawn(findFirefox(), process.argv.slice(2), { stdio: ['ignore', 'inherit', 'pipe'] });
child.on('exit', (code) => process.exit(code));
createInterface(child.stderr).on('line', (line) => {
  if (!line.startsWith(ANNOUNCEMENT)) process.stderr.write(`${line}\n`);
  else {
    const firefox = new WebSocket(`${line.slice(ANNOUNCEMENT.length)}/session`);
    firefox.on('open', () => relay(firefox));
  }
});
