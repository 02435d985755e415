export function PetSettings() {
  return null;
}
