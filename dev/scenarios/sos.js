export async function seedSosDay() {}

export async function seedSosHistory() {}
