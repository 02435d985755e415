export function Gad7Prompt() {
  return null;
}
