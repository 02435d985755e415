export async function seedPremium() {}
