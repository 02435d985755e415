import { Gad7QuestionnaireScreen } from './Gad7QuestionnaireScreen.js';
import { Gad7ResultScreen } from './Gad7ResultScreen.js';

export const GAD7_ROUTES = [
  { name: 'Gad7Questionnaire', getComponent: () => Gad7QuestionnaireScreen },
  { name: 'Gad7Result', getComponent: () => Gad7ResultScreen },
];
