import { readFileSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { renderApp } from '../phone/renderApp';

test('the app shows the published policy, word for word', async () => {
  const [, ...published] = readFileSync('docs/privacy-policy.md', 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => line.replace(/^(##|-) /, ''));
  renderApp('/privacy');
  await screen.findByText(published[0]);

  const shown = screen.getAllByText(/\w/).map(({ props }) => props.children);
  expect(shown).toEqual(published);
});
