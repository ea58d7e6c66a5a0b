/** Lower-case words without accents, so that "são paulo" finds "Sao_Paulo". */
function splitIntoWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s/_,.-]+/);
}

/** The `timeZones` that contain every word of `searchText`, `preferredZones` first. */
export function searchTimeZones(
  timeZones: string[],
  searchText: string,
  preferredZones: string[],
): string[] {
  const searchWords = splitIntoWords(searchText);
  const matches = timeZones.filter(timeZone =>
    searchWords.every(word => timeZone.toLowerCase().includes(word)),
  );
  const preferredMatches = preferredZones.filter(zone =>
    matches.includes(zone),
  );
  return [...new Set([...preferredMatches, ...matches])];
}

/** "Buenos Aires, Argentina" for "America/Argentina/Buenos_Aires". */
export function formatTimeZone(timeZone: string): string {
  return timeZone
    .replace(/_/g, ' ')
    .split('/')
    .reverse()
    .slice(0, 2)
    .join(', ');
}
