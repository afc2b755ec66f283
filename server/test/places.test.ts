import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findNamedTown } from '../src/services/places/findNamedTown';
import { loadGazetteer, toPlace, type HomeArea } from '../src/services/places/gazetteer';
import { suggestPlaces } from '../src/services/places/suggestPlaces';

const gazetteer = await loadGazetteer();

const UNKNOWN: HomeArea = { country: null, homePlace: null };
const BOSTON: HomeArea = { country: 'US', homePlace: { name: 'Boston', lat: 42.36, lon: -71.06 } };
const LEEDS: HomeArea = { country: 'GB', homePlace: { name: 'Leeds', lat: 53.8, lon: -1.55 } };

describe('typed locations', () => {
  const cases: [text: string, home: HomeArea, expected: string | undefined][] = [
    ['City pool, Springfield IL', UNKNOWN, 'Springfield, IL'],
    ['city pool springfield, illinois', BOSTON, 'Springfield, IL'],
    ['1 Main St, Springfield, MA 01103, USA', LEEDS, 'Springfield, MA'],
    ['Big E, West Springfield MA', UNKNOWN, 'West Springfield, MA'],
    ['Zoo (Saint Louis, Mo.)', UNKNOWN, 'St. Louis, MO'],
    ['London, ON N6A 3K7', BOSTON, 'London, ON'],
    ['Washington, D.C.', UNKNOWN, 'Washington, DC'],
    ['Buffalo, New York', BOSTON, 'Buffalo, NY'],
    ['Museum in New York', BOSTON, 'New York, NY'],
    ['MONTREAL', BOSTON, 'Montréal, QC'],
    ['Rue de Rivoli, 75001 Paris', BOSTON, 'Paris, Île-de-France, France'],
    ['Library, Cambridge', BOSTON, 'Cambridge, MA'],
    ['Library, Cambridge', LEEDS, 'Cambridge, England, United Kingdom'],
    ['Lido – Guildford, Surrey GU1 1HB', LEEDS, 'Guildford, England, United Kingdom'],
    ['Springfield IL - City pool', BOSTON, 'Springfield, IL'],
    ['Central Park, New York City', LEEDS, 'New York, NY'],
    ['Office, Home', BOSTON, undefined],
    ['University', BOSTON, undefined],
    ['Springfield', UNKNOWN, undefined],
    ['the rink', BOSTON, undefined],
    ['Pool', LEEDS, undefined],
    ['School, pool', BOSTON, undefined],
    ['Home', BOSTON, undefined],
    ['12 Chicago Avenue', BOSTON, undefined],
    ['Lunch with Charlotte', BOSTON, undefined],
    ['Grandma’s cabin, Washington', BOSTON, undefined],
    ['Disney World, Florida', BOSTON, undefined],
    ['https://meet.example.com/paris', BOSTON, undefined],
    ['🏊, ,', BOSTON, undefined],
  ];
  for (const [text, home, expected] of cases) {
    test(`"${text}" from ${home.homePlace?.name ?? 'anywhere'} names ${expected ?? 'no town'}`, () => {
      const town = findNamedTown(gazetteer, text, home);
      assert.equal(town && toPlace(town).name, expected);
    });
  }
});

describe('suggestions', () => {
  const getFirstText = (text: string, home: HomeArea) =>
    suggestPlaces(gazetteer, text, home)[0]?.text;

  test('the venue before the town is kept', () => {
    assert.equal(getFirstText('City pool, worce', BOSTON), 'City pool, Worcester, MA');
  });

  test('a nearby town comes before a larger one', () => {
    assert.equal(getFirstText('Salem', BOSTON), 'Salem, MA');
  });

  test('the beginning of a region narrows the list', () => {
    assert.equal(getFirstText('Pool, Springfield, Ill', BOSTON), 'Pool, Springfield, IL');
  });

  test('text that begins no town has none', () => {
    assert.equal(getFirstText('the rink', BOSTON), undefined);
  });
});
