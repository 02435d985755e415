export async function seedToolsDay() {}

export async function seedToolsHistory() {}
