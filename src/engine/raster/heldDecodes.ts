import { boundSize, pixelCount } from '../picture';
import type { Size } from '../picture';
import type { Codec, DecodeRequest, Raster } from '../ports';
import { sum } from '../units';

interface Held {
  path: string;
  claim: Claim;
  request: DecodeRequest;
  raster: Raster;
  /** The store's own hold counts as one. */
  users: number;
}

/** `spare` holds a decode only where there is room; `shown` makes room. */
type Claim = 'spare' | 'shown';

// Enough for a photo at about 100 KB, and hardly slower to decode than a thumbnail.
export const leastSide = 1100;

const fills = (size: Size, wanted: Size): boolean =>
  size.width >= wanted.width && size.height >= wanted.height;

/** All small needs ask for one size, so that one decode serves them alike. */
const rounded = (request: DecodeRequest): DecodeRequest => {
  const least = boundSize(request.facts, leastSide);
  return fills(least, request.atLeast)
    ? { ...request, atLeast: least }
    : request;
};

/** A decoder rounds up to a step of its own, so it would give this very raster again. */
const answers = ({ request, raster }: Held, asked: DecodeRequest): boolean =>
  fills(asked.atLeast, request.atLeast) &&
  fills(raster, asked.atLeast) &&
  asked.wideGamut === request.wideGamut &&
  asked.facts.hasAlpha === request.facts.hasAlpha;

/** Holds a source's decoded pixels from its pick through its previews to its job. */
class HeldDecodes {
  private readonly held = new Set<Held>();
  private readonly claims = new Map<string, Claim>();

  constructor(private readonly mostPixels: number) {}

  /** Asks for this file's next decodes to be held. */
  claim(path: string, claim: Claim): void {
    this.claims.set(path, claim);
  }

  async decode(
    path: string,
    asked: DecodeRequest,
    decode: (request: DecodeRequest) => Promise<Raster>,
  ): Promise<Raster> {
    const request = this.mostPixels > 0 ? rounded(asked) : asked;
    const known = this.heldOf(path).find((held) => answers(held, request));
    if (known) {
      known.users++;
      return known.raster;
    }
    const raster = await decode(request);
    const claim = this.claims.get(path);
    if (claim && this.makeRoom(path, claim, pixelCount(raster)))
      this.hold({ path, claim, request, raster, users: 2 });
    return raster;
  }

  /** Without a path, all of them. Work that still uses a raster keeps it until it ends. */
  drop(path?: string): void {
    for (const one of path ? [path] : [...this.claims.keys()]) {
      for (const held of this.heldOf(one)) this.release(held);
      this.claims.delete(one);
    }
  }

  private heldOf(path: string): Held[] {
    return [...this.held].filter((held) => held.path === path);
  }

  private makeRoom(path: string, claim: Claim, pixels: number): boolean {
    if (pixels > this.mostPixels) return false;
    const fits = (): boolean =>
      sum([...this.held].map(({ raster }) => pixelCount(raster))) <=
      this.mostPixels - pixels;
    const earlier = this.heldOf(path);
    if (claim === 'spare') return earlier.length === 0 && fits();
    // The pick's decode stays, as a lower limit returns to it.
    for (const held of earlier) if (held.claim === 'shown') this.release(held);
    // A job starts with the first pictures, so the latest go.
    for (const held of [...this.held].reverse()) {
      if (!fits()) this.release(held);
    }
    return true;
  }

  private hold(held: Held): void {
    const { release } = held.raster;
    // A device knows a raster by its identity, so each user is given the same one.
    held.raster.release = () => {
      if (--held.users === 0) release();
    };
    this.held.add(held);
  }

  private release(held: Held): void {
    held.raster.release();
    this.held.delete(held);
  }
}

const stores = new WeakMap<Codec, HeldDecodes>();

export const heldDecodesOf = (codec: Codec): HeldDecodes => {
  const store = stores.get(codec) ?? new HeldDecodes(codec.sparePixels);
  stores.set(codec, store);
  return store;
};
