import * as v from 'valibot';
import { createTextSchema } from './validation.js';

export const MAXIMUM_SAFETY_PLAN_TEXT_LENGTH = 1000;
export const MAXIMUM_CONTACT_NAME_LENGTH = 80;

// Display order. Contacts are first, so that a call needs no scrolling.
export const SAFETY_PLAN_SECTIONS = [
  'contacts',
  'warningSigns',
  'copingSteps',
  'reasons',
  'safetySteps',
];

// A number pasted from a contacts app can contain Unicode dashes and direction marks.
const PHONE_SEPARATOR_PATTERN = /[\s()./\u200e-\u2015\u202a-\u202e-]/g;
const DIALABLE_NUMBER_PATTERN = /^\+?\d{3,17}$/;

function getDialableNumber(phoneNumber) {
  return phoneNumber.replace(PHONE_SEPARATOR_PATTERN, '');
}

const phoneNumberSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (phoneNumber) => DIALABLE_NUMBER_PATTERN.test(getDialableNumber(phoneNumber)),
    'Enter the number the way you would dial it.',
  ),
);

export const safetyPlanItemSchema = v.variant('section', [
  v.object({
    section: v.literal('contacts'),
    text: createTextSchema(MAXIMUM_CONTACT_NAME_LENGTH, 'Add their name.'),
    phoneNumber: phoneNumberSchema,
  }),
  v.object({
    section: v.picklist(SAFETY_PLAN_SECTIONS.filter((section) => section !== 'contacts')),
    text: createTextSchema(MAXIMUM_SAFETY_PLAN_TEXT_LENGTH, 'Write a few words, or pick an idea.'),
  }),
]);
