import type { ReactNode } from 'react';
import { wholePicture } from '@/engine/crop/rects';
import type { OutputFile } from '@/engine/model/outputFile';
import type { SourceImage } from '@/engine/model/sourceItem';
import { longestSide, type Size } from '@/engine/picture';
import { showsAsStored } from '@/engine/previews/showsAsStored';
import { Fitted } from '../Fitted';
import { isTooLargeToDraw } from './fullDetail';
import { RenderedLayer } from './RenderedLayer';
import { StoredLayer } from './StoredLayer';
import { ZoomStage } from './ZoomStage';

export interface Compared {
  item: SourceImage;
  result: Size &
    Pick<OutputFile, 'uri' | 'bytes' | 'region' | 'mime'> & { gone?: boolean };
}

const goneWords = {
  photo:
    'The app’s copy of this photo was removed to free space. Your original is untouched.',
  scan: 'The system removed this scan’s original to free space.',
  result: 'The system removed this result to free space.',
};

/**
 * Both pictures share one box and one zoom, so switching shows the same spot in each.
 * Before is the picture as edited: what a cover or a crop took out is in neither.
 */
export const Versions = ({
  item,
  result,
  after,
}: Compared & { after: boolean }): ReactNode => {
  const region = result.region ?? wholePicture;
  // A result that reaches past its source was laid on white.
  const transparent = item.transparent && longestSide(region) <= 1;
  const before = { name: 'Before', shown: !after, region, transparent };
  const asStored = showsAsStored(item) && !isTooLargeToDraw(item);

  const layers = (box: Size): ReactNode => (
    <>
      {asStored || item.gone ? (
        <StoredLayer
          {...before}
          box={box}
          file={item}
          whenGone={goneWords[item.kind]}
        />
      ) : (
        <RenderedLayer {...before} box={box} item={item} />
      )}
      <StoredLayer
        name="After"
        shown={after}
        {...{ box, transparent }}
        region={wholePicture}
        file={result}
        whenGone={goneWords.result}
      />
    </>
  );
  return (
    <ZoomStage>
      <Fitted shape={result}>{layers}</Fitted>
    </ZoomStage>
  );
};
