import { MAX_PLACE_SUGGESTIONS, type PlaceSuggestion } from '@alcove/shared/contract/places';
import { isNearHome, toPlace, type Gazetteer, type HomeArea, type Town } from './gazetteer';
import { splitPlaceWords } from './placeWords';

const MIN_QUERY_LENGTH = 2;
/** A town, its region and its country. */
const MAX_QUERY_PARTS = 3;
const RANK_WEIGHTS = { nearby: 100, domestic: 10, wholeName: 10 };

interface RankedTown {
  town: Town;
  rank: number;
}

/** Lists the towns whose name, followed by its region or country, begins with `query`. */
function listCompletions(gazetteer: Gazetteer, query: string, home: HomeArea): Town[] {
  const words = splitPlaceWords(query);
  const queryKey = words.join(' ');
  if (queryKey.length < MIN_QUERY_LENGTH) return [];

  const completions: RankedTown[] = [];
  function addTown(town: Town, isWholeName: boolean) {
    let rank = town.population;
    if (isNearHome(town, home)) rank *= RANK_WEIGHTS.nearby;
    if (town.region.country === home.country) rank *= RANK_WEIGHTS.domestic;
    if (isWholeName) rank *= RANK_WEIGHTS.wholeName;
    completions.push({ town, rank });
  }

  gazetteer.towns.forEach((towns, key) => {
    if (key.startsWith(queryKey)) towns.forEach((town) => addTown(town, key === queryKey));
  });
  for (let nameLength = 1; nameLength < words.length; nameLength += 1) {
    const remainder = words.slice(nameLength).join(' ');
    gazetteer.towns
      .get(words.slice(0, nameLength).join(' '))
      ?.filter(({ region }) => region.qualifiers.some((key) => key.startsWith(remainder)))
      .forEach((town) => addTown(town, true));
  }
  return completions.sort((first, second) => second.rank - first.rank).map(({ town }) => town);
}

/** Suggests towns for the end of `text`, keeping a venue that precedes it: "City pool, Spri". */
export function suggestPlaces(
  gazetteer: Gazetteer,
  text: string,
  home: HomeArea,
): PlaceSuggestion[] {
  const parts = text.split(',').map((part) => part.trim());
  const suggestions = new Map<string, PlaceSuggestion>();
  for (let start = Math.max(0, parts.length - MAX_QUERY_PARTS); start < parts.length; start += 1) {
    for (const town of listCompletions(gazetteer, parts.slice(start).join(' '), home)) {
      const place = toPlace(town);
      const completedText = [...parts.slice(0, start), place.name].join(', ');
      if (!suggestions.has(place.name)) suggestions.set(place.name, { text: completedText, place });
      if (suggestions.size === MAX_PLACE_SUGGESTIONS) break;
    }
    if (suggestions.size > 0) break;
  }
  return [...suggestions.values()];
}
