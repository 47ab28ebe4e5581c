import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importAddresses } from '../../server/src/services/addressImport';
import { readBody } from '../factories/clients';
import { createProjectWithContribution } from '../factories/contributions';
import { createResident } from '../factories/users';
import { expectInvalidField } from './support/errors';
import { describeBothStores } from './support/servers';

const HEADER = 'LON,LAT,NUMBER,STREET,CITY';
const BAN_HEADER = 'id;numero;rep;nom_voie;nom_commune;x;y;lon;lat';

describeBothStores('addresses', server => {
  async function importText(content, options = {}) {
    const filePath = path.join(tmpdir(), `${randomUUID()}.csv`);
    await writeFile(filePath, content);
    return importAddresses(server.dependencies, filePath, options).finally(() => rm(filePath));
  }

  async function readAddress(lat, lng) {
    const { client } = await createResident(server);
    return (await readBody(client.get('/geo/reverse', { lat, lng }))).address;
  }

  describe('the import', () => {
    test.each([
      ['the OpenAddresses layout', 1, `${HEADER}\n1.5,51.5,12a,Hohe Straße,Köln\n`],
      [
        'semicolons and decimal commas',
        2,
        'LON;LAT;NUMBER;STREET;CITY\r\n2,5;51,5;12a;Hohe Straße;Köln',
      ],
      [
        'a byte order mark and lower-case headers',
        3,
        `\uFEFF${HEADER.toLowerCase()}\n3.5,51.5,12a,Hohe Straße,Köln`,
      ],
      [
        'a title and empty rows',
        4,
        `Addresses\n\n${HEADER}\n,,,,\n\n4.5,51.5,12a,Hohe Straße,Köln\n\n`,
      ],
      [
        'quotes, spaces and reordered columns',
        5,
        '"City", Street ,Number,Lat,Lon\n"Köln", Hohe  Straße ,12a,"51,5", 5.5',
      ],
      [
        'tabs and an empty field',
        6,
        'LON\tLAT\tUNIT\tNUMBER\tSTREET\tCITY\n6.5\t51.5\t\t12a\tHohe Straße\tKöln',
      ],
    ])('reads %s', async (_variant, lngDegrees, content) => {
      await importText(content);

      expect(await readAddress(51.5, lngDegrees + 0.5)).toBe('Hohe Straße 12a, Köln');
    });

    test('puts the number first for a BAN file', async () => {
      await importText(`${BAN_HEADER}\na;12;bis;Rue Volta;Paris;652000;6862000;2.35;48.86`);

      expect(await readAddress(48.86, 2.35)).toBe('12 bis Rue Volta, Paris');
    });

    test('reads headers written as words and a house number saved as a decimal', async () => {
      await importText('Numero;Nom Voie;Lon;Lat\n8,0;Rue Haute;3;47');

      expect(await readAddress(47, 3)).toBe('8 Rue Haute');
    });

    test('omits the placeholder number of a BAN hamlet', async () => {
      await importText(`${BAN_HEADER}\na;99999;;Les Lavandes;Digne;0;0;6.2;44.1`);

      expect(await readAddress(44.1, 6.2)).toBe('Les Lavandes, Digne');
    });

    test('puts the number first on request', async () => {
      await importText(`${HEADER}\n4.83,45.76,3,Rue Neuve,`, { isNumberFirst: true });

      expect(await readAddress(45.76, 4.83)).toBe('3 Rue Neuve');
    });

    test('adds nothing when it is repeated', async () => {
      const content = `${HEADER}\n10,10,1,Kade,Delft`;
      await importText(content);

      expect(await importText(content)).toEqual({ rowCount: 1, addedCount: 0, skippedCount: 0 });
    });

    test('skips and counts rows without a street or a position', async () => {
      const counts = await importText(`${HEADER}\n11,11,1,Kade,Delft\n11,11,2,,Delft\n,,3,Kade,`);

      expect(counts).toEqual({ rowCount: 3, addedCount: 1, skippedCount: 2 });
    });

    test.each([
      [`${HEADER}\n5,1,52,1,1,Kade,Delft`, 'Line 2: the row has 7 fields and the header has 5'],
      [`${HEADER}\n\n5.117.906,52.1,1,Kade,Delft`, /Line 3: lon must be .* received "5.117.906"/],
      [`${HEADER}\n5.1,455000,1,Kade,Delft`, /Line 2: lat must be .* received "455000"/],
      [`${HEADER}\n5.1,,1,Kade,Delft`, /Line 2: lat must be .* received ""/],
      [
        `${HEADER}\n5.1,52.1,1,${'a'.repeat(200)},Delft`,
        'Line 2: the address has a NUL character or more than 200',
      ],
      [`${HEADER},LAT\n5.1,52.1,1,Kade,Delft,0`, 'Line 1: the header has the column lat twice'],
      ['x,y,name\n1,2,Kade', 'no header with the columns lon, lat, number, street'],
      [HEADER, 'no row with a street and a position'],
      [Buffer.from(`${HEADER}\n5.1,52.1,1,Straße,Köln`, 'latin1'), 'not UTF-8'],
    ])('names the cause of an unreadable file (%#)', async (content, message) => {
      await expect(importText(content)).rejects.toThrow(message);
    });

    test('changes nothing when a row after the first batch is invalid', async () => {
      const content = `${HEADER}\n${'12,12,1,Kade,Delft\n'.repeat(5000)}invalid`;

      await expect(importText(content)).rejects.toThrow('Line 5002');

      expect(await readAddress(12, 12)).toBeNull();
    });
  });

  describe('GET /geo/reverse', () => {
    test('returns the nearest address in metres, not in degrees', async () => {
      await importText(`${HEADER}\n20,60.0006,1,North,\n20.001,60,2,East,`);

      expect(await readAddress(60, 20)).toBe('East 2');
    });

    test.each([
      [199, 0.00179, 'Kade 1'],
      [201, 0.00181, null],
    ])('at %i m from the nearest address', async (_distanceM, latOffset, expected) => {
      await importText(`${HEADER}\n21,60,1,Kade,`);

      expect(await readAddress(60 + latOffset, 21)).toBe(expected);
    });

    test('refuses a missing longitude', async () => {
      const { client } = await createResident(server);

      expectInvalidField(await client.get('/geo/reverse', { lat: 52 }), 'lng');
    });
  });

  test.each([
    [undefined, 'Kade 7'],
    [' ', 'Kade 7'],
    ['Behind the mill', 'Behind the mill'],
  ])('a contribution sent with the address %j gets %j', async (address, expected) => {
    await importText(`${HEADER}\n22,60,7,Kade,`);

    const { contribution } = await createProjectWithContribution(server, {
      lat: 60,
      lng: 22,
      address,
    });

    expect(contribution.address).toBe(expected);
  });
});
