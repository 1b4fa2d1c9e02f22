// Makes Expo's export installable, and servable by any static host.
import fs from 'node:fs';
import path from 'node:path';

// Some hosts skip node_modules, and some any folder that starts with _ or a dot.
const renames = {
  'assets/node_modules': 'assets/packages',
  '_expo/static': 'static',
};

const head = (base) => `
    <link rel="manifest" href="${base}/manifest.json" />
    <link rel="apple-touch-icon" href="${base}/apple-touch-icon.png" />
    <meta name="apple-mobile-web-app-title" content="Compressor" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FFFFFF" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#111111" />
    <style>
      @media (prefers-color-scheme: dark) { html { background: #111111; } }
      #root { margin: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left); }
    </style>
  `;

const rewrite = (file, change) =>
  fs.writeFileSync(file, change(fs.readFileSync(file, 'utf8')));

const renameFolders = (dist) => {
  const scripts = path.join(dist, '_expo/static/js/web');
  const referring = [
    path.join(dist, 'index.html'),
    ...fs.readdirSync(scripts).map((name) => path.join(scripts, name)),
  ];
  for (const [from, to] of Object.entries(renames)) {
    for (const file of referring) {
      rewrite(file, (text) => text.replaceAll(`/${from}/`, `/${to}/`));
    }
  }
  for (const [from, to] of Object.entries(renames)) {
    fs.renameSync(path.join(dist, from), path.join(dist, to));
  }
  fs.rmSync(path.join(dist, '_expo'), { recursive: true });
};

/** Each screen's address gets the app's page, so a reload needs no rewrite rule. */
const copyToRoutes = (page) => {
  const routes = fs
    .readdirSync('src/app')
    .map((file) => path.parse(file).name)
    .filter((name) => /^[a-z]/.test(name) && name !== 'index');
  for (const route of routes) {
    fs.cpSync(page, path.join(path.dirname(page), route, 'index.html'));
  }
};

export const fitForHosting = (dist, base) => {
  const page = path.join(dist, 'index.html');
  renameFolders(dist);
  fs.cpSync('assets/web', dist, { recursive: true });
  // Without viewport-fit, an installed app is not told where the home bar is.
  rewrite(page, (html) =>
    html
      .replace('shrink-to-fit=no', 'viewport-fit=cover')
      .replace('</head>', `${head(base)}</head>`),
  );
  copyToRoutes(page);
};
