import { render, screen } from '@testing-library/react-native';
import { FoundLines, FoundSummary } from '@/components/Results/FoundMetadata';
import { privacyChip } from '@/components/Results/privacyChip';
import { files } from '@/device/files';
import { carriedMetadata, readCapture } from '@/engine/metadata';
import { photoJpeg } from '../support/photos';
import { taggedImage, withTags } from '../support/taggedImages';

const plain = () => photoJpeg({ width: 64, height: 48 });
const date = '-DateTimeOriginal=2019:08:07 06:05:04';

const itemOf = async (uri, bytes) => {
  await files.write(uri, bytes);
  return { uri, gone: false, ...(await readCapture(bytes)) };
};

test.each([
  [[date, '-ImageDescription=12 Invented Lane'], 'Date and caption kept'],
  [
    ['-Make=A', '-Artist=B', '-ExposureTime=1'],
    'Camera, author and other details kept',
  ],
])('with privacy off, the chip names all of %j', async (tags, label) => {
  const { kinds } = await carriedMetadata(
    withTags(await plain(), ...tags),
    'off',
  );
  expect(privacyChip({ privacy: 'off', carried: kinds }).label).toBe(label);
});

test('the summary says what will go from the photo that is shown', async () => {
  const tagged = await itemOf('a.jpg', await taggedImage('jpeg'));
  const dated = await itemOf('b.jpg', withTags(await plain(), date));
  render(<FoundSummary item={tagged} privacy="full" />);
  await screen.findByText(/^Location, date and \d more will be removed$/);

  screen.rerender(<FoundSummary item={dated} privacy="full" />);
  expect(screen.queryByText(/Location/)).toBeNull();
  await screen.findByText('Date will be removed');
  screen.rerender(<FoundSummary item={dated} privacy="keepDate" />);
  await screen.findByText('Only the date was found, and it stays');
});

test('the lines leave out a date that stays', async () => {
  const item = await itemOf('a.jpg', await taggedImage('jpeg'));
  render(<FoundLines item={item} privacy="keepDate" />);
  await screen.findByText('Location');
  expect(screen.queryByText('Date')).toBeNull();
});
