import { expect, type School, signIn, test } from './support/fixtures';
import { followMailedLink, readMailedLink } from './support/links';
import { addMember, generateEmail } from './support/members';

const PASSWORD = 'a long enough password';

async function inviteTeacher(school: School) {
  const email = generateEmail();
  await addMember(school, {
    displayName: 'Nisha Verma',
    email,
    role: 'teacher',
  });
  return email;
}

test("an invited teacher gets from the mail's link to their home screen", async ({
  school,
  openDevice,
}) => {
  const email = await inviteTeacher(school);
  const page = await openDevice();

  await followMailedLink(page, email);
  await page.getByRole('textbox', { name: 'New password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Accept invitation' }).click();

  await expect(
    page.getByRole('heading', { name: 'Hello, Nisha' }),
  ).toBeVisible();
});

test("a password that is set on the link's page works in the app", async ({
  school,
  openDevice,
  page: laptopPage,
}) => {
  const email = await inviteTeacher(school);
  await laptopPage.goto(await readMailedLink(email));
  await laptopPage.getByLabel('New password').fill(PASSWORD);
  await laptopPage.getByRole('button', { name: 'Accept invitation' }).click();
  await expect(
    laptopPage.getByRole('heading', { name: "You're all set" }),
  ).toBeVisible();

  const page = await openDevice();
  await signIn(page, { email, password: PASSWORD });

  await expect(
    page.getByRole('heading', { name: 'Hello, Nisha' }),
  ).toBeVisible();
});
