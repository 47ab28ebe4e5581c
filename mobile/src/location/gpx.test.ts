import { formatGpx } from './gpx';

const POINT = { lat: 52.09, lng: 0.0000001, t: '2027-01-10T09:00:00.000Z' };

test('writes one trkseg for each segment', () => {
  const gpx = formatGpx({ name: 'Walk', segments: [[POINT], [POINT]] });

  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
});

test('writes a point in decimal notation with its time', () => {
  expect(formatGpx({ name: 'Walk', segments: [[POINT]] })).toContain(
    '<trkpt lat="52.0900000" lon="0.0000001"><time>2027-01-10T09:00:00.000Z</time></trkpt>',
  );
});

test('escapes markup in the description', () => {
  const gpx = formatGpx({ name: 'Walk', description: '</desc> & café 🚲', segments: [] });

  expect(gpx).toContain('<desc>&lt;/desc&gt; &amp; café 🚲</desc>');
});

test('omits the control characters that XML cannot hold', () => {
  const gpx = formatGpx({ name: 'Walk', description: 'a\u0008b\nc', segments: [] });

  expect(gpx).toContain('<desc>ab\nc</desc>');
});
