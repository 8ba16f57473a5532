import { foldText } from './text';

export interface Pin {
  readonly lat: number;
  readonly lng: number;
}

export type PinProblem = 'pinInvalid' | 'pinLinkEmpty';

const DECIMAL = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;
/** Most exact first: a link's `@` is only where the map was centred. */
const IN_LINK = [
  `!3d${DECIMAL}!4d${DECIMAL}(?!.*!3d)`,
  String.raw`[?&](?:destination|daddr|query|q)=(?:loc:)?${DECIMAL},[+ ]*${DECIMAL}`,
  String.raw`/(?:place|search|dir/.*)/${DECIMAL},[+ ]*${DECIMAL}`,
  String.raw`(?:@|[?&]ll=|^geo:(?!0,0))${DECIMAL},${DECIMAL}`,
].map((pattern) => new RegExp(pattern));

/** `23.81`, `23.81° N` or `23°48'37.1"N`. */
const ANGLE = String.raw`${DECIMAL} ?(?:° ?(?:([\d.]+)['′’] ?(?:([\d.]+)["″”] ?)?)?)?`;
const AS_TEXT = new RegExp(String.raw`^\(?${ANGLE}([ns])? ?[,; ] ?${ANGLE}([ew])?\)?$`);

/** Reads pasted coordinates, or a Google Maps link that holds them. */
export function parsePin(typed: string): Pin | PinProblem {
  const text = foldText(typed);
  const isLink = /https?:|^geo:|goo\.gl|google\./.test(text);
  const [lat, lng] = (isLink ? anglesInLink(text) : anglesInText(text)) ?? [];
  if (lat === undefined || lng === undefined) return isLink ? 'pinLinkEmpty' : 'pinInvalid';
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : 'pinInvalid';
}

function anglesInLink(link: string): number[] | undefined {
  const decoded = link.replace(/%2c/g, ',').replace(/%20|%2b/g, ' ');
  const match = IN_LINK.map((pattern) => pattern.exec(decoded)).find(Boolean);
  return match?.slice(1).map(Number);
}

function anglesInText(text: string): number[] | undefined {
  // "23,81" is one number with a decimal comma, not two whole degrees.
  if (/^-?\d+,\d+$/.test(text)) return undefined;
  const parts = AS_TEXT.exec(text.replace(/^(-?\d+),(\d+[,;]? -?\d+),(\d+)$/, '$1.$2.$3'));
  return parts ? [angleOf(parts.slice(1, 5)), angleOf(parts.slice(5))] : undefined;
}

function angleOf([degrees = '', minutes = '0', seconds = '0', side]: (string | undefined)[]) {
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || side === 's' || side === 'w' ? -size : size;
}

/** Six decimals are a tenth of a metre. No locale has a say, as maps apps read this. */
export function formatPin({ lat, lng }: Pin, separator = ', '): string {
  return [lat, lng].map((angle) => Number(angle.toFixed(6))).join(separator);
}

export function pinOf({ lat, lng }: { lat: number | null; lng: number | null }): Pin | null {
  return lat === null || lng === null ? null : { lat, lng };
}
