import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { ApiError, createNetworkError } from '../api/ApiError';
import { Autosave } from './Autosave';
import { DraftStore } from './DraftStore';

let record;
let stopAutosave;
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
  const autosave = new Autosave(
    {
      draftKey: 'note:1',
      saved: record,
      createDraft: saved => saved.text,
      saveDraft,
      fetchSaved: async () => record,
    },
    new DraftStore(createAsyncStorage('drafts'), jest.fn()),
  );
  stopAutosave = autosave.start();
  return autosave;
}

async function saveAndExit(text) {
  const autosave = startAutosave();
  autosave.updateDraft(() => text);
  await autosave.flush();
  stopAutosave();
  await jest.runAllTimersAsync();
}

async function restartAutosave() {
  const autosave = startAutosave();
  await jest.runAllTimersAsync();
  return autosave.store.getState();
}

function loseNextResponse() {
  saveDraft.mockImplementationOnce(async (text, stamp) => {
    await storeDraft(text, stamp);
    throw createNetworkError('timeout');
  });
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
  loseNextResponse();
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

describe('after a restart', () => {
  it('saves the edit that was made offline', async () => {
    saveDraft.mockRejectedValueOnce(createNetworkError('offline'));
    await saveAndExit('local');

    await restartAutosave();

    expect(record.text).toBe('local');
  });

  it('does not resend an acknowledged edit', async () => {
    await saveAndExit('local');

    await restartAutosave();

    expect(saveDraft).toHaveBeenCalledTimes(1);
  });

  it('recognises its own save whose response was lost', async () => {
    loseNextResponse();
    await saveAndExit('local');

    expect(await restartAutosave()).toMatchObject({ status: 'saved' });
  });

  it("reports a conflict between the offline edit and another device's save", async () => {
    saveDraft.mockRejectedValueOnce(createNetworkError('offline'));
    await saveAndExit('local');
    saveOnOtherDevice();

    expect(await restartAutosave()).toMatchObject({
      status: 'conflict',
      draft: 'local',
    });
  });
});
