import { AdventureSheet } from '../adventures/AdventureSheet.js';
import { StoriesScreen } from '../adventures/StoriesScreen.js';
import { StorySheet } from '../adventures/StorySheet.js';
import { RenamePetSheet } from './RenamePetSheet.js';

export const PET_ROUTES = [
  { name: 'Adventure', getComponent: () => AdventureSheet, isSheet: true },
  { name: 'AdventureStories', getComponent: () => StoriesScreen },
  { name: 'AdventureStory', getComponent: () => StorySheet, isSheet: true },
  { name: 'RenamePet', getComponent: () => RenamePetSheet, isSheet: true },
];
