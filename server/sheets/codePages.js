// Excel saves a plain CSV in its region's code page. The Latin ones give the same bytes to different
// letters ("ř" is "ø"), so nothing in a file tells them apart; where the company is does.
const CITIES = {
  'Windows-1250':
    /\/(Belgrade|Bratislava|Bucharest|Budapest|Chisinau|Ljubljana|Podgorica|Prague|Sarajevo|Tirane|Warsaw|Zagreb)$/i,
  'Windows-1254': /\/(Baku|Istanbul)$/i,
  'Windows-1257': /\/(Riga|Tallinn|Vilnius)$/i,
};

export const codePageIn = (timezone) =>
  Object.keys(CITIES).find((page) => CITIES[page].test(timezone)) ?? 'Windows-1252';
