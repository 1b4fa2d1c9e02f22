import type { Component, Frame } from './frame';

/** The coefficients and bits that one layer holds. */
export interface Band {
  first: number;
  last: number;
  /** The lowest bit that earlier layers held; 0 where this is the first. */
  fromBit: number;
  toBit: number;
}

const unsent = -1;

/** How far down each channel's 64 coefficients have been sent. */
export class Progress {
  /** No layer has repeated or skipped a bit. */
  orderly = true;
  private readonly lowestBits: Map<Component, Int8Array>;

  constructor({ components }: Frame) {
    this.lowestBits = new Map(
      components.map((each) => [each, new Int8Array(64).fill(unsent)]),
    );
  }

  get complete(): boolean {
    return [...this.lowestBits.values()].every((bits) =>
      bits.every((bit) => bit === 0),
    );
  }

  hasBegun(component: Component): boolean {
    return this.lowestBits.get(component)?.[0] !== unsent;
  }

  add(component: Component, { first, last, fromBit, toBit }: Band): void {
    const bits = this.lowestBits.get(component)?.subarray(first, last + 1);
    this.orderly &&=
      (fromBit === 0 || toBit === fromBit - 1) &&
      bits?.every((bit) => bit === (fromBit || unsent)) === true;
    bits?.fill(toBit);
  }
}
