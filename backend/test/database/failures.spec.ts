import { randomUUID } from 'node:crypto';
import { ChangeFeed } from '../../src/database/change-feed';
import { PrismaService } from '../../src/database/prisma.service';
import { SqlPool } from '../../src/database/sql-pool';
import { toApiError } from '../../src/errors/to-api-error';
import { eventually, useApi } from '../support';

const api = useApi();

const raise = (details: string) =>
  `do $$ begin raise exception using ${details}; end $$`;
const REFUSAL = raise(
  `errcode = 'FD422', hint = 'too_much', column = 'refund', message = 'Too much.'`,
);
const failureOf = (work: Promise<unknown>) =>
  work.then(() => Promise.reject(new Error('It succeeded')), toApiError);

describe.each([
  ['pg', (statement: string) => api.sql(statement)],
  [
    'a pg transaction',
    (statement: string) =>
      api.app.get(SqlPool).transaction((client) => client.query(statement)),
  ],
  [
    'Prisma',
    (statement: string) =>
      api.app.get(PrismaService).$executeRawUnsafe(statement),
  ],
  [
    'a Prisma transaction',
    (statement: string) =>
      api.app
        .get(PrismaService)
        .$transaction((transaction) =>
          transaction.$executeRawUnsafe(statement),
        ),
  ],
])('through %s', (_name, run) => {
  it("gives a rule's refusal the one error shape", async () => {
    const { status, body } = await failureOf(run(REFUSAL));
    expect({ status, body }).toEqual({
      status: 422,
      body: {
        code: 'too_much',
        message: 'Too much.',
        fields: { refund: 'Too much.' },
      },
    });
  });

  it('reports a full disk as unavailable, and hides the details of a bug', async () => {
    expect((await failureOf(run(raise(`errcode = 'disk_full'`)))).status).toBe(
      503,
    );
    expect(
      (await failureOf(run('select secret_column from profiles'))).body,
    ).toEqual({
      code: 'server_error',
      message: 'Something went wrong on the server.',
    });
  });

  it('never reports success for a commit that failed', async () => {
    await api.sql(
      'create table if not exists twins (n integer unique deferrable initially deferred)',
    );
    expect(
      (await failureOf(run('insert into twins values (1), (1)'))).status,
    ).toBe(409);
    expect(await api.sql('select * from twins')).toEqual([]);
  });

  it('gives each of many callers its own answer among refusals, and keeps hearing changes', async () => {
    const feed = api.app.get(ChangeFeed);
    const [heard, resync] = [jest.fn(), jest.fn()];
    feed.on('sample', heard);
    feed.onResync(resync);
    const numbers = Array.from({ length: 20 }, (_, n) => n);
    const answers = await Promise.all(
      numbers.map(async (n) => {
        await failureOf(run(REFUSAL));
        await failureOf(api.sql('select 1 / $1::integer', [0]));
        return (await api.sql('select $1::integer as n', [n]))[0]?.n;
      }),
    );
    expect(answers).toEqual(numbers);

    const id = randomUUID();
    await run(`select notify_change('sample', '${id}')::text`);
    await eventually(() => expect(heard.mock.calls).toEqual([[id]]));
    expect(resync).not.toHaveBeenCalled();
  });
});
