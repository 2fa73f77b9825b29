import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildCountedPage,
  buildMember,
  buildMemberDetail,
  buildRosterClass,
} from '../../../test/builders/roster';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderTab,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import {
  LANDSCAPE_PHONE_WINDOW,
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../test/window';

const CLASSES = '/schools/{school_id}/classes';
const CLASS = '/schools/{school_id}/classes/{class_id}';
const INVITATIONS = '/schools/{school_id}/invitations';
const MEMBERS = '/schools/{school_id}/members';
const MEMBER = '/schools/{school_id}/members/{membership_id}';

const teacher = buildMember({
  id: 'teacher-1',
  displayName: 'Meera Iyer',
  role: 'teacher',
});

async function openClassInLandscape() {
  setWindowSize(LANDSCAPE_PHONE_WINDOW);
  server.setResponse('get', CLASS, {
    schoolClass: buildRosterClass(),
    timetable: [],
    members: [],
  });
  await renderTab('schoolManager', 'Roster');
  await pressButton(/Maths 8A/);
  await screen.findByRole('button', { name: 'Edit class' });
}

beforeEach(() => {
  server.setResponse('get', CLASSES, buildCountedPage([buildRosterClass()]));
  server.setResponse(
    'get',
    MEMBERS,
    buildCountedPage([buildMember(), teacher]),
  );
});

it('shows a skeleton while the classes load', async () => {
  server.setResponse('get', CLASSES, () => new Promise(() => {}));

  await renderTab('schoolManager', 'Roster');

  expect(
    await screen.findByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('loads the classes on Retry after a failure', async () => {
  server.setError('get', CLASSES, 500, 'internal_error');
  await renderTab('schoolManager', 'Roster');
  await screen.findByText("That didn't load");
  server.setResponse('get', CLASSES, buildCountedPage([buildRosterClass()]));

  await pressButton('Retry');

  expect(await screen.findByText('Maths 8A')).toBeOnTheScreen();
});

it('lists the loaded members while offline', async () => {
  await renderTab('schoolManager', 'Roster');
  await screen.findByText('Maths 8A');
  await setOnline(false);

  await pressControl('tab', 'Teachers');

  expect(await screen.findByText('Meera Iyer')).toBeOnTheScreen();
});

it('guides the manager of an empty school to its first class', async () => {
  server.setResponse('get', CLASSES, buildCountedPage([]));
  server.setResponse('get', MEMBERS, buildCountedPage([]));
  await renderTab('schoolManager', 'Roster');

  await pressButton(/Create your classes/);

  expect(await screen.findByLabelText('Class code')).toBeOnTheScreen();
});

it('searches the members of every page', async () => {
  const lastMember = buildMember({
    id: 'member-2',
    displayName: 'Zoya Khan',
  });
  server.setResponse('get', MEMBERS, ({ query }) => ({
    ...buildCountedPage([query.offset === '0' ? buildMember() : lastMember]),
    totalCount: 1_001,
  }));
  await renderTab('schoolManager', 'Roster');
  await pressControl('tab', 'Students');

  await fillField('Search by name or class', 'zoya');

  expect(await screen.findByText('1 student')).toBeOnTheScreen();
  expect(screen.getByText('Zoya Khan')).toBeOnTheScreen();
});

it('opens a member beside the list on a tablet', async () => {
  setWindowSize(TABLET_WINDOW);
  server.setResponse('get', MEMBER, buildMemberDetail({ member: teacher }));
  await renderTab('schoolManager', 'Roster');
  await pressControl('tab', 'Teachers');

  await pressButton(/Meera Iyer/);

  expect(await screen.findByText('Has an account')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search teachers')).toBeVisible();
});

it('marks the row of the open class as selected', async () => {
  await openClassInLandscape();

  expect(
    screen.getByRole('button', { name: /Maths 8A/, selected: true }),
  ).toBeOnTheScreen();
});

it('hides the detail pane when the phone rotates to portrait', async () => {
  await openClassInLandscape();

  act(() => setWindowSize(PHONE_WINDOW));

  expect(screen.queryByRole('button', { name: 'Edit class' })).toBeNull();
});

it("keeps the input of the detail pane's sheet when the phone rotates", async () => {
  await openClassInLandscape();
  await pressButton(/More actions.*Maths 8A/);
  await pressButton('Copy to next term');
  await fillField('Next term', 'Summer');

  act(() => setWindowSize(PHONE_WINDOW));

  // A modal has its own window on a device, but is a child of the hidden pane in this tree.
  expect(
    screen.getByDisplayValue('Summer', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('lists the archived classes of every page', async () => {
  await renderTab('schoolManager', 'Roster');
  await screen.findByText('Maths 8A');
  server.setResponse('get', CLASSES, ({ query }) => ({
    ...buildCountedPage([buildRosterClass({ id: `class-${query.offset}` })]),
    totalCount: 201,
  }));

  await pressControl('tab', 'Archived');

  expect(await screen.findByText('2 archived classes')).toBeOnTheScreen();
});

it('resends all invitations except those of a higher role', async () => {
  server.setResponse(
    'get',
    MEMBERS,
    buildCountedPage([
      { ...teacher, status: 'invited' },
      buildMember({ role: 'groupManager', status: 'invited' }),
    ]),
  );
  server.setResponse('post', INVITATIONS, { invitationCount: 1 });
  await renderTab('schoolManager', 'Roster');
  await pressControl('tab', 'Invited');

  await pressButton('Resend all invitations');
  await pressDialogButton('Resend 1 invitation?', 'Resend');

  await screen.findByText('1 invitation is on its way');
  expect(server.listRequests('post', INVITATIONS)[0].body).toEqual({
    membershipIds: [teacher.id],
  });
});

it('prints the access codes of the students without a class', async () => {
  server.setResponse(
    'get',
    MEMBERS,
    buildCountedPage([
      buildMember({ email: null }),
      buildMember({ id: 'member-2', email: null, classCodes: ['8A'] }),
    ]),
  );
  server.setResponse('post', '/access-codes/printouts', ({ body }) => ({
    url: `https://school.example/${body.scope}`,
  }));
  await renderTab('schoolManager', 'Roster');
  await pressControl('tab', 'Students');

  await pressButton(/Print 1 sign-in card/);

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://school.example/unenrolled',
    ),
  );
});
