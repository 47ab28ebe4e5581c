import type { Position } from '@nabura/domain/geometry';

import type { AddressFields } from './formats';

const DECIMAL_PATTERN = /^[+-]?\d*[.,]?\d+(e[+-]?\d+)?$/i;
const MAX_DEGREES_BY_COLUMN = { lat: 90, lon: 180 };

function parseDegrees(fields: AddressFields, column: 'lat' | 'lon', lineNumber: number): number {
  const text = fields[column] ?? '';
  const degrees = Number(text.replace(',', '.'));
  const maxDegrees = MAX_DEGREES_BY_COLUMN[column];

  if (!DECIMAL_PATTERN.test(text) || Math.abs(degrees) > maxDegrees) {
    throw new Error(
      `Line ${lineNumber}: ${column} must be WGS 84 degrees from -${maxDegrees} to ${maxDegrees}, ` +
        `received "${text}". If a spreadsheet changed the numbers, import the original file.`,
    );
  }
  return degrees;
}

/** Accepts a decimal point or a decimal comma. Returns null when both coordinates are empty. */
export function parsePosition(fields: AddressFields, lineNumber: number): Position | null {
  if (!fields.lat && !fields.lon) {
    return null;
  }
  return {
    lat: parseDegrees(fields, 'lat', lineNumber),
    lng: parseDegrees(fields, 'lon', lineNumber),
  };
}
