import { isNearHome, type Gazetteer, type HomeArea, type Town } from './gazetteer';
import { splitPlaceWords } from './placeWords';

const MAX_NAME_WORDS = 5;
/** The rest of the name's own part, a region and a country. */
const MAX_SUFFIX_PARTS = 3;
/** Villages called Pool, Home and Church exist, so a bare word must name a larger town. */
const MIN_BARE_NAME_POPULATION = 15_000;
const MIN_DISTANT_POPULATION = 5000;
const MIN_WELL_KNOWN_POPULATION = 50_000;
/** How many times larger than its next namesake a town must be for the name to mean it. */
const DOMINANCE_RATIO = 5;

/** A run of words that is the name of some towns. */
interface Mention {
  /** The largest first. */
  towns: Town[];
  /** The regions and counties of the same name. */
  areaCodes: string[];
  /** `address` follows a comma or "in"; `phrase` follows any other word. */
  position: 'start' | 'address' | 'phrase';
  /** The words after the name, up to the end of its own part and of each later part. */
  suffixes: string[];
}

/** Splits `text` at its commas and dashes, without postcodes. A leading house number stays. */
function splitAddressParts(text: string): string[][] {
  return text
    .split(/[,;()|]|\s\p{Pd}\s/u)
    .map((part, partIndex) =>
      splitPlaceWords(part).filter((word, index) => partIndex + index === 0 || !/\d/.test(word)),
    );
}

/** Lists the mentions in the last part first, and within a part the longest first. */
function listMentions(gazetteer: Gazetteer, text: string): Mention[] {
  const parts = splitAddressParts(text);
  const mentionsByPart = parts.map((words, partIndex) => {
    const mentions: Mention[] = [];
    for (let start = 0; start < words.length; start += 1) {
      const isAddress = start === 0 ? partIndex > 0 : words[start - 1] === 'in';
      const otherPosition = start === 0 ? 'start' : 'phrase';
      for (let end = Math.min(words.length, start + MAX_NAME_WORDS); end > start; end -= 1) {
        const key = words.slice(start, end).join(' ');
        const towns = gazetteer.towns.get(key);
        if (!towns) continue;
        const remainder = [words.slice(end), ...parts.slice(partIndex + 1)].slice(
          0,
          MAX_SUFFIX_PARTS,
        );
        mentions.push({
          towns: towns.toSorted((first, second) => second.population - first.population),
          areaCodes: gazetteer.areas.get(key)?.map(({ code }) => code) ?? [],
          position: isAddress ? 'address' : otherPosition,
          suffixes: remainder.map((_, index) =>
            remainder
              .slice(0, index + 1)
              .flat()
              .join(' '),
          ),
        });
      }
    }
    return mentions;
  });
  return mentionsByPart.reverse().flat();
}

/** "CA" is both California and Canada, so the household's country comes first. */
function findQualifiedTown({ towns, suffixes }: Mention, home: HomeArea): Town | undefined {
  const matches = towns.filter(({ region }) =>
    suffixes.some((suffix) => region.qualifiers.includes(suffix)),
  );
  return matches.find(({ region }) => region.country === home.country) ?? matches[0];
}

function findDominantTown([largest, next]: Town[], minPopulation: number): Town | undefined {
  const requiredPopulation = Math.max(minPopulation, (next?.population ?? 0) * DOMINANCE_RATIO);
  return largest && largest.population >= requiredPopulation ? largest : undefined;
}

/** At home, "Florida" or "Surrey" means the area, unless the town lies in it, as New York does. */
function listPlausibleTowns({ towns, areaCodes }: Mention, { country }: HomeArea): Town[] {
  const domesticCodes = areaCodes.filter((code) => code.startsWith(`${country}.`));
  if (domesticCodes.length === 0) return towns;
  return towns.filter(({ region }) => domesticCodes.some((code) => code.startsWith(region.code)));
}

function findUnqualifiedTown(mention: Mention, home: HomeArea): Town | undefined {
  const { position, suffixes } = mention;
  // More words in the same part make it a street or venue: "Chicago Avenue".
  if (suffixes[0]) return undefined;
  const towns = listPlausibleTowns(mention, home);
  const minPopulation = position === 'address' ? 0 : MIN_BARE_NAME_POPULATION;
  const nearbyTown = towns.find(
    (town) => town.population >= minPopulation && isNearHome(town, home),
  );
  if (nearbyTown || position === 'phrase') return nearbyTown;

  const domesticTowns = towns.filter(({ region }) => region.country === home.country);
  // Unrecognized words after the name may be a county, but they rule out a guess abroad.
  const worldTown = suffixes.at(-1)
    ? undefined
    : findDominantTown(towns, MIN_WELL_KNOWN_POPULATION);
  return (
    findDominantTown(domesticTowns, MIN_WELL_KNOWN_POPULATION) ??
    worldTown ??
    (position === 'address' ? findDominantTown(domesticTowns, MIN_DISTANT_POPULATION) : undefined)
  );
}

/** Returns the town that `text` clearly names, or undefined when it names none or is ambiguous. */
export function findNamedTown(
  gazetteer: Gazetteer,
  text: string,
  home: HomeArea,
): Town | undefined {
  const mentions = listMentions(gazetteer, text);
  return (
    mentions.map((mention) => findQualifiedTown(mention, home)).find(Boolean) ??
    mentions.map((mention) => findUnqualifiedTown(mention, home)).find(Boolean)
  );
}
