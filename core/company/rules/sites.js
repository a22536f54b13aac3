/** Someone with no sites of their own has every site. */
export const isSiteOf = ({ siteIds }, site) => siteIds.length === 0 || siteIds.includes(site.id);
