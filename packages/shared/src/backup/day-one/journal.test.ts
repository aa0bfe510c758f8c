import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { entrySchema } from '../../diary';
import { buildDayOneEntry, serializeDayOneJournal } from '../test/fixtures';
import { parseDayOneJournal } from './journal';

const SEED = 20240601;

function parseEntries(...overridesList) {
  return parseDayOneJournal(serializeDayOneJournal(overridesList.map(buildDayOneEntry))).entries;
}

afterEach(() => vi.unstubAllEnvs());

test('converts an entry to a typed, ready entry in the given language', () => {
  const journal = parseDayOneJournal(serializeDayOneJournal([buildDayOneEntry()]), { lang: 'pt' });

  expect(journal.entries).toEqual([
    {
      id: 'dayone-0A1B2C3D4E5F60718293A4B5C6D7E8F9',
      dayKey: '2024-06-01',
      createdAt: '2024-06-01T11:00:00.000+01:00',
      editedAt: null,
      source: 'text',
      text: 'Took the tram.',
      status: 'ready',
      audioPath: null,
      durationSeconds: null,
      lang: 'pt',
    },
  ]);
});

test('reads a journal that starts with a byte-order mark', () => {
  const jsonText = serializeDayOneJournal([buildDayOneEntry()]);

  expect(parseDayOneJournal(`\uFEFF${jsonText}`)).toEqual(parseDayOneJournal(jsonText));
});

test('reads a journal with no entries', () => {
  expect(parseDayOneJournal(serializeDayOneJournal([]))).toEqual({
    entries: [],
    skippedEntryCount: 0,
  });
});

test("rejects another app's entries", () => {
  const jsonText = '{"entries": [{"date": "2024-06-01", "body": "Hello"}]}';

  expect(() => parseDayOneJournal(jsonText)).toThrow(
    expect.objectContaining({ code: 'wrongFile' }),
  );
});

test.each([
  ['no text', { text: undefined }],
  ['only a photo', { text: '![](dayone-moment://0A1B)\n' }],
  ['no date', { creationDate: undefined }],
  ['an impossible date', { creationDate: '2024-02-30T10:00:00Z' }],
  ['text that is too long to store', { text: '日'.repeat(700_000) }],
])('skips and counts an entry with %s', (_, overrides) => {
  const jsonText = serializeDayOneJournal([buildDayOneEntry(overrides), buildDayOneEntry()]);

  expect(parseDayOneJournal(jsonText)).toMatchObject({
    entries: [{ text: 'Took the tram.' }],
    skippedEntryCount: 1,
  });
});

test('returns only entries that storage can read back, whatever the fields hold', () => {
  const anyOverrides = fc.record(
    {
      uuid: fc.oneof(fc.string(), fc.jsonValue()),
      creationDate: fc
        .date({
          min: new Date('0000-01-01'),
          max: new Date('9999-12-31T23:59Z'),
          noInvalidDate: true,
        })
        .map((date) => date.toISOString()),
      timeZone: fc.oneof(fc.constantFrom('Pacific/Kiritimati', 'Africa/Monrovia'), fc.jsonValue()),
      text: fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue()),
    },
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(fc.array(anyOverrides, { minLength: 1 }), (overridesList) => {
      const entries = parseEntries(...overridesList);

      expect(entrySchema.array().parse(entries)).toEqual(entries);
    }),
    { seed: SEED },
  );
});

describe('dates', () => {
  test.each([
    ['Pacific/Auckland', '2024-06-01T12:30:00Z', '2024-06-02T00:30:00.000+12:00'],
    ['Pacific/Pago_Pago', '2024-01-01T10:59:59.5Z', '2023-12-31T23:59:59.500-11:00'],
    ['Asia/Kathmandu', '2024-06-01T18:15:00Z', '2024-06-02T00:00:00.000+05:45'],
    ['America/St_Johns', '2024-01-15T12:00:00Z', '2024-01-15T08:30:00.000-03:30'],
    ['US/Pacific', '2024-11-03T08:30:00Z', '2024-11-03T01:30:00.000-07:00'],
    ['US/Pacific', '2024-11-03T09:30:00Z', '2024-11-03T01:30:00.000-08:00'],
  ])('keeps the day and clock time in %s at %s', (timeZone, creationDate, createdAt) => {
    expect(parseEntries({ timeZone, creationDate })).toMatchObject([
      { createdAt, dayKey: createdAt.slice(0, 10) },
    ]);
  });

  test.each(['2024-06-01 10:00:00Z', '2024-06-01T12:00:00+0200'])(
    'reads the date %s',
    (creationDate) => {
      expect(parseEntries({ creationDate })[0].createdAt).toBe('2024-06-01T11:00:00.000+01:00');
    },
  );

  test("keeps a clock time that the device's zone skips", () => {
    vi.stubEnv('TZ', 'America/New_York');

    const [entry] = parseEntries({ timeZone: 'Asia/Tokyo', creationDate: '2024-03-09T17:30:00Z' });

    expect(entry.createdAt).toBe('2024-03-10T02:30:00.000+09:00');
  });

  test.each([undefined, 'Mars/Olympus'])(
    "uses the device's zone when timeZone is %s",
    (timeZone) => {
      vi.stubEnv('TZ', 'Asia/Tokyo');

      expect(parseEntries({ timeZone })[0].createdAt).toBe('2024-06-01T19:00:00.000+09:00');
    },
  );

  test('keeps the instant in every time zone', () => {
    const anyDate = fc.date({
      min: new Date('1900-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    const anyTimeZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

    fc.assert(
      fc.property(anyDate, anyTimeZone, (date, timeZone) => {
        const [entry] = parseEntries({ creationDate: date.toISOString(), timeZone });

        expect(new Date(entry.createdAt)).toEqual(date);
      }),
      { seed: SEED },
    );
  });
});

describe('entries without a unique uuid', () => {
  test('get the same id in another time zone', () => {
    vi.stubEnv('TZ', 'Asia/Tokyo');
    const [entry] = parseEntries({ uuid: undefined, timeZone: undefined });
    vi.stubEnv('TZ', 'America/Lima');

    expect(parseEntries({ uuid: undefined, timeZone: undefined })[0].id).toBe(entry.id);
  });

  test('get different ids for different text at the same instant', () => {
    const [first, second] = parseEntries({ uuid: '1', text: 'Tea' }, { uuid: '1', text: 'Sea' });

    expect(first.id).not.toBe(second.id);
  });
});
