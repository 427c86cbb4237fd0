import {
  formatPhone,
  parseAmount,
  parseClockTime,
  parseDate,
  parseEmail,
  parsePassword,
  parsePhone,
  parsePrepMinutes,
  parsePrice,
  textParser,
  wordRefusal,
} from '../src';

const outcome = (parsed) => (parsed.ok ? parsed.value : parsed.problem);

function cases(name, parse, rows) {
  test.each(rows)(`${name}: %j gives %j`, (typed, expected) => {
    expect(outcome(parse(typed))).toBe(expected);
  });
}

cases('price', parsePrice, [
  ['$12.50', '12.50'],
  ['12.5', '12.50'],
  ['12,50', '12.50'],
  ['1,250.00', '1250.00'],
  ['1,250', '1250.00'],
  ['1.250,00', '1250.00'],
  [' US$ 7 ', '7.00'],
  ['.5', '0.50'],
  ['１２．５０', '12.50'],
  ['9999.99', '9999.99'],
  ['12.505', 'amount_decimals'],
  ['0,505', 'amount_decimals'],
  ['0', 'amount_zero'],
  ['10000', 'amount_large'],
  ['-1', 'bad_amount'],
  ['1e3', 'bad_amount'],
  ['1,2,3', 'bad_amount'],
  ['$', 'bad_amount'],
  ['.', 'bad_amount'],
  [' ', 'required'],
]);

cases('amount', parseAmount, [['0', '0.00']]);

cases('phone', parsePhone, [
  ['231-1234', '+16492311234'],
  ['(649) 231-1234', '+16492311234'],
  ['1 649 231 1234', '+16492311234'],
  ['\u202a+1 (649) 231\u20111234\u202c', '+16492311234'],
  ['305.555.0100', '+13055550100'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['+509 3412 3456', '+50934123456'],
  ['231-123', 'bad_phone'],
  ['+1 231 1234', 'bad_phone'],
  ['call me', 'bad_phone'],
]);

cases('time', parseClockTime, [
  ['9am', '09:00'],
  ['9:30 PM', '21:30'],
  ['9:30\u202fp. m.', '21:30'],
  ['930pm', '21:30'],
  ['21:30', '21:30'],
  ['2130', '21:30'],
  ['09:00', '09:00'],
  ['12am', '00:00'],
  ['12 PM', '12:00'],
  ['24:00', '00:00'],
  ['Noon', '12:00'],
  ['9', 'ambiguous_time'],
  ['9:30', 'ambiguous_time'],
  ['13pm', 'bad_time'],
  ['24:30', 'bad_time'],
  ['9:75', 'bad_time'],
]);

cases('date', parseDate, [
  ['2027-12-25', '2027-12-25'],
  ['2027/1/5', '2027-01-05'],
  ['2028-02-29', '2028-02-29'],
  ['2027-02-29', 'bad_date'],
  ['2027-13-01', 'bad_date'],
  ['01/02/2027', 'bad_date'],
]);

cases('e-mail', parseEmail, [
  [' Owner@Example.COM ', 'owner@example.com'],
  ['owner@example', 'bad_email'],
  ['a b@example.com', 'bad_email'],
]);

cases('password', parsePassword, [
  [' spaces kept ', ' spaces kept '],
  ['short', 'password_short'],
  ['é'.repeat(36), 'é'.repeat(36)],
  ['é'.repeat(37), 'password_long'],
  ['eight\0chars', 'bad_character'],
]);

cases('prep minutes', parsePrepMinutes, [
  [' 5 ', 5],
  ['90', 90],
  ['4', 'number_small'],
  ['91', 'number_large'],
  ['12.5', 'bad_whole_number'],
]);

cases('text of 5', textParser(5), [
  ['  Cafe\u0301 ', 'Café'],
  ['🐚🐚🐚🐚🐚', '🐚🐚🐚🐚🐚'],
  ['sixsix', 'too_long'],
  ['a\0', 'bad_character'],
  ['\ud83d', 'bad_character'],
  ['', 'required'],
]);

test('a refusal names the limit that was passed', () => {
  expect(wordRefusal(textParser(5)('sixsix'))).toBe(
    'Use at most 5 characters.',
  );
});

test('a North American number is shown as people write it', () => {
  expect(formatPhone('+16492311234')).toBe('(649) 231-1234');
  expect(formatPhone('+442079460958')).toBe('+442079460958');
});
