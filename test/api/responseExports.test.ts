import { randomUUID } from 'node:crypto';

import { QUESTION_KINDS } from '@nabura/domain/questions';
import { parse } from 'csv-parse/sync';
import { Workbook } from 'exceljs';
import JSZip from 'jszip';

import { EXPORT_BATCH_SIZE } from '../../server/src/repositories/exports';
import { uploadPhoto } from '../factories/photos';
import {
  buildQuestion,
  createQuestionnaire,
  createResponse,
  createSurvey,
} from '../factories/questionnaires';
import { expectError, expectInvalidField } from './support/errors';
import { downloadExport, readCsvRows, readFeatures } from './support/exports';
import { describeBothStores } from './support/servers';

const FIXED_HEADERS = [
  'id',
  'respondent',
  'completedAt',
  'submittedAt',
  'lat',
  'lng',
  'accuracyM',
  'photos',
];
const NANTES = { lat: 47.21, lng: -1.55 };

async function createAnsweredQuestionnaire(server, questions, answerList) {
  const fixture = await createQuestionnaire(server, { questions });
  await createResponse(fixture.member, fixture.questionnaire, answerList);
  return fixture;
}

function createFormulaLikeResponse(server) {
  const questions = [
    buildQuestion('text', { prompt: '=1+1' }),
    buildQuestion('text', { prompt: 'Phone' }),
    buildQuestion('location', { prompt: 'Where' }),
  ];
  return createAnsweredQuestionnaire(server, questions, [
    '- meer bomen',
    '+31 30 000 0000',
    NANTES,
  ]);
}

describeBothStores('GET /questionnaires/:id/export', server => {
  afterEach(() => jest.restoreAllMocks());

  test('CSV starts with a byte order mark and keeps accents and quotes', async () => {
    const questions = ['First', 'Second'].map(prompt => buildQuestion('text', { prompt }));
    const fixture = await createAnsweredQuestionnaire(server, questions, [
      'Café über der Straße',
      'cœur, "één"',
    ]);

    expect((await downloadExport(fixture, 'csv')).toString('hex', 0, 3)).toBe('efbbbf');
    expect(await readCsvRows(fixture)).toMatchObject([
      { First: 'Café über der Straße', Second: 'cœur, "één"' },
    ]);
  });

  test('CSV marks formula-like text as text and leaves a negative number alone', async () => {
    const csv = String(await downloadExport(await createFormulaLikeResponse(server), 'csv'));

    expect(csv).toContain(`,"'=1+1",`);
    expect(csv).toContain(`,"'- meer bomen","'+31 30 000 0000",47.21,-1.55\r\n`);
  });

  test('xlsx holds formula-like text as unchanged strings and coordinates as numbers', async () => {
    const file = await downloadExport(await createFormulaLikeResponse(server), 'xlsx');

    const [sheet] = (await new Workbook().xlsx.load(file)).worksheets;

    const rows = [1, 2].map(number => sheet.getRow(number).values.slice(-4));
    expect(rows).toEqual([
      ['=1+1', 'Phone', 'Where [lat]', 'Where [lng]'],
      ['- meer bomen', '+31 30 000 0000', 47.21, -1.55],
    ]);
  });

  test('GeoJSON places a response at its first location answer, with unchanged text', async () => {
    expect(await readFeatures(await createFormulaLikeResponse(server))).toMatchObject([
      {
        geometry: { type: 'Point', coordinates: [-1.55, 47.21] },
        properties: { '=1+1': '- meer bomen' },
      },
    ]);
  });

  test('has all its columns before the first response', async () => {
    const questions = QUESTION_KINDS.map(kind => buildQuestion(kind, { prompt: kind }));
    const fixture = await createQuestionnaire(server, { questions });

    expect(parse(await downloadExport(fixture, 'csv'), { bom: true })).toEqual([
      [
        ...FIXED_HEADERS,
        'single',
        'multi',
        'multi [Bomen]',
        'multi [Bankjes]',
        'multi [Speeltuin]',
        'scale',
        'text',
        'photo',
        'location [lat]',
        'location [lng]',
      ],
    ]);
  });

  test('numbers a prompt that equals another header', async () => {
    const questions = ['Why?', 'Why?', 'LAT'].map(prompt => buildQuestion('scale', { prompt }));
    const fixture = await createAnsweredQuestionnaire(server, questions, [1, 2, 3]);

    expect(await readFeatures(fixture)).toMatchObject([
      { geometry: null, properties: { 'Why?': 1, 'Why? (2)': 2, 'LAT (2)': 3 } },
    ]);
  });

  test('holds nothing that identifies a resident', async () => {
    const fixture = await createAnsweredQuestionnaire(
      server,
      [buildQuestion('text')],
      ['Meer groen'],
    );
    const { id, email, displayName } = fixture.member.user;

    const csv = String(await downloadExport(fixture, 'csv'));

    expect(['Meer groen', id, email, displayName].filter(text => csv.includes(text))).toEqual([
      'Meer groen',
    ]);
  });

  test('holds each response once when they span several batches with one time', async () => {
    const fixture = await createSurvey(server);
    const first = await createResponse(fixture.surveyor, fixture.questionnaire);
    const otherIds = Array.from({ length: EXPORT_BATCH_SIZE }, () => randomUUID());
    await server.dependencies.runTransaction(async ({ responses }) => {
      for (const id of otherIds) {
        await responses.insert({ ...first, id }, fixture.surveyor.user.id, first.submittedAt);
      }
    });

    const ids = (await readCsvRows(fixture)).map(row => row.id);

    expect(ids).toEqual([first.id, ...otherIds].sort());
  });

  test('the zip holds each photo at the path in its cell', async () => {
    const fixture = await createSurvey(server, {
      questions: [buildQuestion('photo', { prompt: 'Roof' })],
    });
    const { surveyor, questionnaire } = fixture;
    const [ownKey, answerKey] = [
      await uploadPhoto(surveyor.client),
      await uploadPhoto(surveyor.client),
    ];
    await createResponse(surveyor, questionnaire, [[answerKey]], { photoKeys: [ownKey] });

    const zip = await JSZip.loadAsync(await downloadExport(fixture, 'zip'));

    const [row] = parse(await zip.file('responses.csv').async('nodebuffer'), {
      bom: true,
      columns: true,
    });
    expect(Object.keys(zip.files)).toEqual([
      'responses.csv',
      'responses.geojson',
      row.photos,
      row.Roof,
    ]);
    expect(await zip.file(row.Roof).async('nodebuffer')).toEqual(
      await server.dependencies.mediaStorage.readPhoto(answerKey, 'full'),
    );
  });

  test.each(['csv', 'xlsx', 'geojson', 'zip'])(
    'aborts a %s download when a batch fails',
    async format => {
      const { organiser, path } = await createQuestionnaire(server);
      const { logger, repositories } = server.dependencies;
      jest.spyOn(logger, 'error').mockReturnValue();
      jest
        .spyOn(repositories.exports, 'listResponses')
        .mockRejectedValue(new Error('Connection lost'));

      await expect(
        organiser.client.get(`${path}/export`, { format }).responseType('blob'),
      ).rejects.toMatchObject({ code: 'ECONNRESET' });
    },
  );

  test('names the file after the title', async () => {
    const { organiser, path } = await createQuestionnaire(server, {
      title: 'Café "Straße" / 2027',
    });

    const response = await organiser.client.get(`${path}/export`);

    expect(response.headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': expect.stringContaining('cafe-strasse-2027-responses.csv'),
    });
  });

  test('refuses a surveyor', async () => {
    const { surveyor, path } = await createSurvey(server);

    expectError(await surveyor.client.get(`${path}/export`), 'forbidden');
  });

  test('refuses an unknown format', async () => {
    const { organiser, path } = await createQuestionnaire(server);

    expectInvalidField(await organiser.client.get(`${path}/export`, { format: 'pdf' }), 'format');
  });
});
