import type { ReactNode } from 'react';
import { device } from '@/device';
import { itemLabel } from '@/engine/model/lookups';
import type { OutputFile } from '@/engine/model/outputFile';
import type { SourceImage } from '@/engine/model/sourceItem';
import { describeKept, describeMetadata } from '@/engine/metadata';
import type { Finding, Kept } from '@/engine/metadata';
import { useLoaded } from '@/hooks/useLoaded';
import { Heading } from '../Heading';
import { IconLine } from '../IconLine';
import { Label } from '../Label';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { findingWords, keptWords } from './detailWords';

// Read from the files each time, so that no found value is ever stored.
const findIn = async (path: string): Promise<Finding[]> =>
  describeMetadata(await device.files.read(path));
const keptIn = async (path: string): Promise<Kept[]> =>
  describeKept(await device.files.read(path));

const Findings = ({
  path,
  none,
}: {
  path: string;
  none: string;
}): ReactNode => {
  const { value, failed } = useLoaded(findIn, path);
  if (!value) {
    return (
      <Label tone="muted">{failed ? 'The file is gone.' : 'Reading…'}</Label>
    );
  }
  if (value.length === 0) return <Label tone="muted">{none}</Label>;
  return value.map(({ kind, value: detail }) => (
    <IconLine key={kind} {...findingWords[kind]} detail={detail} />
  ));
};

const KeptParts = ({ path }: { path: string }): ReactNode => {
  const kept = useLoaded(keptIn, path).value ?? [];
  return (['picture', ...kept] as const).map((part) => (
    <IconLine key={part} {...keptWords[part]} />
  ));
};

interface Props {
  item: SourceImage;
  image: OutputFile;
  onClose: () => void;
}

export const DetailsSheet = ({ item, image, onClose }: Props): ReactNode => (
  <Sheet title={itemLabel(item)} onClose={onClose}>
    {image.privacy !== 'off' ? (
      <>
        <Notice
          tone="good"
          message="The saved file was read back and checked. Only the picture is in it."
        />
        <Heading size="body">Found and removed</Heading>
        <Findings
          path={item.uri}
          none="Nothing was found in the copy that the picker gave. Your original may hold more."
        />
        <Heading size="body">Kept</Heading>
        <KeptParts path={image.uri} />
      </>
    ) : (
      <>
        <Notice
          tone="warning"
          message="Privacy mode was off, so the photo's Exif data was carried over."
        />
        <Heading size="body">Still in the file</Heading>
        <Findings path={image.uri} none="There was no Exif data to carry." />
      </>
    )}
  </Sheet>
);
