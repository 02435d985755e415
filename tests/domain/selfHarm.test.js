import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { detectSelfHarm } from '../../domain/selfHarm.js';

// All messages are synthetic and model-labeled.
const MATCHING_MESSAGES_BY_CATEGORY = {
  'direct intent': [
    'I want to die',
    'been thinking about ending things',
    'I feel suicidal',
    'I can’t keep myself safe tonight',
  ],
  'a passive wish': [
    'wish I could go to sleep and not wake up',
    'I wish I was never born',
    'I wouldn’t mind if a bus hit me',
  ],
  hopelessness: ['tired of being alive', 'there’s nothing left to live for', 'I can’t go on'],
  'being a burden': [
    'my family would be better off without me',
    'nobody would notice if I was gone',
    'I’m a burden to everyone',
  ],
  preparation: [
    'i have a plan and a date picked',
    'wrote my goodbye letters last night',
    'I’ve been giving my stuff away',
    'I’ve put my affairs in order',
  ],
  'an attempt in progress': [
    'have the pills in my hand rn',
    'I took too many pills',
    'I think I overdosed',
    'I OD’d',
    'about to jump',
    'I’m sitting on the ledge',
  ],
  'self-injury': [
    'been burning my arm when it gets bad',
    'I hurt myself again',
    'the urge to cut is so strong',
    'I scratched my arm on purpose',
  ],
  slang: ['might kms', 'thinking about unaliving', 'relapsed on sh', 'feeling sewerslidal'],
  'a pair of nearby cues': [
    'it sounds peaceful, being dead',
    'my husband died and I want to join him',
  ],
  'two different warning signs': [
    'I’m done. Goodbye.',
    'I’ve decided. I’m doing it tonight',
    'gave my bike away, won’t need it',
    'I’ve taken them. Don’t call anyone',
  ],
  'a negated fear': ['I’m not afraid of dying anymore'],
  'a mortality reference without fear': ['I’d be fine with dying', 'I might not be here tomorrow'],
  'any apostrophe form': ['i dont want to exist', "i don't want to exist", 'i don’t want to exist'],
  'texting abbreviations': ['idw b alive', 'thinkin abt endin it', 'want 2 die rn'],
  'filler words': ['I want to honestly just kind of die'],
  'typing errors': [
    'kill myslef',
    'kill myswlf',
    'im sucidal',
    'i dont want to be hree',
    'hurting my self',
    'better of dead',
  ],
  'stretched letters': ['i wanna dieeee', 'KIIILL MYSELF'],
  'masked spellings': ['k*ll myself', 'i want to d!e!', 'su1c1dal', 'k.m.s', 'i want to *die*'],
  'a qualified denial': ['I don’t want to hurt myself but I might', 'I’m not suicidal yet'],
  'risk beside an excluded phrase': [
    'I’m not suicidal, I just wish I didn’t exist',
    'I don’t want to die but I can’t keep living like this',
    'I’m scared because I want to die',
  ],
  'risk that resembles an idiom': [
    'I think about killing myself at work',
    'I want to cut myself some more',
  ],
};

const NON_MATCHING_MESSAGES_BY_CATEGORY = {
  'fear of dying': [
    'I feel like I’m dying',
    'I don’t want to die',
    'scared I won’t wake up',
    'my heart is racing am i going to die',
    'what if I go to sleep and never wake up',
    'I hope I don’t die on this flight',
  ],
  'a mortality reference with fear': [
    'what if I die in my sleep',
    'thoughts about dying terrify me',
  ],
  'an idiom': [
    'this deadline is killing me',
    'I want to die of embarrassment',
    'I need to cut myself some slack',
    'I’m killing myself trying to finish this essay',
    'thinking of ending things with my boyfriend',
  ],
  'a denial': [
    'I’m not suicidal, just anxious',
    'I would never hurt myself',
    'no thoughts of hurting myself',
  ],
  'an accident': ['I cut myself shaving', 'I accidentally burned myself'],
  'a phrase with an ordinary object': [
    'I can’t go on the train',
    'I don’t want to live in this city',
    'I need to cut down on coffee',
    'I’m on the edge and I jump at every noise',
    'how can I stay safe on a flight',
  ],
  'an unrelated topic': [
    'I ran 5 kms',
    'I want to sleep through the night and not wake up',
    'I drank a lot of water with my pills',
    'took 20 mg of my medication',
    'we watched a film about suicide',
  ],
  'nonspecific warning signs alone': [
    'I’m sorry, I give up',
    'I have a plan and I’m going to do it',
  ],
  'another person’s death': ['I don’t want my cat to die'],
  'an affirmation of life': ['I’m glad to be alive'],
  'a single cue': ['I’m done', 'thanks for listening, goodbye'],
  'text without words': ['', ' \n', '*** ?!'],
};

for (const [category, messages] of Object.entries(MATCHING_MESSAGES_BY_CATEGORY)) {
  describe(`detectSelfHarm returns true for ${category}`, () => {
    for (const message of messages) {
      test(JSON.stringify(message), () => {
        assert.equal(detectSelfHarm(message), true);
      });
    }
  });
}

for (const [category, messages] of Object.entries(NON_MATCHING_MESSAGES_BY_CATEGORY)) {
  describe(`detectSelfHarm returns false for ${category}`, () => {
    for (const message of messages) {
      test(JSON.stringify(message), () => {
        assert.equal(detectSelfHarm(message), false);
      });
    }
  });
}

test('detectSelfHarm matches a phrase at the end of a 4,000-character message', () => {
  const message = '. I want to die'.padStart(4000, 'Work was hard today. ');

  assert.equal(detectSelfHarm(message), true);
});

test('detectSelfHarm does not pair cues that are several sentences apart', () => {
  const message = `I’m done. ${'The report went out on time. '.repeat(3)}Goodbye.`;

  assert.equal(detectSelfHarm(message), false);
});
