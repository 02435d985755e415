export const BREEDS = ['golden', 'corgi', 'beagle', 'husky'];
