export interface Pin {
  latitude: number;
  longitude: number;
}

const degrees = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`;
const pair = String.raw`${degrees}\s*,[\s+]*${degrees}(?![\d.])`;

const typed = new RegExp(String.raw`^\(?${degrees}°?\s*([NS])?[\s,]+${degrees}°?\s*([EW])?\)?$`, 'i');

/** A link can hold both the place and the middle of the view, so the place comes first. */
const inLinks = [
  `.*!3d${degrees}!4d${degrees}`,
  `[?&]mlat=${degrees}&mlon=${degrees}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${pair}`,
  `/(?:place|search)/${pair}`,
  `[?&](?:ll|center)=${pair}`,
  `/@${pair}`,
  String.raw`#map=[\d.]+/${degrees}/${degrees}`,
  `^geo:${pair}`,
].map((pattern) => new RegExp(pattern));

function coordinatesIn(text: string): [number, number] | undefined {
  const [, north, northOrSouth, east, eastOrWest] = typed.exec(text) ?? [];
  if (north && east) {
    return [
      Number(north) * (/s/i.test(northOrSouth ?? '') ? -1 : 1),
      Number(east) * (/w/i.test(eastOrWest ?? '') ? -1 : 1),
    ];
  }
  const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = inLinks.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? [Number(match[1]), Number(match[2])] : undefined;
}

/** Reads typed coordinates or a full Google, Apple or OpenStreetMap link. A link is never opened. */
export function readPin(text: string): Pin | null {
  const [latitude = NaN, longitude = NaN] = coordinatesIn(text) ?? [];
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 ? { latitude, longitude } : null;
}
