import {
  AmountField,
  BooleanField,
  EnumListField,
  InstantField,
  IntField,
  NestedListField,
  TextField,
  UuidField,
} from '../../src/input/fields';
import { parseDto } from '../../src/input/parse-dto';

const optional = { optional: true };

class LineDto {
  @IntField(1, 999) qty!: number;
}

class SampleDto {
  @TextField(5, optional) name?: string;
  @TextField(5, { optional: true, nullable: true, blank: true }) note?:
    string | null;
  @AmountField(optional) fee?: string;
  @BooleanField(optional) open?: boolean;
  @InstantField(optional) at?: string;
  @UuidField(optional) id?: string;
  @EnumListField(['placed', 'ready'], optional) status?: string[];
  @NestedListField(() => LineDto, { min: 1, max: 2, optional: true })
  lines?: LineDto[];
}

it.each([
  [{ name: ' 🐚🐚🐚🐚🐚 ' }, { name: '🐚🐚🐚🐚🐚' }],
  [{ note: null }, { note: null }],
  [{ note: '  ' }, { note: '' }],
  [{ fee: 12.5 }, { fee: '12.50' }],
  [{ fee: '$1,250.00' }, { fee: '1250.00' }],
  [{ open: 'false' }, { open: false }],
  [{ at: '2027-01-15T18:00-05:00' }, { at: '2027-01-15T23:00:00.000Z' }],
  [{ status: 'placed, ready' }, { status: ['placed', 'ready'] }],
  [{ lines: [{ qty: '2' }] }, { lines: [{ qty: 2 }] }],
])('reads %j as %j', async (given, clean) => {
  expect(await parseDto(SampleDto, given)).toEqual(clean);
});

it.each([
  [{ name: 'a\0' }, 'name'],
  [{ name: null }, 'name'],
  [{ name: ['a'] }, 'name'],
  [{ name: { message: 'x' } }, 'name'],
  [{ fee: 12.505 }, 'fee'],
  [{ fee: 1e21 }, 'fee'],
  [{ fee: -1 }, 'fee'],
  [{ open: 1 }, 'open'],
  [{ at: '2027-01-15T18:00:00' }, 'at'],
  [{ at: '2027-02-30T18:00:00Z' }, 'at'],
  [{ id: "1' or 1=1" }, 'id'],
  [{ status: 'placed,lost' }, 'status'],
  [{ lines: [] }, 'lines'],
  [{ lines: { qty: 1 } }, 'lines'],
  [{ lines: [null] }, 'lines'],
  [{ lines: [[{ qty: 1 }]] }, 'lines'],
  [{ lines: [{ qty: 1 }, { qty: 1 }, { qty: 1 }] }, 'lines'],
  [{ lines: [{ qty: 1 }, { qty: 1.5 }] }, 'lines.1.qty'],
  [{ lines: [{ qty: 1, price: 0 }] }, 'lines.0.price'],
])('refuses %j at %s', async (given, field) => {
  const { status, body } = await parseDto(SampleDto, given).catch(
    (error) => error,
  );
  expect({ status, fields: body?.fields }).toEqual({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
});
