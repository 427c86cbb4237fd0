// The package is an ES module. Node's own require can load one, and Jest's cannot.
module.exports = process.getBuiltinModule('module').createRequire(__filename)(
  'node-pg-migrate',
);
