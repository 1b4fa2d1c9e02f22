import { Screen } from './screen';

const pills = {
  mode: { quality: 'Quality', target: 'Target size' },
  output: { files: 'Separate files', zip: 'ZIP', pdf: 'PDF' },
  targetScope: { each: 'Each photo', archive: 'Whole ZIP' },
  format: { keep: 'Keep', jpeg: 'JPEG', webp: 'WebP' },
  resize: {
    auto: 'Auto',
    none: 'None',
    longest: 'Longest side',
    exact: 'Exact W×H',
  },
  pageSize: { a4: 'A4', letter: 'Letter', fit: 'Fit image' },
};

const fields = {
  targetKB: /at most \(KB\)$/,
  longestPx: 'Longest side (px)',
  width: 'Width (px)',
  height: 'Height (px)',
  marginMm: 'Margin (mm)',
};

const switches = {
  lockRatio: 'Lock ratio',
  enhance: 'Detail enhancement',
  stripMeta: 'Privacy mode',
  keepPixels: 'Keep exact pixels',
};

export class Settings extends Screen {
  /** Sets what is given, passing over controls that this screen does not show. */
  async fill(settings) {
    await this.button('Process').waitFor();
    const given = (controls) =>
      Object.keys(controls).filter((name) => (settings[name] ?? null) !== null);

    for (const name of given(pills)) {
      const label = pills[name][settings[name]];
      if (!label) throw new Error(`Unknown ${name}: ${settings[name]}`);
      if (await this.pill(label).isVisible()) await this.pill(label).click();
    }
    for (const name of given(fields)) {
      const field = this.field(fields[name]);
      if (await field.isVisible()) await field.fill(String(settings[name]));
    }
    for (const name of given(switches)) {
      const control = this.switch(switches[name]);
      const free = (await control.isVisible()) && (await control.isEnabled());
      if (free) await control.setChecked(settings[name]);
    }
    if (settings.stretch) await this.pill('Stretch').click();
    if (settings.quality) await this.slideTo(settings.quality);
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
