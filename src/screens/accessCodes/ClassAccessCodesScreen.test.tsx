import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

const STUDENT = { id: 'student-1', displayName: 'Kabir Shah' };
const ACCESS_CODE = {
  student: STUDENT,
  schoolName: 'Riverside School',
  code: 'AB12-CD34-EF56',
  qrSvg: '<svg viewBox="0 0 1 1"></svg>',
};
const CODE_ROUTE = '/students/{student_id}/access-code';

async function renderHolders(items = [STUDENT]) {
  server.setResponse('get', '/classes/{class_id}/access-code-holders', {
    items,
  });
  server.setResponse('get', CODE_ROUTE, ACCESS_CODE);
  await renderScreen('teacher', 'ClassAccessCodes', {
    classId: 'class-1',
    className: 'Maths 8A',
  });
}

it('says who issues access codes if the class has none', async () => {
  await renderHolders([]);

  expect(await screen.findByText(/A manager gives cards/)).toBeOnTheScreen();
});

it("opens the class's printout in the browser", async () => {
  const url = 'https://school.example/access-codes/printouts/signed';
  server.setResponse('post', '/access-codes/printouts', { url });
  await renderHolders();

  await pressButton('Print 1 sign-in card');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(url));
});

it('loads a code on Retry after a failure', async () => {
  await renderHolders();
  server.setError('get', CODE_ROUTE, 500, 'internal_error');
  await pressButton(/Kabir Shah/);
  await screen.findByText("That didn't load");
  server.setResponse('get', CODE_ROUTE, ACCESS_CODE);

  await pressButton('Retry');

  expect(await screen.findByText(ACCESS_CODE.code)).toBeOnTheScreen();
});

it('shows the new code after a confirmed reissue', async () => {
  server.setResponse('post', CODE_ROUTE, {
    ...ACCESS_CODE,
    code: 'GH78-JK90-MN12',
  });
  await renderHolders();
  await pressButton(/Kabir Shah/);
  await pressButton('Replace');

  await pressButton('Replace card');

  expect(await screen.findByText('GH78-JK90-MN12')).toBeOnTheScreen();
});

it("keeps a code out of the device's storage", async () => {
  await renderHolders();
  await pressButton(/Kabir Shah/);
  await screen.findByText(ACCESS_CODE.code);
  await pressButton('Close');

  const storage = createAsyncStorage('cache-teacher-user');
  const storedText = JSON.stringify(
    await storage.getMany(await storage.getAllKeys()),
  );

  expect(storedText).toContain(STUDENT.displayName);
  expect(storedText).not.toContain(ACCESS_CODE.code);
});
