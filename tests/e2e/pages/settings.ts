import { Screen } from './screen';

const presets = {
  formPhoto: 'Form photo',
  signature: 'Signature',
  visaSquare: 'Visa square',
  passportPrint: 'Passport print',
  documentPdf: 'Document PDF',
  email: 'Email',
  storage: 'Free up space',
};

const pills = {
  mode: ['Mode', { quality: 'Quality', target: 'Target size' }],
  output: ['Output', { files: 'Separate files', zip: 'ZIP', pdf: 'PDF' }],
  targetScope: [
    'Limit applies to',
    { each: /^Each /, archive: /^(Whole |All together)/ },
  ],
  format: [
    'Format',
    { auto: 'Auto', keep: 'Keep', jpeg: 'JPEG', webp: 'WebP' },
  ],
  resize: [
    'Resize',
    { auto: 'Auto', none: 'None', longest: 'Longest side', exact: 'Exact W×H' },
  ],
  unit: ['Unit', { px: 'px', mm: 'mm' }],
  paper: [
    'Paper',
    { original: 'Original', white: 'White paper', bw: 'Black and white' },
  ],
  pageSize: ['Page size', { a4: 'A4', letter: 'Letter', fit: 'Fit image' }],
  perPage: [
    'Pictures on a page',
    { 1: '1 a page', 2: '2 a page', 4: '4 a page' },
  ],
};

const fields = {
  targetKB: /at most$/i,
  minKB: 'At least',
  longestPx: 'Longest side (px)',
  width: /^Width /,
  height: /^Height /,
  dpi: 'DPI',
  marginMm: 'Margin (mm)',
};

// Each row's sheet, or the screen itself, in an order in which one choice reveals the next.
const places = [
  [null, ['mode']],
  ['output', ['output', 'pageSize', 'perPage', 'marginMm', 'targetScope']],
  [null, ['targetKB', 'minKB', 'quality']],
  [
    'resize',
    [
      'resize',
      'unit',
      'longestPx',
      'width',
      'height',
      'dpi',
      'lockRatio',
      'pad',
      'stretch',
    ],
  ],
  ['format', ['format', 'paper', 'enhance']],
  ['privacy', ['stripMeta', 'keepDate', 'keepPixels']],
];

const switches = {
  lockRatio: 'Lock ratio',
  enhance: 'Detail enhancement',
  stripMeta: 'Privacy mode',
  keepDate: 'Keep the date taken',
  keepPixels: 'Keep exact pixels',
};

const fits = { pad: 'Fit on white', stretch: 'Stretch' };

/** A number that is given without its mode brings that mode with it. */
const withImplied = (settings) => {
  const given = Object.fromEntries(
    Object.entries(settings).filter(([, value]) => (value ?? null) !== null),
  );
  const implied = {
    ...('quality' in given && { mode: 'quality' }),
    ...(('targetKB' in given || 'minKB' in given) && { mode: 'target' }),
    ...('longestPx' in given && { resize: 'longest' }),
    ...('width' in given && 'height' in given && { resize: 'exact' }),
  };
  return { ...implied, ...given };
};

export class Settings extends Screen {
  readonly preview = this.page.getByTestId('preview-pane');
  readonly sheet = this.page.getByRole('dialog');

  /** Format and Resize each have an Auto, so a pill is found through its group. */
  choice(group: string, name: string | RegExp) {
    const pills = this.page.getByRole('radiogroup', {
      name: group,
      exact: true,
    });
    return this.tappable(pills.getByRole('radio', { name, exact: true }));
  }

  preset(name: string) {
    const has = this.page.getByText(name, { exact: true });
    return this.tappable(this.choice('Presets', /./).filter({ has }));
  }

  async choosePreset(id: string) {
    if (!Object.hasOwn(presets, id)) throw new Error(`Unknown preset: ${id}`);
    await this.button('Process').waitFor();
    const card = this.preset(presets[id]);
    if (!(await card.isVisible())) {
      throw new Error(`This action does not offer the preset ${id}.`);
    }
    await this.tap(card);
  }

  /** Shows the picture at this place among the readable ones. */
  async show(index: number) {
    await this.button('Process').waitFor();
    const step = async (name: string) => {
      const button = this.preview.getByRole('button', { name, exact: true });
      const can = (await button.isVisible()) && (await button.isEnabled());
      if (can) await this.tap(button);
      return can;
    };
    while (await step('Previous picture'));
    for (let at = 0; at < index; at++) {
      if (!(await step('Next picture')))
        throw new Error(`There is no picture ${index + 1}.`);
    }
  }

  /** Makes the controls reach the shown picture alone, or the whole job again. */
  reach(alone: boolean) {
    return this.setControl(
      this.choice('Settings for', alone ? /^Only this / : /^All /),
      true,
    );
  }

  /** For that picture alone. Leaves the controls on the whole job. */
  async choosePresetFor(index: number, id: string) {
    await this.show(index);
    await this.reach(true);
    await this.choosePreset(id);
    await this.reach(false);
  }

  /** Opens the editor on the shown picture. */
  edit() {
    return this.tap(this.preview.getByRole('button', { name: /^Edit/ }));
  }

  /** `resize`, `format`, `output` or `privacy`. Its text holds its value. */
  row(name: string) {
    return this.tappable(this.page.getByTestId(`row-${name}`));
  }

  async closeSheet() {
    if (!(await this.sheet.isVisible())) return;
    await this.tap(this.sheet.getByRole('button', { name: 'Close' }));
    await this.sheet.waitFor({ state: 'detached' });
  }

  async openSheet(name: string) {
    await this.closeSheet();
    await this.row(name).click();
    await this.sheet.waitFor();
  }

  /** The job gives one ZIP or PDF. */
  async packs() {
    return !(await this.row('output').innerText()).includes(
      pills.output[1].files,
    );
  }

  async savePreset(name: string) {
    await this.tap(this.button('More presets'));
    await this.tap(this.button('Save as preset'));
    await this.field('Preset name').fill(name);
    await this.tap(this.button('Save preset'));
    await this.closeSheet();
  }

  /** Sets what is given for the whole job, passing over controls that this screen does not show. */
  async fill(wanted) {
    await this.button('Process').waitFor();
    await this.closeSheet();
    await this.reach(false);
    const settings = withImplied(wanted);
    for (const [row, names] of places) {
      const given = names.filter((name) => name in settings);
      if (given.length === 0) continue;
      // Clean has its privacy switches on the screen, and few rows.
      if (row && (await this.row(row).isVisible())) await this.openSheet(row);
      for (const name of given) await this.set(name, settings[name]);
      await this.closeSheet();
    }
  }

  private async set(name: string, value) {
    if (name === 'quality') return this.slideTo(value);
    if (name in fields) return this.type(this.field(fields[name]), value);
    if (name in switches)
      return this.setControl(this.switch(switches[name]), value);
    if (name in fits) return this.setFit(fits[name], value);
    const [group, labels] = pills[name];
    if (!labels[value]) throw new Error(`Unknown ${name}: ${value}`);
    await this.setControl(this.choice(group, labels[value]), true);
  }

  /** A bare size is in KB, whichever unit its field stood on. */
  private async type(field, value) {
    if (!(await field.isVisible())) return;
    await field.clear();
    await field.fill(String(value));
  }

  private async setFit(label: string, on: boolean) {
    const pill = this.choice('Fit', label);
    if (on) await this.setControl(pill, true);
    else if ((await pill.isVisible()) && (await pill.isChecked())) {
      await this.tap(this.choice('Fit', 'Crop'));
    }
  }

  private async setControl(control, on: boolean) {
    const free = (await control.isVisible()) && (await control.isEnabled());
    if (!free || (await control.isChecked()) === Boolean(on)) return;
    // A field that is left can show an error, and so move the control from under a tap.
    await control.focus();
    await this.tap(control);
  }

  async slideTo(wanted: number, label = 'Quality') {
    const slider = this.page.getByRole('slider', { name: label, exact: true });
    if (!(await slider.isVisible())) return;
    if (!Number.isInteger(wanted) || wanted < 10 || wanted > 100) {
      throw new Error(`${label} is a whole number from 10 to 100.`);
    }
    const { width, height } = await slider.boundingBox();
    const x = 2 + ((width - 4) * (wanted - 10)) / 90;
    await slider.click({ position: { x, y: height / 2 } });
    for (;;) {
      const value = Number(await slider.getAttribute('aria-valuenow'));
      if (value === wanted) return;
      const way = value < wanted ? 'Raise' : 'Lower';
      await this.button(`${way} ${label.toLowerCase()}`).click();
    }
  }
}
