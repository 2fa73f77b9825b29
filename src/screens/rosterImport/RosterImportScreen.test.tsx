import { act, screen } from '@testing-library/react-native';

import {
  buildImportPreview,
  buildPreviewRow,
} from '../../../test/builders/roster';
import { createFakePlatform } from '../../../test/fakePlatform';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../test/render';
import { socketServer } from '../../../test/socketServer';
import { LANDSCAPE_PHONE_WINDOW, setWindowSize } from '../../../test/window';
import type { ImportPreview } from '../../services/api/schema';
import { MEGABYTE } from '../../utils/format';

let platform: ReturnType<typeof createFakePlatform>;

function setUploadResponse(body: object, status = 200) {
  platform.files.uploadFile.mockResolvedValue({
    status,
    body: JSON.stringify(body),
  });
}

async function chooseFile(sizeBytes = 100) {
  platform.pickers.pickDocument.mockResolvedValue({
    status: 'picked',
    file: {
      uri: 'file:///roster.csv',
      name: 'roster.csv',
      mimeType: 'text/csv',
      sizeBytes,
    },
  });
  await pressButton('Choose a CSV file');
}

async function openPreview(overrides: Partial<ImportPreview> = {}) {
  setUploadResponse(buildImportPreview(overrides));
  await chooseFile();
}

function getLastSentOptions() {
  return JSON.parse(platform.files.uploadFile.mock.lastCall[0].fields.options);
}

beforeEach(async () => {
  platform = createFakePlatform();
  await renderScreen('schoolManager', 'RosterImport', undefined, platform);
});

it('rejects a file over 5 MB before uploading it', async () => {
  await chooseFile(5 * MEGABYTE + 1);

  expect(await screen.findByText(/up to 5 MB/)).toBeOnTheScreen();
  expect(platform.files.uploadFile).not.toHaveBeenCalled();
});

it('does not upload the file again when a notification arrives', async () => {
  await openPreview();

  await act(async () => socketServer.emitEvent('notification:new'));

  expect(platform.files.uploadFile).toHaveBeenCalledTimes(1);
});

it('names the line of a malformed file', async () => {
  setUploadResponse(
    {
      code: 'roster_malformed',
      message: '',
      fieldErrors: [{ field: 'line.12', message: '' }],
    },
    422,
  );

  await chooseFile();

  expect(await screen.findByText("Line 12 can't be read")).toBeOnTheScreen();
});

it('uploads the file again on Retry after a failure', async () => {
  platform.files.uploadFile.mockRejectedValue(new Error('timeout'));
  await chooseFile();
  await screen.findByText("That didn't load");
  setUploadResponse(buildImportPreview());

  await pressButton('Retry');

  expect(await screen.findByText('Kabir Shah')).toBeOnTheScreen();
});

it('commits with the options of the preview', async () => {
  await openPreview({ unknownClassCodes: ['7B'] });
  await pressControl('switch', /Create these classes/);
  setUploadResponse(buildImportPreview().summary);

  await pressButton('Import 1 person');

  await screen.findByText('1 person invited');
  expect(getLastSentOptions()).toEqual({ createClasses: true });
});

it('counts the enrolments of a file that adds no member', async () => {
  await openPreview({
    summary: {
      ...buildImportPreview().summary,
      invitationCount: 0,
      newClassMemberCount: 26,
    },
  });

  expect(await screen.findByText('26')).toBeOnTheScreen();
});

it('commits a file that adds only student ids', async () => {
  const summary = {
    ...buildImportPreview().summary,
    invitationCount: 0,
    newClassMemberCount: 0,
    newExternalIdCount: 26,
  };
  await openPreview({ summary });
  setUploadResponse(summary);

  await pressButton('Update roster');

  expect(await screen.findByText('26 student IDs saved')).toBeOnTheScreen();
});

it('sends the picked column and the role for the whole file', async () => {
  await openPreview();

  await pressButton(/Not found: E-mail, Role/);
  await pressButton('E-mail: No column');
  await pressControl('radio', 'username');
  await pressButton('Role for everyone: None');
  await pressControl('radio', 'Student');
  await pressButton('Apply');

  expect(getLastSentOptions()).toMatchObject({
    columnMapping: { name: 0, email: 1 },
    role: 'student',
  });
});

it('keeps a picked column when the phone is rotated', async () => {
  await openPreview();
  await pressButton(/Match columns/);
  await pressButton('E-mail: No column');
  await pressControl('radio', 'username');

  await act(async () => setWindowSize(LANDSCAPE_PHONE_WINDOW));

  expect(
    screen.getByRole('button', { name: 'E-mail: username' }),
  ).toBeOnTheScreen();
});

it('rereads the file in another code page', async () => {
  await openPreview({ encoding: 'cp1252' });

  await pressButton(/Read as Western European/);
  await pressControl('radio', 'Cyrillic');

  expect(getLastSentOptions()).toEqual({ encoding: 'cp1251' });
});

it('sends the answer about a repeated name', async () => {
  await openPreview({
    repeatedNames: [
      {
        name: 'Kabir Shah',
        lineNumbers: [2, 3],
        classCodes: [],
        existingCount: 0,
      },
    ],
  });

  await pressButton(/1 name needs your answer/);
  await pressControl('radio', 'One student');
  await pressButton('Done');

  expect(getLastSentOptions().nameAnswers).toEqual({
    'Kabir Shah': 'sameStudent',
  });
});

describe('row correction', () => {
  beforeEach(async () => {
    await openPreview({
      rows: [buildPreviewRow({ role: 'cook', errors: ['unknownRole'] })],
    });
    await pressButton(/“cook” isn't a role/);
    await pressControl('radio', 'Teacher');
  });

  it('sends the corrected row', async () => {
    await pressButton('Apply');

    expect(getLastSentOptions().corrections).toMatchObject([
      { lineNumber: 2, role: 'teacher' },
    ]);
  });

  it('asks before another file replaces it', async () => {
    await pressButton('Apply');

    await pressButton('Choose another file');

    expect(screen.getByText('Choose another file?')).toBeOnTheScreen();
    expect(platform.pickers.pickDocument).toHaveBeenCalledTimes(1);
  });

  it('opens the file picker after a confirmed replacement', async () => {
    await pressButton('Apply');
    await pressButton('Choose another file');

    await pressButton('Choose a file');

    expect(platform.pickers.pickDocument).toHaveBeenCalledTimes(2);
  });

  it('asks before closing with unapplied changes', async () => {
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('applies the rules of the member form', async () => {
    await fillField('E-mail', '');
    await pressButton('Apply');

    expect(
      await screen.findByText('Enter a valid e-mail address.'),
    ).toBeOnTheScreen();
  });
});
