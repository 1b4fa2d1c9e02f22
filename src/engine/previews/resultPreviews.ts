import { throwIfCancelled } from '../failure';
import { totalBytes } from '../model/lookups';
import { extensionOf, previewsFolder } from '../model/paths';
import { createPacer } from '../pacer';
import type { Device } from '../ports';
import { heldDecodesOf } from '../raster/heldDecodes';
import { recipeKey } from '../recipe/recipe';
import type { Recipe } from '../recipe/recipe';
import { lanesFor } from '../render/lanes';
import { renderImage } from '../render/renderImage';
import type { RenderedImage } from '../render/renderImage';

/** The file that a recipe gives, made before there is a job. */
export interface ResultPreview extends Omit<RenderedImage, 'bytes'> {
  uri: string;
  bytes: number;
}

interface Making {
  recipe: Recipe;
  key: string;
  controller: AbortController;
  result: Promise<ResultPreview>;
}

const most = { files: 24, bytes: 40_000_000 };

// One lane is the shown picture's, and one is left to the screen.
const reservedLanes = 2;

const isQuick = ({ kind, limit }: Recipe): boolean =>
  limit !== null && !kind.holdsText;

const stop = async (overtaken: Making[]): Promise<void> => {
  for (const { controller } of overtaken) controller.abort();
  await Promise.allSettled(overtaken.map(({ result }) => result));
};

/** Makes the shown picture's preview and a few more, and keeps the latest for the job to use. */
export class ResultPreviews {
  /** By recipe, the least recently asked for first. */
  private readonly made = new Map<string, ResultPreview>();
  private readonly inHand = new Set<Making>();
  private shown: Making | null = null;

  constructor(private readonly device: Device) {}

  /** How many pictures besides the shown one are worth making. */
  get idleLanes(): number {
    return Math.max(0, this.device.codec.lanes - reservedLanes);
  }

  /** Rejects as cancelled once a different recipe is asked for. */
  make(recipe: Recipe): Promise<ResultPreview> {
    const earlier = this.shown;
    const known = this.making(recipe);
    const stopped = stop(earlier && earlier !== known ? [earlier] : []);
    heldDecodesOf(this.device.codec).claim(recipe.picture.uri, 'shown');
    this.shown = known ?? this.start(recipe, stopped);
    return this.shown.result;
  }

  /** Makes these beside the shown one, which spares a swipe and the job their wait. */
  async prepare(following: Recipe[]): Promise<void> {
    const quick = following.filter(isQuick);
    const recipes = quick.slice(0, lanesFor(quick, this.device.codec) - 1);
    const wanted = [this.shown, ...recipes.map((one) => this.making(one))];
    const stopped = stop(
      [...this.inHand].filter((one) => !wanted.includes(one)),
    );
    await Promise.allSettled(
      recipes.map(
        (one) => (this.making(one) ?? this.start(one, stopped)).result,
      ),
    );
  }

  /** Spares the work on previews of pictures that a job makes in another way. */
  stopIfOvertaken(recipes: Recipe[]): void {
    const isOvertaken = ({ recipe, key }: Making): boolean =>
      recipes.some(
        (one) =>
          one.picture.uri === recipe.picture.uri && recipeKey(one) !== key,
      );
    void stop([...this.inHand].filter(isOvertaken));
  }

  /** This very recipe's preview, if it is made or on its way. */
  async take(recipe: Recipe): Promise<RenderedImage | null> {
    await this.making(recipe)?.result.catch(() => null);
    const preview = this.made.get(recipeKey(recipe));
    if (!preview) return null;
    const bytes = await this.device.files.read(preview.uri).catch(() => null);
    return bytes?.length === preview.bytes ? { ...preview, bytes } : null;
  }

  /** With the decoded sources that they were made from. */
  async clear(): Promise<void> {
    heldDecodesOf(this.device.codec).drop();
    const made = [...this.made.keys()];
    await stop([...this.inHand]);
    await Promise.all(made.map((key) => this.forget(key)));
  }

  private making(recipe: Recipe): Making | undefined {
    const key = recipeKey(recipe);
    return [...this.inHand].find(
      (one) => one.key === key && !one.controller.signal.aborted,
    );
  }

  private start(recipe: Recipe, after: Promise<void>): Making {
    const controller = new AbortController();
    const result = after
      .then(() => this.findOrRender(recipe, controller.signal))
      .finally(() => this.inHand.delete(making));
    const making = { recipe, key: recipeKey(recipe), controller, result };
    this.inHand.add(making);
    return making;
  }

  private async findOrRender(
    recipe: Recipe,
    signal: AbortSignal,
  ): Promise<ResultPreview> {
    const key = recipeKey(recipe);
    const known = this.made.get(key);
    const isThere = known && (await this.device.files.size(known.uri)) !== null;
    const preview = isThere ? known : await this.render(recipe, signal);
    this.made.delete(key);
    this.made.set(key, preview);
    await this.trim();
    return preview;
  }

  private async render(
    recipe: Recipe,
    signal: AbortSignal,
  ): Promise<ResultPreview> {
    const { device } = this;
    const onPass = (): void => throwIfCancelled(signal);
    onPass();
    const yieldToUi = createPacer(signal);
    const image = await renderImage(device, recipe, { onPass, yieldToUi });
    const uri = `${previewsFolder}/${device.newId()}.${extensionOf(image.format)}`;
    try {
      await device.files.write(uri, image.bytes);
      onPass();
    } catch (error) {
      await device.files.remove(uri);
      throw error;
    }
    return { ...image, uri, bytes: image.bytes.length };
  }

  /** The newest two rounds always stay, as the screen shows one until it has the other. */
  private async trim(): Promise<void> {
    const round = 1 + this.idleLanes;
    for (const key of [...this.made.keys()].slice(0, -2 * round)) {
      const bytes = totalBytes([...this.made.values()]);
      if (this.made.size <= most.files && bytes <= most.bytes) return;
      await this.forget(key);
    }
  }

  private async forget(key: string): Promise<void> {
    const preview = this.made.get(key);
    this.made.delete(key);
    if (preview) await this.device.files.remove(preview.uri);
  }
}
