/** Where each script's run of ten decimal digits starts. */
const ZERO_DIGITS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810,
];

/** ASCII text needs no Unicode normalization, which is slow. */
const PRINTABLE_ASCII = /^[ -~]*$/;

/** Matches any whitespace except a single space. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

const INVISIBLE_MARKS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Letters that Unicode does not split into a base and an accent. */
const STROKED_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Drops NUL and replaces half an emoji: PostgreSQL stores neither, and neither is worth a refusal. */
export function storableText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) =>
      found.length === 2 ? found : '\ufffd',
    );
}

/** Typed or pasted digits of any script as 0–9, without the marks that a paste brings along. */
export function plainDigits(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(/[\u0660-\u1819]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZERO_DIGITS.find((start) => code >= start && code < start + 10);
      return zero === undefined ? character : String(code - zero);
    });
}

export function cleanPhone(text: string): string {
  return plainDigits(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** What two spellings of one phone number have in common. */
export function phoneDigits(text: string): string {
  return plainDigits(text).replace(/\D/g, '');
}

function removeAccents(lowerCaseText: string): string {
  if (PRINTABLE_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđðłħıς’]/g, (letter) => STROKED_LETTERS[letter] ?? letter);
}

/** Text as search and sorting compare it: no case, no accents, single spaces. */
export function foldText(text: string): string {
  return removeAccents(plainDigits(text).toLowerCase()).replace(IRREGULAR_WHITESPACE, ' ').trim();
}

/** What makes a customer's code or a product's SKU unique. An empty one clashes with nothing. */
export function uniqueKey(code: string): string | null {
  return code === '' ? null : code.toLowerCase();
}
