import { screen } from '@testing-library/react-native';

import {
  buildCountedPage,
  buildMember,
  buildRosterClass,
} from '../../../test/builders/roster';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../test/render';
import { server } from '../../../test/server';

const CLASS = '/schools/{school_id}/classes/{class_id}';

const enrolledStudent = buildMember();
const otherStudent = buildMember({ id: 'member-2', displayName: 'Dev Kapoor' });

async function saveClass() {
  await pressButton('Save');
  await screen.findByText('Maths 8A saved');
  return server.listRequests('put', CLASS)[0].body;
}

beforeEach(async () => {
  server.setResponse('get', CLASS, {
    schoolClass: buildRosterClass(),
    timetable: [{ weekday: 1, startTime: '09:00:00', endTime: '09:45:00' }],
    members: [enrolledStudent],
  });
  server.setResponse(
    'get',
    '/schools/{school_id}/members',
    buildCountedPage([enrolledStudent, otherStudent]),
  );
  server.setResponse('put', CLASS, buildRosterClass());
  await renderScreen('schoolManager', 'ClassEditor', { classId: 'class-1' });
});

it('sends only the students that were added or removed', async () => {
  await pressButton('Remove Anaya Rao');
  await pressButton('Choose students');
  await pressControl('checkbox', /Dev Kapoor/);
  await pressButton('Done');

  expect((await saveClass()).members).toEqual({
    added: [otherStudent.id],
    removed: [enrolledStudent.id],
  });
});

it('sends one slot for each selected weekday', async () => {
  await pressButton(/^09:00–09:45/);
  await pressControl('switch', 'Thu');
  await pressButton('Done');

  expect((await saveClass()).timetable).toEqual([
    { weekday: 1, startTime: '09:00', endTime: '09:45' },
    { weekday: 4, startTime: '09:00', endTime: '09:45' },
  ]);
});

it('rejects a slot that overlaps another', async () => {
  await pressButton('Add a period');
  await pressControl('switch', 'Mon');
  await pressButton('Done');

  expect(
    await screen.findByText('This overlaps another period.'),
  ).toBeOnTheScreen();
});

it('reports a code that is in use', async () => {
  server.setError('put', CLASS, 409, 'class_code_taken');

  await fillField('Class code', '8B');
  await pressButton('Save');

  expect(
    await screen.findByText('Another class already has this code.'),
  ).toBeOnTheScreen();
});
