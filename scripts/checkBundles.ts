import assert from 'node:assert';
import { readBundle } from './readBundle';

for (const platform of ['android', 'ios'] as const) {
  const { byteCount, sourceMap } = await readBundle(platform);
  const ownModules = sourceMap.sources.filter((source) => !source.includes('node_modules'));
  const developmentModules = ownModules.filter((source) =>
    /(apps|packages)\/.*\b(dev|test|__tests__)\//.test(source)
  );

  assert(ownModules.length > 0, `The ${platform} source map lists no module of the app`);
  assert.deepEqual(
    developmentModules,
    [],
    `The ${platform} bundle contains ${developmentModules.join(', ')}`
  );
  console.log(
    `${platform}: ${byteCount} bytes, ${ownModules.length} own modules, none from dev/ or test/`
  );
}
