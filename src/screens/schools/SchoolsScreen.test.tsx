import { screen } from '@testing-library/react-native';

import {
  buildMembership,
  buildSignInResult,
  RIVERSIDE_SCHOOL,
} from '../../../test/builders/accounts';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderTab,
} from '../../../test/render';
import { server } from '../../../test/server';
import type { OwnMembership, SchoolSummary } from '../../services/api/schema';
import { startSession } from '../../store/sessionStore';

const HILLVIEW_SCHOOL = {
  ...RIVERSIDE_SCHOOL,
  id: 'school-2',
  name: 'Hillview School',
};

function setSchools(...schools: SchoolSummary[]) {
  const counts = { classCount: 9, teacherCount: 3, studentCount: 81 };
  server.setResponse('get', '/schools', {
    items: schools.map(school => ({ ...school, ...counts })),
  });
}

async function addSchool(name: string) {
  await renderTab('groupManager', 'Schools');
  await pressButton('Add school');
  await fillField('School name', name);
  await pressButton('Save');
}

async function openSwitcher(...memberships: OwnMembership[]) {
  startSession(buildSignInResult('teacher', { memberships }));
  await renderApp();
  await pressControl('tab', 'Settings');
  await pressButton(/^Switch school or role/);
}

beforeEach(() => setSchools(RIVERSIDE_SCHOOL));

it('lists a school after it is added', async () => {
  server.setResponse('post', '/schools', () => {
    setSchools(RIVERSIDE_SCHOOL, HILLVIEW_SCHOOL);
    return HILLVIEW_SCHOOL;
  });

  await addSchool('Hillview School');

  expect(
    await screen.findByRole('heading', { name: 'Hillview School' }),
  ).toBeOnTheScreen();
});

it('explains that a name is taken', async () => {
  server.setError('post', '/schools', 409, 'school_name_taken');

  await addSchool('Riverside School');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Your group already has a school with this name.',
  );
});

it('loads the schools on Retry after a failure', async () => {
  server.setError('get', '/schools', 500, 'internal_error');
  await renderTab('groupManager', 'Schools');
  await screen.findByText("That didn't load");
  setSchools(HILLVIEW_SCHOOL);

  await pressButton('Retry');

  expect(await screen.findByText('Hillview School')).toBeOnTheScreen();
});

it('reopens the form with the saved name after an edit is discarded', async () => {
  await renderTab('groupManager', 'Schools');
  await pressButton('Edit Riverside School');
  await fillField('School name', 'River');
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Edit Riverside School');

  expect(screen.getByDisplayValue('Riverside School')).toBeOnTheScreen();
});

it('switches group sharing on', async () => {
  await renderTab('groupManager', 'Schools');

  await pressControl('switch', /Group sharing/);

  expect(server.listRequests('patch', '/organisation')[0].body).toEqual({
    groupSharing: true,
  });
});

describe('the header switcher', () => {
  it('selects another school of the group', async () => {
    await openSwitcher(
      buildMembership('groupManager', {
        schools: [RIVERSIDE_SCHOOL, HILLVIEW_SCHOOL],
      }),
    );

    await pressControl('radio', /Hillview School/);

    expect(
      await screen.findByRole('button', {
        name: 'Switch school or role: Hillview School',
      }),
    ).toBeOnTheScreen();
  });
});
