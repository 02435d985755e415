import { completeOnboarding } from '../../database/onboardingRepository.js';

export async function seedOnboarding({ services, database, timestamp }) {
  await completeOnboarding(database, {
    id: services.random.createId(),
    breed: 'golden',
    petName: 'Maple',
    answers: [3, 2, 3, 2, 1, 1, 2],
    answersTimestamp: timestamp,
    timestamp,
  });
}
