export async function seedLearnDay() {}
