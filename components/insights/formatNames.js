/** Formats a non-empty array, for example as 'Friends, Exercise and Outdoors'. */
export function formatNames(names) {
  return names.length === 1 ? names[0] : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}
