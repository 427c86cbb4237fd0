// Bundles the iOS and Android apps and reads their generated projects. Needs no phone SDK.
import { installPackages } from './lib/install.mjs';
import { run, runTool } from './lib/shell.mjs';

installPackages();
// The bytecode compiler has no build for Linux on Arm.
runTool(
  'expo',
  [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--output-dir',
    '.cache/phones',
  ],
  { cwd: 'frontend' },
);
run(process.execPath, ['frontend/scripts/check-prebuild.mjs']);
