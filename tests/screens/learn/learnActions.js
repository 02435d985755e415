import { BUNDLED_CONTENT } from '../../../domain/bundledContent.js';
import { enterText, pressButton, pressTab, renderApp } from '../../support/app.js';
import { MANIFEST_ROUTE } from '../../support/content.js';
import { createTestServices } from '../../support/createTestServices.js';

export const getLesson = (lessonId) => BUNDLED_CONTENT.lessons.find(({ id }) => id === lessonId);

/** Opens the Learn tab and returns the services. Without `manifest`, its route replies 404. */
export async function renderLearnTab({ manifest, services = createTestServices() } = {}) {
  if (manifest) {
    services.apiClient.routeHandlers[MANIFEST_ROUTE] = () => ({
      data: manifest,
      headers: { etag: '"1"' },
    });
  }
  await renderApp({ services });
  await pressTab('Learn');
  return services;
}

export async function renderFirstLesson() {
  const services = await renderLearnTab();
  await pressButton(/^Start here/);
  return services;
}

export async function enterSearch(searchText) {
  await pressButton('Search lessons');
  await enterText('Search all lessons', searchText);
}
