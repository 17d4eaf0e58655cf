import { open, symlink } from 'node:fs/promises';
import path from 'node:path';

import { type Bounds, boundsSchema } from '@waypact/core';
import { OSMTransform } from 'osm-pbf-parser-node';

import { ConfigurationError } from '../../config';

const HEADER_BYTES = 4096;

export interface Extract {
  /** A link to the file, with the extension from which Valhalla infers the format. */
  filePath: string;
  /** The bounds that the header declares. */
  bounds?: Bounds;
}

async function readHeader(filePath: string): Promise<Buffer> {
  const file = await open(filePath);
  try {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(HEADER_BYTES));
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

function parsePbfBounds(header: Buffer): unknown {
  const parser = new OSMTransform({ writeRaw: true });
  try {
    parser.write(header);
  } catch {
    // The routing build reads every block, and reports a corrupt file.
    return undefined;
  }
  const { top, bottom, right, left } = parser.read()?.[0].bbox ?? {};
  return { north: top / 1e9, south: bottom / 1e9, east: right / 1e9, west: left / 1e9 };
}

function parseXmlBounds(header: Buffer): unknown {
  const [north, south, east, west] = ['maxlat', 'minlat', 'maxlon', 'minlon'].map((attribute) =>
    Number(new RegExp(`<bounds[^>]*\\s${attribute}=["']([^"']+)`).exec(header.toString())?.[1]),
  );
  return { north, south, east, west };
}

/** Identifies the format of `sourcePath` by its content. */
export async function openExtract(sourcePath: string, temporaryDirectory: string): Promise<Extract> {
  const header = await readHeader(sourcePath).catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(`Cannot read ${sourcePath} (${error.code}).`);
  });
  const isPbf = header.subarray(0, 32).includes('OSMHeader');
  if (!isPbf && !/<osm\s/.test(header.toString()))
    throw new ConfigurationError(
      `${sourcePath} is not an OpenStreetMap extract: expected .osm.pbf or uncompressed .osm XML.`,
    );

  const filePath = path.join(temporaryDirectory, isPbf ? 'extract.osm.pbf' : 'extract.osm');
  await symlink(path.resolve(sourcePath), filePath);
  const bounds = boundsSchema.safeParse(isPbf ? parsePbfBounds(header) : parseXmlBounds(header)).data;
  // Some tools declare the whole world, or a single point, for any extract.
  const isPlausible =
    bounds && bounds.north > bounds.south && bounds.east > bounds.west && bounds.east - bounds.west < 180;
  return { filePath, bounds: isPlausible ? bounds : undefined };
}
