import type { Phone } from './phone';

/** A point of the map, as fractions of its width and height. */
export type MapPoint = [x: number, y: number];

async function getPagePoint({ page }: Phone, [x, y]: MapPoint): Promise<[number, number]> {
  const box = await page.locator('canvas:visible').last().boundingBox();
  if (!box) {
    throw new Error('The screen has no visible map');
  }
  return [box.x + x * box.width, box.y + y * box.height];
}

export async function tapMap(phone: Phone, ...points: MapPoint[]): Promise<void> {
  for (const point of points) {
    await phone.waitUntilIdle();
    await phone.page.mouse.click(...(await getPagePoint(phone, point)));
  }
}

export async function dragOnMap(phone: Phone, start: MapPoint, end: MapPoint): Promise<void> {
  const { mouse } = phone.page;
  await phone.waitUntilIdle();
  await mouse.move(...(await getPagePoint(phone, start)));
  await mouse.down();
  await mouse.move(...(await getPagePoint(phone, end)), { steps: 4 });
  await mouse.up();
}
