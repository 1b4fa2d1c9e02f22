import { Screen } from './screen';

const presets = {
  formPhoto: 'Form photo',
  signature: 'Signature',
  visaSquare: 'Visa square',
  passportPrint: 'Passport print',
  documentPdf: 'Document PDF',
  email: 'Email',
};

// In an order in which each choice reveals the next.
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
};

const fields = {
  targetKB: /at most \(KB\)$/,
  minKB: 'At least (KB)',
  longestPx: 'Longest side (px)',
  width: /^Width /,
  height: /^Height /,
  dpi: 'DPI',
  marginMm: 'Margin (mm)',
};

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
  readonly preview = this.page.getByTestId('framed-preview');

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

  /** The job gives one ZIP or PDF. */
  async packs() {
    const separate = this.choice('Output', 'Separate files');
    return !((await separate.isVisible()) && (await separate.isChecked()));
  }

  async savePreset(name: string) {
    await this.tap(this.button('Save as preset'));
    await this.field('Preset name').fill(name);
    await this.tap(this.button('Save preset'));
  }

  /** Sets what is given, passing over controls that this screen does not show. */
  async fill(wanted) {
    await this.button('Process').waitFor();
    const settings = withImplied(wanted);
    const given = (controls) =>
      Object.keys(controls).filter((name) => name in settings);

    for (const name of given(pills)) {
      const [group, labels] = pills[name];
      const label = labels[settings[name]];
      if (!label) throw new Error(`Unknown ${name}: ${settings[name]}`);
      await this.setControl(this.choice(group, label), true);
    }
    for (const name of given(fields)) {
      const field = this.field(fields[name]);
      if (await field.isVisible()) await field.fill(String(settings[name]));
    }
    for (const name of given(switches)) {
      await this.setControl(this.switch(switches[name]), settings[name]);
    }
    for (const name of given(fits)) {
      const pill = this.choice('Fit', fits[name]);
      if (settings[name]) await this.setControl(pill, true);
      else if ((await pill.isVisible()) && (await pill.isChecked())) {
        await this.tap(this.choice('Fit', 'Crop'));
      }
    }
    if ('quality' in settings) await this.slideTo(settings.quality);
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
