import { renderHook, waitFor } from '@testing-library/react-native';
import { QueryProvider } from '../../../contexts/QueryProvider.js';
import { ServicesContext } from '../../../contexts/ServicesContext.js';
import { useDraft } from '../../../hooks/useDraft.js';
import { readTable, runAction } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setDatabaseReadOnly } from './support.js';

async function renderDraft(services) {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryProvider>{children}</QueryProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => useDraft('form', () => ({ title: '', body: '' })), {
    wrapper,
  });
  await waitFor(() => expect(result.current.query.isSuccess).toBe(true));
  return result;
}

test('a later mount reads both updates of one render', async () => {
  const services = createTestServices();
  const result = await renderDraft(services);

  await runAction(() => {
    result.current.updateDraft({ title: 'Title' });
    result.current.updateDraft({ body: 'Body' });
  });

  expect((await renderDraft(services)).current.draft).toEqual({ title: 'Title', body: 'Body' });
});

test('resetDraft deletes the stored draft', async () => {
  const services = createTestServices();
  const result = await renderDraft(services);
  await runAction(() => result.current.updateDraft({ body: 'Body' }));

  await runAction(() => result.current.resetDraft());

  expect(await readTable(services, 'drafts')).toEqual([]);
});

test('a failed write keeps the draft in memory and sets hasWriteError', async () => {
  const services = createTestServices();
  const result = await renderDraft(services);
  await setDatabaseReadOnly(services, true);

  await runAction(() => result.current.updateDraft({ body: 'Body' }));

  expect(result.current).toMatchObject({ draft: { body: 'Body' }, hasWriteError: true });
});

test('a successful write clears hasWriteError', async () => {
  const services = createTestServices();
  const result = await renderDraft(services);
  await setDatabaseReadOnly(services, true);
  await runAction(() => result.current.updateDraft({ body: 'Body' }));
  await setDatabaseReadOnly(services, false);

  await runAction(() => result.current.updateDraft({}));

  expect(result.current.hasWriteError).toBe(false);
});
