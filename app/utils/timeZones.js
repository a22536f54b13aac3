import zones from '@vvo/tzdb/raw-time-zones.json';
import { byText } from '../../core/common/lists';
import { fold } from '../../core/people/words';

const UTC = { name: 'UTC', countryName: 'Universal time', alternativeName: 'GMT', mainCities: [], group: [] };

export const formatZone = (name) => name.replaceAll('_', ' ');

const ZONES = [...zones, UTC]
  .sort(byText('countryName'))
  .map(({ name, countryName, alternativeName, mainCities, group }) => ({
    name,
    countryName,
    mainCities,
    words: ` ${fold([name, countryName, alternativeName, ...mainCities, ...group].join(' ')).replace(/[/_-]/g, ' ')}`,
  }));

/** The zones with a country, large city or name, present or former, that starts with each word typed. */
export function findZones(search) {
  const terms = fold(search).split(/[\s/_-]+/);
  return ZONES.filter(({ words }) => terms.every((term) => words.includes(` ${term}`)));
}
