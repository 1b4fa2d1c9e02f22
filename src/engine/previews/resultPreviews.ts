import { throwIfCancelled } from '../failure';
import { totalBytes } from '../model/lookups';
import { extensionOf, previewsFolder } from '../model/paths';
import { createPacer } from '../pacer';
import type { Device } from '../ports';
import { heldDecodesOf } from '../raster/heldDecodes';
import { recipeKey } from '../recipe/recipe';
import type { Recipe } from '../recipe/recipe';
import { renderImage } from '../render/renderImage';
import type { RenderedImage } from '../render/renderImage';

/** The file that a recipe gives, made before there is a job. */
export interface ResultPreview extends Omit<RenderedImage, 'bytes'> {
  uri: string;
  bytes: number;
}

interface Making {
  key: string;
  source: string;
  controller: AbortController;
  result: Promise<ResultPreview>;
}

const most = { files: 24, bytes: 40_000_000 };

/** Makes one preview at a time, and keeps the latest for the job to use. */
export class ResultPreviews {
  /** By recipe, the least recently asked for first. */
  private readonly made = new Map<string, ResultPreview>();
  private making: Making | null = null;

  constructor(private readonly device: Device) {}

  /** Rejects as cancelled once a different recipe is asked for. */
  make(recipe: Recipe): Promise<ResultPreview> {
    const key = recipeKey(recipe);
    const earlier = this.making;
    if (earlier?.key === key) return earlier.result;
    const controller = new AbortController();
    const result = this.stop()
      .then(() => this.findOrRender(recipe, controller.signal))
      .finally(() => {
        if (this.making?.controller === controller) this.making = null;
      });
    this.making = { key, source: recipe.picture.uri, controller, result };
    return result;
  }

  /** Spares the work on a preview of a picture that a job makes in another way. */
  stopIfOvertaken(recipes: Recipe[]): void {
    const { key, source } = this.making ?? {};
    const recipe = recipes.find(({ picture }) => picture.uri === source);
    if (recipe && recipeKey(recipe) !== key) void this.stop();
  }

  /** This very recipe's preview, if it is made or on its way. */
  async take(recipe: Recipe): Promise<RenderedImage | null> {
    const key = recipeKey(recipe);
    if (this.making?.key === key) await this.making.result.catch(() => null);
    const preview = this.made.get(key);
    if (!preview) return null;
    const bytes = await this.device.files.read(preview.uri).catch(() => null);
    return bytes?.length === preview.bytes ? { ...preview, bytes } : null;
  }

  /** With the decoded sources that they were made from. */
  async clear(): Promise<void> {
    heldDecodesOf(this.device.codec).drop();
    const made = [...this.made.keys()];
    await this.stop();
    await Promise.all(made.map((key) => this.forget(key)));
  }

  private async stop(): Promise<void> {
    const { making } = this;
    if (!making) return;
    making.controller.abort();
    making.key = '';
    await making.result.catch(() => null);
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
    heldDecodesOf(device.codec).claim(recipe.picture.uri, 'shown');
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

  /** The newest two always stay, as the screen shows one until it has the other. */
  private async trim(): Promise<void> {
    for (const key of [...this.made.keys()].slice(0, -2)) {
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
