import { UNSTORABLE_CHARACTER_PATTERN } from '../schemas/common';
import { MAX_NAME_LENGTH } from '../schemas/limits';

/** Joins the non-empty `parts` with a middle dot. */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `notes`, `notes and photos`, `location, notes and photos`. */
export function joinWords(words: string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}

/** Cuts `text` to `maxLength`, and removes what `textSchema` rejects, such as half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.trim().slice(0, maxLength).split(UNSTORABLE_CHARACTER_PATTERN).join('').trim();
}

const UNSAFE_FILE_NAME_PATTERN = /[\0-\x1F\x7F<>:"/\\|?*%#\u202A-\u202E\u2066-\u2069\s]+/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a file name for `tripName` that is valid on Android, iOS, Linux, macOS and Windows. */
export function createTripFileName(tripName: string, extension: string): string {
  const baseName = truncateText(tripName.replace(UNSAFE_FILE_NAME_PATTERN, ' '), MAX_NAME_LENGTH)
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1 trip');
  return `${baseName || 'Trip'}.${extension}`;
}
