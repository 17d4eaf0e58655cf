import path from 'node:path';

import { getMetersPerUnit, type Point, unprojectPoint } from '../projection';
import { getRegionPath } from '../region-files';
import { BufferedFile, readLines } from './buffered-file';
import { measureLength, sampleLine } from './geometry';
import { isSettlement, LocalityCollector } from './localities';
import { cleanText, type Tags } from './osm-reader';
import { findFacilityName, findPlaceType, isNotable } from './place-types';
import { createAddressRow, createPlaceRow, type IndexedPlace } from './search-rows';
import { defineTagTable } from './tag-table';

const OTHER_NAME_KEYS = ['name:en', 'int_name', 'alt_name', 'short_name', 'official_name', 'loc_name'];
const ADDRESS_IMPORTANCE = 0.05;
const UNNAMED_FACILITY_IMPORTANCE = 0.2;
const NOTABILITY_IMPORTANCE = 0.2;
/** A place of this importance describes its surroundings where there is no street. */
const LANDMARK_IMPORTANCE = 0.5;
const STREET_SAMPLE_SPACING_M = 40;
const NUMBER_FIRST_COUNTRY_CODES = 'AU CA FR GB IE IN LK LU MA MC MY NZ PH PK SG TH US VN ZA'.split(' ');

const findLineType = defineTagTable({
  'highway=proposed,construction,platform,raceway,elevator,corridor': undefined,
  'highway=path,track,bridleway,via_ferrata': { category: 'trail', importance: 0.35 },
  'highway=*': { category: 'street', importance: 0.35 },
  'waterway=river': { category: 'river', importance: 0.5 },
  'waterway=canal': { category: 'canal', importance: 0.35 },
  'waterway=stream': { category: 'stream', importance: 0.25 },
});

/** A place before its locality and address format are known, which takes the whole extract. */
interface PendingPlace extends Omit<IndexedPlace, 'name' | 'streetAddress'> {
  name?: string;
  street?: string;
  houseNumber?: string;
  streetPoints?: Point[];
}

function getOtherNames(tags: Tags): string[] {
  return OTHER_NAME_KEYS.flatMap((key) => cleanText(tags[key]) ?? []);
}

/** Streams the rows of the search and reverse geocoding tables into files. */
export class PlaceWriter {
  readonly localities = new LocalityCollector();
  private readonly pendingFile: BufferedFile;
  private readonly countsByCountryCode = new Map<string, number>();

  constructor(private readonly regionDirectory: string) {
    this.pendingFile = new BufferedFile(path.join(getRegionPath(regionDirectory, 'temporaryFiles'), 'places.ndjson'));
  }

  /** Adds a named place or a public facility, an address, or both. */
  addPoint(tags: Tags, point: Point): void {
    const name = cleanText(tags.name);
    const address = {
      street: cleanText(tags['addr:street'] ?? tags['addr:place']),
      houseNumber: cleanText(tags['addr:housenumber']),
      locality: cleanText(tags['addr:city']),
    };
    const countryCode = tags['addr:country'];
    if (countryCode) this.countsByCountryCode.set(countryCode, (this.countsByCountryCode.get(countryCode) ?? 0) + 1);
    if (address.street && address.houseNumber)
      this.addPlace({ ...address, point, category: 'address', importance: ADDRESS_IMPORTANCE });

    const facility = !name && findFacilityName(tags);
    if (facility)
      this.addPlace({
        ...address,
        name: facility.entry,
        point,
        category: facility.value,
        importance: UNNAMED_FACILITY_IMPORTANCE,
      });

    const type = name && findPlaceType(tags);
    if (!type) return;
    this.localities.addSettlement(name, tags, point);
    this.addPlace({
      ...address,
      name,
      otherNames: getOtherNames(tags),
      point,
      category: /^(?!yes$)[a-z_]+$/.test(type.value) ? type.value : type.key,
      importance: type.entry[0] + (isNotable(tags) ? NOTABILITY_IMPORTANCE : 0),
    });
  }

  addLine(tags: Tags, line: Point[]): void {
    const name = cleanText(tags.name);
    const type = name && findLineType(tags)?.entry;
    if (!type) return;
    const points = sampleLine(line, STREET_SAMPLE_SPACING_M / getMetersPerUnit(unprojectPoint(line[0]!)));
    this.addPlace({
      name,
      otherNames: getOtherNames(tags),
      category: type.category,
      // The longest of a street's ways represents it.
      importance: type.importance + Math.min(0.05, measureLength(line) / 50_000),
      point: points[Math.floor(points.length / 2)]!,
      streetPoints: tags.highway && tags.tunnel !== 'yes' ? points : [],
    });
  }

  async finishFiles(): Promise<void> {
    this.pendingFile.flush();
    const placeFile = new BufferedFile(getRegionPath(this.regionDirectory, 'places'));
    const addressFile = new BufferedFile(getRegionPath(this.regionDirectory, 'addressPoints'));
    const findLocality = this.localities.createLookup();
    const countryCode = [...this.countsByCountryCode].sort((first, second) => second[1] - first[1])[0]?.[0];
    const isNumberFirst = !countryCode || NUMBER_FIRST_COUNTRY_CODES.includes(countryCode);

    for await (const line of readLines(this.pendingFile.filePath)) {
      const { street, houseNumber, streetPoints, ...place }: PendingPlace = JSON.parse(line);
      const streetAddress = street && (isNumberFirst ? [houseNumber, street] : [street, houseNumber]).join(' ').trim();
      const name = place.name ?? streetAddress!;
      const enclosingLocality = place.locality ?? findLocality(place.point);
      const locality = isSettlement(place.category) && enclosingLocality === name ? undefined : enclosingLocality;
      placeFile.appendJsonLine(createPlaceRow({ ...place, name, streetAddress, locality }));

      const isAddress = place.category === 'address';
      const points =
        streetPoints ?? (isAddress || (!street && place.importance >= LANDMARK_IMPORTANCE) ? [place.point] : []);
      for (const point of points) addressFile.appendJsonLine(createAddressRow(point, name, locality, isAddress));
    }
    placeFile.flush();
    addressFile.flush();
  }

  private addPlace(place: PendingPlace): void {
    this.pendingFile.appendJsonLine(place);
  }
}
