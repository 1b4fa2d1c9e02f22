/** The Huffman tables of one block, each as a DHT segment holds it. */
export interface BlockTables {
  dc?: Uint8Array;
  ac?: Uint8Array;
}

/**
 * How a layer is coded. A layer is the data after one SOS marker: all of a
 * sequential JPEG, or one instalment of a progressive one.
 */
export interface LayerCoding {
  /** The blocks of one minimum coded unit. */
  blocks: BlockTables[];
  /** The coefficients that it covers: 0 to 63 in a sequential file. */
  first: number;
  last: number;
  /** It adds one bit to coefficients that an earlier layer began. */
  refines: boolean;
}

/** A point between two units. */
export interface Position {
  bit: number;
  unit: number;
  /** Blocks still to come that a progressive layer has declared empty. */
  emptyBlocks: number;
}

/**
 * Moves over unstuffed data up to unit `until`. It stops before a unit that is
 * cut off or holds a code that its table lacks. The data must start a buffer of
 * even length.
 */
export type SkipUnits = (
  data: Uint8Array,
  position: Position,
  until: number,
) => void;
