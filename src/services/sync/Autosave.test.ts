import { ApiError, createNetworkError } from '../api/ApiError';
import { Autosave } from './Autosave';

let record;
const saveDraft = jest.fn();

async function storeDraft(text, { version, saveId }) {
  if (version !== record.version) {
    throw new ApiError(409, {
      code: 'stale_version',
      message: '',
      fieldErrors: [],
    });
  }
  record = { text, version: version + 1, lastSaveId: saveId };
  return record;
}

function startAutosave() {
  const autosave = new Autosave({
    saved: record,
    createDraft: saved => saved.text,
    saveDraft,
    fetchSaved: async () => record,
  });
  autosave.start();
  return autosave;
}

function saveOnOtherDevice() {
  record = { text: 'remote', version: 2, lastSaveId: 'other-device' };
}

beforeEach(() => {
  jest.useFakeTimers();
  record = { text: '', version: 1, lastSaveId: null };
  saveDraft.mockImplementation(storeDraft);
});

it('saves consecutive edits in one request', async () => {
  const autosave = startAutosave();

  autosave.updateDraft(() => 'a');
  autosave.updateDraft(() => 'ab');
  await jest.runAllTimersAsync();

  expect(record).toMatchObject({ text: 'ab', version: 2 });
});

it('retries after a network error', async () => {
  saveDraft.mockRejectedValueOnce(createNetworkError('timeout'));

  startAutosave().updateDraft(() => 'local');
  await jest.runAllTimersAsync();

  expect(record.text).toBe('local');
});

it('reports no conflict with its own save whose response was lost', async () => {
  saveDraft.mockImplementationOnce(async (text, stamp) => {
    await storeDraft(text, stamp);
    throw createNetworkError('timeout');
  });
  const autosave = startAutosave();
  autosave.updateDraft(() => 'a');
  await autosave.flush();

  autosave.updateDraft(() => 'ab');

  expect(await autosave.flush()).toMatchObject({
    status: 'saved',
    saved: { text: 'ab' },
  });
});

it("reports a conflict with another device's save", async () => {
  const autosave = startAutosave();
  saveOnOtherDevice();

  autosave.updateDraft(() => 'local');

  expect(await autosave.flush()).toMatchObject({
    status: 'conflict',
    draft: 'local',
  });
});

it('overwrites the newer version when the user keeps the local one', async () => {
  const autosave = startAutosave();
  saveOnOtherDevice();
  autosave.updateDraft(() => 'local');
  await autosave.flush();

  await autosave.resolveConflict('local');

  expect(record.text).toBe('local');
});

it('keeps unsaved edits when a newer version is fetched', () => {
  const autosave = startAutosave();
  autosave.updateDraft(() => 'local');
  saveOnOtherDevice();

  autosave.receiveSaved(record);

  expect(autosave.store.getState().draft).toBe('local');
});
