import concurrently from 'concurrently';

// `raw` gives Expo the terminal, which it needs for its QR code and key commands.
const { commands, result } = concurrently(
  [
    { name: 'backend', command: 'node dev/backend.js', env: { REPLY_DELAY_MS: '1200' } },
    { name: 'expo', command: 'expo start dev {@}' },
  ],
  { raw: true, successCondition: 'command-expo', additionalArguments: process.argv.slice(2) },
);

// Expo consumes Ctrl+C as a key, so the backend gets no signal. The killOthersOn option would also
// stop Expo when the backend exits.
const [backend, expo] = commands;
expo.close.subscribe(() => backend.kill());

try {
  await result;
} catch {
  // Expo has printed its own error.
  process.exitCode = 1;
}
