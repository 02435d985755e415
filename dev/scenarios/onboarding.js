import { createProfile } from '../../database/profileRepository.js';

export async function seedOnboarding({ services, database, timestamp }) {
  await createProfile(database, {
    id: services.random.createId(),
    breed: 'golden',
    petName: 'Maple',
    timestamp,
  });
}
