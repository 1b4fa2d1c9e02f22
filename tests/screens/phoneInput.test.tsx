import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { FlatList, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { draftAtom } from '@/atoms/draft';
import { jobManager } from '@/atoms/jobs';
import { store } from '@/atoms/store';
import { isAndroid } from '../phone/phone';
import { renderApp } from '../phone/renderApp';
import { photos, press, sees, setUp } from './person';

const layOut = (view, layout) =>
  act(async () => fireEvent(view, 'layout', { nativeEvent: { layout } }));

beforeEach(async () => {
  await jobManager.clear();
  renderApp();
  await setUp(await photos(3));
});

test('Android is not left to select the first digit when the unit appears', async () => {
  const field = await screen.findByLabelText('At least');
  const selectsAfter = async (event) => {
    await act(async () => fireEvent(field, event));
    return field.props.selectTextOnFocus;
  };

  expect(await selectsAfter('focus')).toBe(!isAndroid);
  expect(await selectsAfter('blur')).toBe(true);
});

test('the backdrop of a low sheet is clear, yet opaque enough for a touch', async () => {
  await press(/^Resize: /);
  await screen.findByRole('button', { name: 'Close' });
  const [backdrop] = screen.UNSAFE_getAllByProps({ appearsOnIndex: 0 });
  const { opacity = 0.5, style } = backdrop.props;

  // Gesture Handler passes over a view under this on Android.
  expect(opacity).toBeGreaterThanOrEqual(0.1);
  expect(StyleSheet.flatten(style).backgroundColor).toBe('transparent');
});

test('a quick swipe is not pulled back to a picture that it passed', async () => {
  const pager = await screen.findByTestId('preview-pager');
  await layOut(pager.parent.parent.parent, { width: 300, height: 200 });
  const list = screen.UNSAFE_getByType(FlatList);
  const scrollTo = jest.spyOn(list.instance, 'scrollToOffset');
  await act(async () => {
    for (const x of [300, 380])
      list.props.onScroll({ nativeEvent: { contentOffset: { x } } });
  });

  await sees(/^2 of 3/);
  expect(scrollTo).not.toHaveBeenCalled();
  await press('Next picture');
  expect(scrollTo.mock.calls).toEqual([[{ offset: 600, animated: false }]]);
});

test('a drag that the system takes over leaves no cover', async () => {
  const params = { item: store.get(draftAtom).items[0].id };
  await act(async () => router.push({ pathname: '/editor', params }));
  await press('Cover');
  const stage = await screen.findByTestId('cover-stage');
  await layOut(stage, { width: 368, height: 288 });
  const boxesAfterDrag = async (state) => {
    const at = (x) => ({ x, y: x, numberOfPointers: 1 });
    await act(async () =>
      fireGestureHandler(getByGestureTestId('Draw box'), [
        at(30),
        at(30),
        at(60),
        { ...at(60), state },
      ]),
    );
    return screen.queryAllByRole('button', { name: /^Box / }).length;
  };

  expect(await boxesAfterDrag(State.CANCELLED)).toBe(0);
  expect(await boxesAfterDrag(State.END)).toBe(1);
});
