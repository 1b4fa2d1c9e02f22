import type { ReactNode } from 'react';
import { device } from '@/device';
import { describeKept } from '@/engine/metadata';
import type { Kept } from '@/engine/metadata';
import { itemLabel } from '@/engine/model/lookups';
import type { OutputFile } from '@/engine/model/outputFile';
import type { SourceImage } from '@/engine/model/sourceItem';
import { useLoaded } from '@/hooks/useLoaded';
import { Heading } from '../Heading';
import { IconLine } from '../IconLine';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { findingWords, keptWords } from './detailWords';
import { RemovedLines } from './RemovedLines';
import { holdsWebpData, verdictOn } from './savedVerdict';

// Read from the files each time, so that no found value is ever stored.
const keptIn = async (path: string): Promise<Kept> =>
  describeKept(await device.files.read(path));

interface Props {
  item: SourceImage;
  image: OutputFile;
  onClose: () => void;
}

const Details = ({ item, image }: Omit<Props, 'onClose'>): ReactNode => {
  const { value: kept, failed } = useLoaded(keptIn, image.uri);
  if (!kept) {
    return (
      <Label tone="muted">
        {failed ? 'The saved file is no longer in the app.' : 'Reading…'}
      </Label>
    );
  }
  const parts = [
    'picture',
    ...(holdsWebpData(image) ? (['webpData'] as const) : []),
    ...kept.parts,
  ] as const;
  const isOff = image.privacy === 'off';
  const keptLines = (
    <>
      <Heading size="body">{isOff ? 'Still in the file' : 'Kept'}</Heading>
      {kept.carried.map(({ kind, value }) => (
        <IconLine key={kind} {...findingWords[kind]} detail={value} />
      ))}
      {parts.map((part) => (
        <IconLine key={part} {...keptWords[part]} />
      ))}
    </>
  );
  return (
    <>
      <Notice {...verdictOn(image, kept)} />
      {isOff && keptLines}
      <Heading size="body">
        {isOff ? 'Left behind' : 'Found and removed'}
      </Heading>
      <RemovedLines item={item} carried={kept.carried} />
      {!isOff && keptLines}
    </>
  );
};

export const DetailsSheet = ({ item, image, onClose }: Props): ReactNode => (
  <Sheet title={itemLabel(item)} onClose={onClose}>
    <Details item={item} image={image} />
  </Sheet>
);
