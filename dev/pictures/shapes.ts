/** SVG markup. Nested arrays are drawn in order, back to front. */
export type Drawing = string | Drawing[];

export function toMarkup(drawing: Drawing): string {
  return typeof drawing === 'string' ? drawing : drawing.map(toMarkup).join('');
}

export function createSvg(width: number, height: number, drawing: Drawing): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${toMarkup(drawing)}</svg>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  radius = 0,
) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, color: string) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, color: string) {
  return drawEllipse(x, y, radius, radius, color);
}

export function fillPath(path: string, color: string) {
  return `<path d="${path}" fill="${color}"/>`;
}

export function strokePath(path: string, width: number, color: string) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Moves the origin of `drawing`, which is the middle of its base, to (`x`, `y`). */
export function drawAt(x: number, y: number, drawing: Drawing, scale = 1, rotationDegrees = 0) {
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${rotationDegrees})">${toMarkup(drawing)}</g>`;
}

export function repeatDrawing(count: number, drawItem: (index: number) => Drawing): Drawing {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}
