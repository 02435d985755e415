export async function seedGad7Day() {}
