import { Failure } from '../../failure';
import { isZero, textAt, u8 } from '../bytes';

export const leak = (found: string): Failure =>
  new Failure('leak', `The privacy check found ${found} in the saved file.`);

export const demand = (holds: boolean, otherwise: string): void => {
  if (!holds) throw leak(otherwise);
};

/** Reads forward only, so that every byte is either accounted for or refused. */
export class Cursor {
  at = 0;

  constructor(
    readonly bytes: Uint8Array,
    /** What to report when the bytes are not as they should be. */
    private readonly found: string,
  ) {}

  get done(): boolean {
    return this.at === this.bytes.length;
  }

  demand(holds: boolean): void {
    demand(holds, this.found);
  }

  take(length: number): Uint8Array {
    this.demand(length >= 0 && this.at + length <= this.bytes.length);
    this.at += length;
    return this.bytes.subarray(this.at - length, this.at);
  }

  rest(): Uint8Array {
    return this.take(this.bytes.length - this.at);
  }

  number(size: number): number {
    this.demand(this.at + size <= this.bytes.length);
    let value = 0;
    for (let left = size; left > 0; left--) {
      value = value * 256 + u8(this.bytes, this.at++);
    }
    return value;
  }

  littleNumber(size: number): number {
    return this.take(size).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  text(length: number): string {
    return textAt(this.take(length), 0, length);
  }

  literal(text: string): void {
    this.demand(this.text(text.length) === text);
  }

  zeros(length: number): void {
    this.demand(isZero(this.take(length)));
  }

  finish(): void {
    this.demand(this.done);
  }
}
