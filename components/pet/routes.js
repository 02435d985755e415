import { AdventureSheet } from '../adventures/AdventureSheet.js';
import { StoriesScreen } from '../adventures/StoriesScreen.js';
import { StorySheet } from '../adventures/StorySheet.js';
import { RenamePetSheet } from './RenamePetSheet.js';

export const PET_ROUTES = [
  { name: 'Adventure', component: AdventureSheet, isSheet: true },
  { name: 'AdventureStories', component: StoriesScreen },
  { name: 'AdventureStory', component: StorySheet, isSheet: true },
  { name: 'RenamePet', component: RenamePetSheet, isSheet: true },
];
