export async function seedHomeDay() {}

export async function seedPause() {}
