import type { Size } from '../../picture';
import { join, sum, u32, u8 } from '../bytes';
import type { Chunk } from './chunks';
import type { Png } from './read';

/** The packed rows of the picture, or of one frame of an animation. */
export interface Stream {
  /** The fcTL chunk before it. */
  control: Chunk | undefined;
  chunks: Chunk[];
  /** What its rows take, each with its filter byte. */
  rowBytes: number;
}

const samplesByColourType = [1, 0, 3, 1, 2, 0, 4];

// Adam7's seven grids: the first column and row, then the steps between them.
const interlaced = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
] as const;
const plain = [[0, 0, 1, 1]] as const;

const rowBytesOf = (
  { header, colourType }: Png,
  { width, height }: Size,
): number => {
  const bits = u8(header.data, 8) * (samplesByColourType[colourType] ?? 0);
  return sum(
    (header.data[12] ? interlaced : plain).map(([left, top, across, down]) => {
      const columns = Math.ceil((width - left) / across);
      const rows = Math.ceil((height - top) / down);
      return columns > 0 ? rows * (1 + Math.ceil((columns * bits) / 8)) : 0;
    }),
  );
};

export const streamsOf = (png: Png): Stream[] => {
  const streams: Omit<Stream, 'rowBytes'>[] = [];
  for (const chunk of png.frames) {
    if (chunk.type === 'fcTL') streams.push({ control: chunk, chunks: [] });
    else if (streams.length === 0)
      streams.push({ control: undefined, chunks: [chunk] });
    else streams[streams.length - 1]?.chunks.push(chunk);
  }
  return streams.map(({ control, chunks }) => {
    const size =
      control && chunks[0]?.type !== 'IDAT'
        ? { width: u32(control.data, 4), height: u32(control.data, 8) }
        : png;
    return { control, chunks, rowBytes: rowBytesOf(png, size) };
  });
};

export const packedRows = ({ chunks }: Stream): Uint8Array =>
  join(
    chunks.map(({ type, data }) => (type === 'fdAT' ? data.subarray(4) : data)),
  );
