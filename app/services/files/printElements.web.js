const printRules = (rules) => `
  #printout { display: none }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: white !important }
    body > :not(#printout) { display: none !important }
    #printout { display: block }
    ${rules}
  }`;

let clearPrintout;

/** Prints these elements in place of the app. `css` styles them, as the children of `#printout`. */
export default function printElements(elements, css) {
  clearPrintout?.();
  const printout = Object.assign(document.createElement('div'), { id: 'printout' });
  const rules = new CSSStyleSheet();
  rules.replaceSync(printRules(css));
  printout.append(...elements);
  document.body.append(printout);
  document.adoptedStyleSheets.push(rules);

  clearPrintout = () => {
    printout.remove();
    document.adoptedStyleSheets = document.adoptedStyleSheets.filter((sheet) => sheet !== rules);
  };
  window.print();
  // Phone browsers fire `afterprint` before they have drawn the pages, so wait for the person's return.
  ['pointerdown', 'keydown'].forEach((type) => window.addEventListener(type, clearPrintout, { once: true }));
}
