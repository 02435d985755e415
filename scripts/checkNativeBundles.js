import { execSync } from 'node:child_process';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

// Exports the production entry as Hermes bytecode, and fails when development code is in a bundle.
const EXCLUDED_SOURCE_PATTERN =
  /^\/?(dev|tests|scripts|backend)\/|node_modules\/(react-native-web|react-dom)\//;

function checkBundle(platform) {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.hbc'));
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  // EXCLUDED_SOURCE_PATTERN relies on source paths that are relative to the project root.
  if (!sources.includes('/App.js')) {
    throw new Error(`${bundlePath}.map must list /App.js in sources`);
  }
  const excludedSources = sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source));
  if (excludedSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${excludedSources.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of bytecode`,
  );
}

execSync('npx expo export --platform ios --platform android --source-maps', {
  stdio: ['ignore', 'ignore', 'inherit'],
});
checkBundle('ios');
checkBundle('android');
