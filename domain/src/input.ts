import { LIMITS } from './limits';
import { fromCents } from './money';
import type { ClockTime, IslandDate, Money } from './wire';

/** Why typed input was refused, in English. The app's other languages word the same keys. */
export const INPUT_PROBLEMS = {
  required: () => 'Fill this in.',
  too_long: (most: number) => `Use at most ${most} characters.`,
  bad_character: () => 'Remove the unreadable character.',
  bad_email: () => 'Enter an e-mail address like name@example.com.',
  bad_phone: () =>
    'Enter a number like 231-1234, or start a foreign number with +.',
  password_short: (least: number) => `Use at least ${least} characters.`,
  password_long: (most: number) =>
    `That password is too long: the limit is ${most} bytes.`,
  bad_amount: () => 'Enter an amount like 12.50.',
  amount_decimals: () => 'Use at most two decimals, like 12.50.',
  amount_zero: () => 'Enter an amount greater than $0.00.',
  amount_large: () => 'Enter at most $9,999.99.',
  bad_whole_number: () => 'Enter a whole number.',
  number_small: (least: number) => `Enter ${least} or more.`,
  number_large: (most: number) => `Enter ${most} or less.`,
  bad_time: () => 'Enter a time like 9am, 9:30 PM or 21:30.',
  ambiguous_time: () => 'Add AM or PM, or use the 24-hour form, like 09:00.',
  bad_date: () => 'Enter a date like 2027-12-25.',
} satisfies Record<string, (bound: number) => string>;
export type InputProblem = keyof typeof INPUT_PROBLEMS;
export type InputWording = Record<InputProblem, (bound: number) => string>;

export interface Refusal {
  ok: false;
  problem: InputProblem;
  /** The limit that was passed, for problems that name one. */
  bound: number;
}
export type Parsed<Value> = { ok: true; value: Value } | Refusal;
/** Turns what a person typed into its clean form. Forms and the server share each parser. */
export type Parser<Value> = (typed: string) => Parsed<Value>;

export function wordRefusal(
  refusal: Refusal,
  wording: InputWording = INPUT_PROBLEMS,
): string {
  return wording[refusal.problem](refusal.bound);
}

const take = <Value>(value: Value): Parsed<Value> => ({ ok: true, value });
const refuse = (problem: InputProblem, bound = 0): Refusal => ({
  ok: false,
  problem,
  bound,
});

/** NUL and half of a surrogate pair, neither of which PostgreSQL can store. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;
/** No amount, time or phone number is longer, so the patterns below never see long input. */
const SHORT_FIELD = 40;

/** Folds full-width forms, and drops the direction marks that come with pasted text. */
function plain(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
}

function shortField<Value>(
  otherwise: InputProblem,
  parse: Parser<Value>,
): Parser<Value> {
  return (typed) => {
    const text = plain(typed);
    if (text === '') return refuse('required');
    return text.length > SHORT_FIELD ? refuse(otherwise) : parse(text);
  };
}

export function textParser(
  most: number,
  { optional = false } = {},
): Parser<string> {
  return (typed) => {
    const text = typed.normalize('NFC').trim();
    if (UNSTORABLE.test(text)) return refuse('bad_character');
    if (text === '' && !optional) return refuse('required');
    return [...text].length > most ? refuse('too_long', most) : take(text);
  };
}

export const parseEmail: Parser<string> = (typed) => {
  const email = textParser(LIMITS.email)(plain(typed).toLowerCase());
  if (!email.ok) return email;
  return /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/.test(email.value)
    ? email
    : refuse('bad_email');
};

/** Passwords are never trimmed or cut: one that bcrypt would shorten is refused. */
export const parsePassword: Parser<string> = (typed) => {
  const password = typed.normalize('NFC');
  if (UNSTORABLE.test(password)) return refuse('bad_character');
  if ([...password].length < LIMITS.passwordMinLength)
    return refuse('password_short', LIMITS.passwordMinLength);
  const bytes = encodeURIComponent(password).replace(/%../g, '.').length;
  return bytes > LIMITS.passwordBytes
    ? refuse('password_long', LIMITS.passwordBytes)
    : take(password);
};

/** To E.164. Seven digits are a local number, in area code 649. */
export const parsePhone = shortField<string>('bad_phone', (text) => {
  const dialled = text
    .replace(/^(\+\d+) ?\(0\)/, '$1')
    .replace(/[\s().\u2010-\u2015-]/g, '');
  if (/^\+[2-9]\d{7,14}$/.test(dialled)) return take(dialled);
  if (/^[2-9]\d{6}$/.test(dialled)) return take(`+1649${dialled}`);
  const northAmerican = /^(?:\+?1)?([2-9]\d{2}[2-9]\d{6})$/.exec(dialled);
  return northAmerican ? take(`+1${northAmerican[1]}`) : refuse('bad_phone');
});

export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

const AMOUNT_FORMS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 12, 12.5, 12,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250 and 1,250.00
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/, // 1.250,00
];

/** An amount from 0.00 up to `mostCents`. */
function amountParser(mostCents: number): Parser<Money> {
  return shortField('bad_amount', (text) => {
    const figure = text.replace(/^(?:US)?\$\s*|\s*(?:\$|USD)$/gi, '');
    const parts = AMOUNT_FORMS.map((form) => form.exec(figure)).find(Boolean);
    if (!parts || !/\d/.test(figure)) {
      return refuse(
        /^[\d,]*[.,]\d{3,}$/.test(figure) ? 'amount_decimals' : 'bad_amount',
      );
    }
    const [, dollars = '', decimals = ''] = parts;
    const cents = Number(dollars.replace(/\D/g, '') + decimals.padEnd(2, '0'));
    return cents > mostCents ? refuse('amount_large') : take(fromCents(cents));
  });
}

/** A fee or a minimum order: 0.00 to 9,999.99. */
export const parseAmount = amountParser(LIMITS.priceCents);

/** A refund, which only its order's total bounds. */
export const parseRefund = amountParser(Number.MAX_SAFE_INTEGER);

export const parsePrice: Parser<Money> = (typed) => {
  const amount = parseAmount(typed);
  return amount.ok && amount.value === '0.00' ? refuse('amount_zero') : amount;
};

export function wholeNumberParser(least: number, most: number): Parser<number> {
  return shortField('bad_whole_number', (text) => {
    if (!/^-?\d+$/.test(text)) return refuse('bad_whole_number');
    const value = Number(text);
    if (value < least) return refuse('number_small', least);
    return value > most ? refuse('number_large', most) : take(value);
  });
}

export const parsePrepMinutes = wholeNumberParser(
  LIMITS.prepMinutesMin,
  LIMITS.prepMinutesMax,
);

const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['mediodía', '12:00'],
  ['mediodia', '12:00'],
  ['midnight', '00:00'],
  ['medianoche', '00:00'],
]);

/** `9am`, `9:30 p. m.` or `21:30`. A bare `9` or `9:30` could be either half of the day. */
export const parseClockTime = shortField<ClockTime>('bad_time', (text) => {
  const named = NAMED_TIMES.get(text.toLowerCase());
  if (named) return take(named);
  const parts =
    /^(\d{1,2})(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?\s?(?:m\.?)?)?$/i.exec(text);
  if (!parts) return refuse('bad_time');
  const [, hourText = '', minutes, half] = parts;
  let hour = Number(hourText);
  if (half) {
    if (hour < 1 || hour > 12) return refuse('bad_time');
    hour = (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  } else if (hour > 24 || (hour === 24 && Number(minutes ?? 0) > 0)) {
    return refuse('bad_time');
  } else if (hour >= 1 && hour <= 12 && (hourText.length === 1 || !minutes)) {
    return refuse('ambiguous_time');
  }
  return take(`${String(hour % 24).padStart(2, '0')}:${minutes ?? '00'}`);
});

/** Year first only: `01/02/2027` is January to some people on the islands and February to others. */
export const parseDate = shortField<IslandDate>('bad_date', (text) => {
  const parts = /^([12]\d{3})[-/.](\d{1,2})[-/.](\d{1,2})$/.exec(text);
  if (!parts) return refuse('bad_date');
  const date = parts
    .slice(1)
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return new Date(date).toJSON()?.startsWith(date)
    ? take(date)
    : refuse('bad_date');
});
