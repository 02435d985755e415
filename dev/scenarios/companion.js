export async function seedCompanionDay() {}

export async function seedCompanionHistory() {}
