const PADDING = 9;

/** Vertices in GeoJSON order. */
export type OutlineLine = readonly (readonly [lng: number, lat: number, ...rest: number[]])[];

function measureRange(values: number[]): { center: number; span: number } {
  const min = values.reduce((result, value) => Math.min(result, value), Infinity);
  const max = values.reduce((result, value) => Math.max(result, value), -Infinity);
  return { center: (min + max) / 2, span: Math.max(max - min, Number.EPSILON) };
}

/** Returns an SVG path of `lines`, centred in the given size, with their proportions and gaps. */
export function buildOutlinePath(lines: OutlineLine[], width: number, height: number): string {
  const vertices = lines.flat();
  const lngRange = measureRange(vertices.map(([lng]) => lng));
  const latRange = measureRange(vertices.map(([, lat]) => lat));

  const lngScale = Math.cos((latRange.center * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    (width - 2 * PADDING) / (lngRange.span * lngScale),
    (height - 2 * PADDING) / latRange.span,
  );

  function projectLine(line: OutlineLine): string[] {
    const points = line.map(([lng, lat]) => {
      const x = width / 2 + (lng - lngRange.center) * lngScale * pointsPerDegree;
      const y = height / 2 - (lat - latRange.center) * pointsPerDegree;
      return `${Math.round(x * 2) / 2} ${Math.round(y * 2) / 2}`;
    });
    return points.filter((point, index) => point !== points[index - 1]);
  }

  return lines
    .filter(line => line.length > 0)
    .map(line => `M${projectLine(line).join('L')}`)
    .join('');
}
