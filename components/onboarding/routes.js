import { OnboardingScreen } from './OnboardingScreen.js';

export const ONBOARDING_ROUTES = [{ name: 'Onboarding', getComponent: () => OnboardingScreen }];
