export function PlaybackProvider({ children }) {
  return children;
}
