import { GAD7_ANSWER_LABELS } from '../../components/gad7/gad7Labels.js';

export async function answerGad7(app, answers) {
  for (const answer of answers) {
    await app.pressRadio(GAD7_ANSWER_LABELS[answer]);
    await app.pressButton('Next');
  }
}
