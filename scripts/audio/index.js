import { readdirSync } from 'node:fs';
import path from 'node:path';

// Usage: npm run render:audio -- [GROUP [ID...]]
// Each module in groups/ exports renderTracks(ids). An empty ids array means all of its tracks.
const [requestedGroup, ...ids] = process.argv.slice(2);
const groupNames = readdirSync(new URL('groups', import.meta.url)).map((fileName) =>
  path.basename(fileName, '.js'),
);

if (requestedGroup && !groupNames.includes(requestedGroup)) {
  throw new Error(`GROUP must be one of ${groupNames.join(', ')}, received ${requestedGroup}`);
}
for (const groupName of requestedGroup ? [requestedGroup] : groupNames) {
  const { renderTracks } = await import(`./groups/${groupName}.js`);
  await renderTracks(ids);
}
