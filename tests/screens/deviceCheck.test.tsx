import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from '../phone/phone';
import { renderApp } from '../phone/renderApp';

const tryTheGallery = async () =>
  fireEvent.press(
    await screen.findByLabelText('Try: The gallery takes a picture'),
  );

test('the device check shows a failure with its reason, and can try again', async () => {
  Object.assign(phone, { allowsGallery: false, androidApi: 29 });
  renderApp('/device-check');

  await tryTheGallery();
  expect(await screen.findByText('Access was refused.')).toBeOnTheScreen();
  expect(screen.getByText(/^0 passed, 1 failed/)).toBeOnTheScreen();

  phone.allowsGallery = true;
  await tryTheGallery();
  expect(await screen.findByText(/^1 passed, 0 failed/)).toBeOnTheScreen();
  expect(phone.gallery).toHaveLength(1);
});
