import { screen } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../../dev/memoryApi/accountHandlers';
import { renderApp } from '../../../dev/testKit/renderApp';
import { typeInto, pressButton } from '../../../dev/testKit/userActions';

const renderSignIn = () => renderApp({ isSignedIn: false });

async function submitEmail(email = 'sam@example.com') {
  await typeInto('Work e-mail', email);
  await pressButton('E-mail me a code');
}

test('a malformed e-mail address is a field error and sends nothing', async () => {
  const { server } = await renderSignIn();

  await submitEmail('sam@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /like name@example.com/,
  );
  expect(server.getRequestBodies('requestSignInCode')).toEqual([]);
});

test('the code limit asks the user to wait', async () => {
  const { server } = await renderSignIn();
  server.refuseNext('requestSignInCode', 429, 'code_limit_exceeded');

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Wait 15 minutes/);
});

test('an incomplete code is a field error and costs no attempt', async () => {
  const { server } = await renderSignIn();
  await submitEmail();

  await typeInto('Six-digit code', '123');
  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter all six digits.',
  );
  expect(server.getRequestBodies('verifySignInCode')).toEqual([]);
});

test('a code that met a server error can be submitted again without retyping', async () => {
  const { server } = await renderSignIn();
  server.refuseNext('verifySignInCode', 503, 'service_unavailable');
  await submitEmail();
  await typeInto('Six-digit code', SIGN_IN_CODE);
  await screen.findByRole('alert');

  await pressButton('Sign in');

  expect(
    await screen.findByRole('heading', { name: 'Alder Floor & Tile' }),
  ).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const { server } = await renderSignIn();
  await submitEmail();
  expect(
    await screen.findByRole('button', { name: /Send a new code in/ }),
  ).toBeDisabled();

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await pressButton('Send a new code');
  clock.mockRestore();

  await screen.findByText(/We sent a new code/);
  expect(server.getRequestBodies('requestSignInCode')).toHaveLength(2);
});
