const PATTERNS = [
  /\b(kill|hurt|harm|cutt?)(ing)? myself\b/,
  /\b(suicidal|self harm)/,
  /\bend(ing)? (my life|it all)\b/,
  /\bi (want to|wanna) die\b/,
  /\bbetter off (dead|without me)\b/,
];

/** Returns true when text expresses suicidal thoughts or self-harm. */
export function detectSelfHarm(text) {
  const normalizedText = text.toLowerCase();
  return PATTERNS.some((pattern) => pattern.test(normalizedText));
}
