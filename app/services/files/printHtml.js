import { print } from './printFile';

export default function printHtml(html, css) {
  return print({ html: `<!doctype html><meta charset="utf-8"><style>${css}</style>${html}` });
}
