import { screen } from '@testing-library/react-native';

export const queryButton = (name) => screen.queryByRole('button', { name });

export const queryHeading = (name) => screen.queryByRole('heading', { name });

export const queryBreathingGuide = () => screen.queryByLabelText(/^Breathing guide/);
