import type { TracePoint, TraceSegment } from '@nabura/domain/traces';
import escapeMarkup from 'escape-html';

/** XML 1.0 cannot hold these characters, not even as entities. */
const INVALID_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

interface GpxTrack {
  name: string;
  description?: string | null;
  segments: TraceSegment[];
}

function formatTextElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeMarkup(text.replace(INVALID_XML_CHARACTER_PATTERN, ''))}</${tagName}>`;
}

/** `toFixed` avoids the exponent notation of small numbers, which GPX does not allow. */
function formatPoint({ lat, lng, t }: TracePoint): string {
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"><time>${t}</time></trkpt>`;
}

/** Returns a GPX 1.1 document with one track. */
export function formatGpx({ name, description, segments }: GpxTrack): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Nabura" xmlns="http://www.topografix.com/GPX/1/1">',
    '<trk>',
    formatTextElement('name', name),
    ...(description ? [formatTextElement('desc', description)] : []),
    ...segments.map(segment => `<trkseg>\n${segment.map(formatPoint).join('\n')}\n</trkseg>`),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}
