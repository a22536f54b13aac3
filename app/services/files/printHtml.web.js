import printElements from './printElements.web';

export default async function printHtml(html, css) {
  const content = Object.assign(document.createElement('div'), { innerHTML: html });
  // One at a time, since browsers refuse to hold hundreds of pictures decoded at once.
  for (const image of content.querySelectorAll('img')) await image.decode();
  printElements([content], css);
}
