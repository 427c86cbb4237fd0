import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { useApi } from '../support';

const api = useApi();

const MODELS_DIR = join(__dirname, '../../prisma/models');
const SQL_TYPES: Record<string, string> = {
  String: 'text',
  Int: 'integer',
  BigInt: 'bigint',
  Boolean: 'boolean',
  Bytes: 'bytea',
  Json: 'jsonb',
  Uuid: 'uuid',
  Date: 'date',
  Decimal: 'numeric#',
  SmallInt: 'smallint',
  Time: 'time# without time zone',
  Timestamptz: 'timestamp# with time zone',
};

function blocks(keyword: 'model' | 'enum') {
  const source = readdirSync(MODELS_DIR)
    .map((name) => readFileSync(join(MODELS_DIR, name), 'utf8'))
    .join('\n');
  return [
    ...source.matchAll(new RegExp(`^${keyword} (\\w+) \\{(.*?)^\\}`, 'gms')),
  ].map(([, name = '', body = '']) => ({
    name,
    sqlName: /@@map\("(\w+)"\)/.exec(body)?.[1] ?? name,
    lines: body
      .split('\n')
      .map((line) => line.trim())
      .filter((line) => /^\w/.test(line)),
  }));
}

const models = blocks('model');
const enums = blocks('enum');

/** A model's scalar field as PostgreSQL would describe its column. */
function describeField(line: string) {
  const [, name, type = '', modifier] = /^(\w+)\s+(\w+)(\?|\[\])?/.exec(line)!;
  if (models.some((model) => model.name === type)) return [];
  const [, native, size = ''] = /@db\.(\w+)(\(.*?\))?/.exec(line) ?? [];
  const sqlType =
    /Unsupported\("(.*?)"\)/.exec(line)?.[1] ??
    enums.find((each) => each.name === type)?.sqlName ??
    SQL_TYPES[native ?? type]?.replace('#', size.replaceAll(' ', ''));
  const nullable = modifier === '?' || /Unsupported\(.*?\)\?/.test(line);
  return [
    `${name} ${sqlType}${modifier === '[]' ? '[]' : ''}${nullable ? '' : ' not null'}`,
  ];
}

it.each(models)(
  'the model $name has the columns of $sqlName',
  async ({ sqlName, lines }) => {
    const columns = await api.sql(
      `select attname || ' ' || format_type(atttypid, atttypmod) || case when attnotnull then ' not null' else '' end as description, relkind
     from pg_attribute join pg_class on oid = attrelid where attrelid = $1::regclass and attnum > 0 and not attisdropped`,
      [sqlName],
    );
    // PostgreSQL takes every column of a view to be nullable.
    const isView = columns[0]?.relkind === 'v';
    const fields = lines
      .flatMap(describeField)
      .map((field) => (isView ? field.replace(' not null', '') : field));
    expect(fields.sort()).toEqual(
      columns.map(({ description }) => description).sort(),
    );
  },
);

it.each(enums)(
  'the enum $name has the values of $sqlName',
  async ({ sqlName, lines }) => {
    expect(
      await api.sql(`select enum_range(null::${sqlName})::text[] as values`),
    ).toEqual([{ values: lines }]);
  },
);

it('fixes the search path of every function that runs as the owner', async () => {
  expect(
    await api.sql(
      `select proname from pg_proc where pronamespace = 'public'::regnamespace and prosecdef
       and not coalesce(proconfig @> array['search_path=public, pg_temp'], false)`,
    ),
  ).toEqual([]);
});
