import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  checkDigitFor,
  groupCardDigits,
  MAX_CARD_INPUT_LENGTH,
  overlapsBankCards,
  passesLuhn,
  readCardInput,
} from '../src';
import cases from './fixtures/card-input.json';

const PREFIXES = ['603571'];
const RUNS = { seed: 4, numRuns: 200 };
const read = (text) => readCardInput(text, PREFIXES);

const digits = (minLength, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength, maxLength });
const complete = (payload) => payload + checkDigitFor(payload);
const cardOf = (prefix, min = 16, max = min) =>
  digits(min - prefix.length - 1, max - prefix.length - 1).map((rest) => complete(prefix + rest));
const ourCard = cardOf('603571', 16, 19);
const bankCard = fc.oneof(cardOf('4'), cardOf('55'), cardOf('37', 15), cardOf('36', 14));

/** What a reader's US key presses come out as on each layout. */
const US_KEYS = '0123456789%^?;=/+*]';
const LAYOUTS = {
  US: US_KEYS,
  French: 'à&é"\'(-è_ç56§m=!+8$',
  'French with caps lock': '0123456789(-!M+§=_£',
  Belgian: 'à&é"\'(§è!ç56+m-=_8$',
  Czech: 'é+ěščřžýáí56_ů´-ˇ8)',
  Slovak: 'é+ľščťžýáí56_ô´-ˇ8ä',
  German: '0123456789%&_ö´-`(+',
  Spanish: '0123456789%&_ñ¡-¿(+',
  Italian: '0123456789%&_òì-^(+',
  Turkish: '0123456789%&:ş-._(ü',
  Russian: '0123456789%:,ж=.+*ъ',
};
const onLayout = (text, keys) => text.replace(/./g, (key) => keys[US_KEYS.indexOf(key)] ?? key);

const SWIPES = {
  'track 1': (card, data) => `%B${card}^GIFT/CARD^${data}?\r`,
  'track 2': (card, data) => `;${card}=${data}?\r`,
  'track 2 without sentinels': (card, data) => `${card}=${data}\r`,
  'both tracks': (card, data) => `%B${card}^GIFT/CARD^${data}?;${card}=${data}?\r`,
  'three tracks on their own lines': (card, data) =>
    `%B${card}^GIFT/CARD^${data}?\r;${card}=${data}?\r+${data}?\r`,
  'a failed track 1': (card, data) => `%E?;${card}=${data}?\r`,
};
const BARCODES = {
  plain: (card) => `${card}\r`,
  'symbology prefix': (card) => `]C0${card}\r`,
  'Code 39': (card) => `*${card}*\t`,
  Codabar: (card) => `C${card}D`,
  ITF: (card) => `]I0${card.length % 2 ? '0' : ''}${card}\r`,
  'scanned twice': (card) => `${card}\r${card}\r`,
};

test.each(cases)('$name', ({ input, expect: expected }) => {
  expect(read(input)).toEqual(expected);
});

describe.each(Object.entries(LAYOUTS))('on the %s layout', (_, keys) => {
  test.each(Object.entries(SWIPES))('%s gives the card', (_, swipe) => {
    fc.assert(
      fc.property(ourCard, digits(3, 13), (number, data) => {
        expect(read(onLayout(swipe(number, `4912${data}`), keys))).toEqual({ number });
      }),
      RUNS,
    );
  });

  test.each(Object.entries(BARCODES))('a barcode (%s) gives the card', (_, barcode) => {
    fc.assert(
      fc.property(ourCard, (number) => {
        expect(read(onLayout(barcode(number), keys))).toEqual({ number });
      }),
      RUNS,
    );
  });

  test.each(Object.entries(SWIPES))('%s of a bank card yields none of its fields', (_, swipe) => {
    fc.assert(
      fc.property(bankCard, ourCard, (bank, lookalike) => {
        expect(read(onLayout(swipe(bank, lookalike), keys))).toHaveProperty('refuse');
      }),
      RUNS,
    );
  });
});

const inScript = (zero) => (card) => card.replace(/\d/g, (d) => String.fromCharCode(zero + +d));

test.each(
  Object.entries({
    groups: groupCardDigits,
    'groups with en dashes': (card) => groupCardDigits(card).replaceAll(' ', ' – '),
    'a label': (card) => `Card no: ${groupCardDigits(card)}\n`,
    'a space before the last digits': (card) => `${card.slice(0, 16)} ${card.slice(16)}`,
    'a spreadsheet’s quotes': (card) => `\ufeff"'${card}"\r\n`,
    'Persian digits': inScript(0x6f0),
    'Devanagari digits': inScript(0x966),
    'a full-width track': (card) => `；${inScript(0xff10)(card)}＝４９１２？`,
    'a product code first': (card) => `036000291452\r${card}\r`,
    'an address with other numbers': (card) =>
      `https://example.com/b?t=1799227590000&id=9000000000000001&card=${card}#top`,
    'an escaped address': (card) => `https://example.com/?next=%2Fcard%3D${card}`,
    'an address with a symbology prefix': (card) => `]Q1HTTPS://EXAMPLE.COM/C/${card}`,
    JSON: (card) => `{"v":2,"card":"${card}"}`,
  }),
)('%s gives the card', (_, present) => {
  fc.assert(
    fc.property(ourCard, (number) => {
      expect(read(present(number))).toEqual({ number });
    }),
    RUNS,
  );
});

test('a retail barcode gives the card after its product code', () => {
  fc.assert(
    fc.property(fc.oneof(digits(11), digits(13)), cardOf('603571', 19), (product, number) => {
      expect(read(product + number)).toEqual({ number });
    }),
    RUNS,
  );
});

test('a bank card is named as foreign, swiped or typed', () => {
  fc.assert(
    fc.property(bankCard, (bank) => {
      expect(read(SWIPES['both tracks'](bank, '4912101'))).toEqual({ refuse: 'not_in_program' });
      expect(read(groupCardDigits(bank))).toEqual({ refuse: 'not_in_program' });
    }),
    RUNS,
  );
});

test.each([
  ['a track whose start was lost', '1111=6035719203016218?'],
  ['a masked track', '%B4111********1111^SAMPLE/PAT^6035719203016218?'],
  ['track 3 alone', '%E?;E?+6035719203016218?'],
  ['a track as long as a retail barcode', ';480386871826035710118473573203?'],
  ['a token in an address', 'https://example.com/s/f6035719203016218c'],
  ['a letter among the last digits', '6035717472832992O52'],
  ['a ruled line', '----------------'],
  ['nothing', ''],
])('%s gives no card', (_, text) => {
  expect(read(text)).toHaveProperty('refuse');
});

test('the data on a card’s own track is not a second card', () => {
  expect(read(';6035712377818386=6035719203016218?')).toEqual({ number: '6035712377818386' });
});

test('two different cards are ambiguous, however they are divided', () => {
  fc.assert(
    fc.property(ourCard, ourCard, fc.constantFrom('\r', '\t', ' ', ', ', '-'), (one, two, gap) => {
      fc.pre(one !== two);
      expect(read(one + gap + two)).toEqual({ refuse: 'ambiguous' });
    }),
    RUNS,
  );
});

test('one wrong digit anywhere, the prefix included, fails the check digit', () => {
  fc.assert(
    fc.property(ourCard, fc.nat(), fc.integer({ min: 1, max: 9 }), (card, position, step) => {
      const at = position % card.length;
      const slip = card.slice(0, at) + ((+card[at] + step) % 10) + card.slice(at + 1);
      expect(read(slip)).toEqual({ refuse: 'check_digit' });
    }),
    RUNS,
  );
});

test('a leading zero is kept when the program’s numbers start with one', () => {
  const number = complete('07000000000000001');
  expect(readCardInput(number, ['070'])).toEqual({ number });
  expect(readCardInput(number, ['070', '700'])).toEqual({ refuse: 'ambiguous' });
});

test('any text gives a refusal or a number with the prefix and its check digit', () => {
  const piece = fc.oneof(
    ourCard,
    digits(1, 32),
    fc.constantFrom(...'%B^;=?+*]C -\r\t\u001dàé', 'https://'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 8 }), (pieces) => {
      const reading = read(pieces.join(''));
      if ('refuse' in reading) return;
      expect(reading.number).toMatch(/^603571\d{10,13}$/);
      expect(passesLuhn(reading.number)).toBe(true);
    }),
    { ...RUNS, numRuns: 5000 },
  );
});

describe('with earlier formats', () => {
  const FORMATS = [
    { prefix: '41', digits: 10 },
    { prefix: '7700', digits: 11 },
    { prefix: '603571', digits: 12 },
    { prefix: '777701', digits: 16 },
    { prefix: '9', digits: 23 },
    { prefix: '008', digits: 24 },
  ];
  const read = (text) => readCardInput(text, PREFIXES, FORMATS);
  const earlierCard = fc.oneof(
    ...FORMATS.map((format) =>
      digits(format.digits - format.prefix.length).map((rest) => format.prefix + rest),
    ),
  );
  const anyCard = fc.oneof(
    { arbitrary: earlierCard, weight: 4 },
    { arbitrary: ourCard, weight: 1 },
  );
  const ways = [
    ...Object.values(BARCODES),
    ...Object.values(SWIPES).map((swipe) => (card) => swipe(card, '4912101000000')),
    (card) => SWIPES['track 2'](card, '4912'),
  ];

  test.each(Object.entries(LAYOUTS))('a card is read on the %s layout', (_, keys) => {
    fc.assert(
      fc.property(anyCard, fc.constantFrom(...ways), (number, way) => {
        expect(read(onLayout(way(number), keys))).toEqual({ number });
      }),
      RUNS,
    );
  });

  test('a card is read in groups, under a label and in an address', () => {
    fc.assert(
      fc.property(anyCard, (number) => {
        expect(read(groupCardDigits(number))).toEqual({ number });
        expect(read(`Card no: ${number}, PIN 1234`)).toEqual({ number });
        expect(read(`https://example.com/?tel=2025550143&card=${number}`)).toEqual({ number });
      }),
      RUNS,
    );
  });

  test('a bank card yields nothing, though its start and its data look like cards', () => {
    const swipes = fc.constantFrom(...Object.values(SWIPES));
    const layouts = fc.constantFrom(...Object.values(LAYOUTS));
    fc.assert(
      fc.property(cardOf('41'), earlierCard, swipes, layouts, (bank, data, swipe, keys) => {
        expect(read(onLayout(swipe(bank, data), keys))).toHaveProperty('refuse');
        expect(read(groupCardDigits(bank))).toEqual({ refuse: 'not_in_program' });
      }),
      RUNS,
    );
  });

  test.each([
    ['a digit short', '7700123456', 'length'],
    ['a digit over, at the length of a current card', '77770112345678901', 'length'],
    ['a current card with a slip', '6035719651679445', 'check_digit'],
    ['two cards', '4100000001\r4100000002', 'ambiguous'],
  ])('%s is refused', (_, text, refuse) => {
    expect(read(text)).toEqual({ refuse });
  });

  test('a format is too wide if it has a bank card’s start and length, and names no issuer', () => {
    const wide = ['4', '5', '60', '6011', '37'].map((prefix) => ({ prefix, digits: 16 }));
    const narrow = [...FORMATS, { prefix: '6006', digits: 19 }, { prefix: '451234', digits: 16 }];
    expect([...wide, ...narrow].filter(overlapsBankCards)).toEqual(wide);
  });
});

test('input past the limit is refused unread', () => {
  const number = '6035719203016218';
  expect(read(number.padEnd(MAX_CARD_INPUT_LENGTH))).toEqual({ number });
  expect(read(number.padEnd(MAX_CARD_INPUT_LENGTH + 1))).toEqual({ refuse: 'length' });
  expect(read('1 '.repeat(25_000_000))).toEqual({ refuse: 'length' });
});
