import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { installPackages } from './install.mjs';
import { ROOT, run, runTool } from './shell.mjs';
import { filesUnder, whenStale } from './stale.mjs';

const SHARED_INPUTS = [
  'package-lock.json',
  'tsconfig.base.json',
  'domain/tsconfig.json',
  'domain/src',
];

export async function generateClient() {
  installPackages();
  await whenStale(
    {
      name: 'client',
      doing: 'Generating the database client…',
      inputs: [
        'package-lock.json',
        'backend/prisma/schema.prisma',
        'backend/prisma/models',
      ],
      outputs: ['backend/src/generated'],
    },
    () => runTool('prisma', ['generate'], { cwd: 'backend', quiet: true }),
  );
}

export async function buildServer() {
  await generateClient();
  await whenStale(
    {
      name: 'server',
      doing: 'Building the server…',
      inputs: [...SHARED_INPUTS, 'backend/tsconfig.json', 'backend/src'],
      outputs: ['domain/dist', 'backend/dist'],
    },
    () => runTool('tsc', ['--build', 'backend', '--noCheck'], { quiet: true }),
  );
}

/** Writes the `.br` and `.gz` twins that the server sends in place of each file. */
async function precompress(folder) {
  const codings = {
    br: promisify(zlib.brotliCompress),
    gz: promisify(zlib.gzip),
  };
  const files = filesUnder(folder).filter((file) =>
    /\.(js|css|html|json|webmanifest|ttf|wav|ico)$/.test(file),
  );
  await Promise.all(
    files.flatMap((file) =>
      Object.entries(codings).map(async ([extension, compress]) =>
        fs.writeFile(
          `${file}.${extension}`,
          await compress(await fs.readFile(file)),
        ),
      ),
    ),
  );
}

export async function buildWebApp() {
  installPackages();
  const sources = [
    'src',
    'assets',
    'public',
    'plugins',
    'scripts',
    'index.ts',
    'app.config.ts',
    'babel.config.js',
    'metro.config.js',
  ];
  await whenStale(
    {
      name: 'web',
      doing: 'Building the web app. This takes about a minute…',
      inputs: [
        ...SHARED_INPUTS,
        ...sources.map((source) => `frontend/${source}`),
      ],
      outputs: ['frontend/dist'],
    },
    async () => {
      runTool('expo', ['export', '--platform', 'web'], {
        cwd: 'frontend',
        quiet: true,
      });
      run(
        process.execPath,
        ['frontend/scripts/stamp-worker.mjs', 'frontend/dist'],
        { quiet: true },
      );
      await precompress(path.join(ROOT, 'frontend/dist'));
    },
  );
}
