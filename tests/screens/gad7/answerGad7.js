import { GAD7_ANSWER_LABELS } from '../../../components/gad7/gad7Labels.js';
import { pressButton, pressRadio } from '../../support/app.js';

export async function answerGad7(answers) {
  for (const answer of answers) {
    await pressRadio(GAD7_ANSWER_LABELS[answer]);
    await pressButton('Next');
  }
}
