import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import {
  codeFor,
  fill,
  launch,
  newEmail,
  PASSWORD,
  press,
  restart,
  server,
  signIn,
  signUp,
  teamOfTwo,
} from '@/testing/phone';

test('first run: choose the server, sign up, create a team, and see a teammate join by its code', async () => {
  const email = newEmail();
  await launch();

  await fill({ 'Server address': `${server.url}/sign-in` });
  await press('Connect');
  await screen.findByText(server.url);
  await press('New here? Sign up');
  await fill({ Name: 'Olga Owens', Email: email, Password: PASSWORD });
  await press('Create account');
  await screen.findByText(/the code is in the server's log/);
  await fill({ Code: codeFor(server, email) });
  await press('Continue');
  await press('Create team');
  await fill({ 'Team name': 'Ops' });
  await press('Create');

  expect(await screen.findByText('Nothing due today. Add an item.')).toBeOnTheScreen();
  await press('Profile and settings');
  const code = (await screen.findByTestId('invite code')).props.children;
  expect(screen.getByText('Owner')).toBeOnTheScreen();

  await press('Team', 'tab');
  await (await signUp(server, 'Max Miller')).do('joinTeam', { code });
  expect(await screen.findByText('Max Miller')).toBeOnTheScreen();
});

test('a restart stays signed in, and signing out removes the token', async () => {
  const { member } = await teamOfTwo(server);
  await signIn(member);

  await restart();
  await press('Profile and settings');
  expect(await screen.findByText(member.email)).toBeOnTheScreen();

  await press('Sign out');
  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await getItemAsync('refreshToken')).toBeNull();
});
