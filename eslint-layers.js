import path from 'node:path';

/** Each folder's features, lowest layer first. A feature imports only from the layers before its own. */
const LAYERS = {
  'server/features': [
    ['auth', 'feed', 'ffmpeg', 'jobs', 'menu', 'stock', 'tyres'],
    ['checklist', 'clock', 'follow-ups', 'job-lines', 'vhc', 'voice'],
    ['day', 'dealerships', 'parts'],
    ['media', 'reports'],
    ['backup', 'chasing', 'customer', 'figures', 'inspection', 'planning', 'vehicles', 'video'],
    ['authority', 'contact', 'doctor', 'imports', 'quote', 'uploads'],
    ['board', 'due-time', 'planner', 'price-requests', 'sharing', 'staff'],
    ['growth', 'privacy'],
    ['recovery'],
  ],
  'mobile/features': [
    [
      'account',
      'admin',
      'attachments',
      'backups',
      'clock',
      'figures',
      'imports',
      'settings',
      'storage',
      'sync',
      'vhc',
      'write-up',
    ],
    [
      'day',
      'documents',
      'due-time',
      'follow-ups',
      'parts',
      'photos',
      'quote',
      'review',
      'sharing',
      'timeline',
      'video',
      'voice',
    ],
    [
      'branding',
      'checklist',
      'history',
      'menu',
      'planner',
      'price-requests',
      'report',
      'scan',
      'timesheet',
      'tyres',
      'vhc-template',
    ],
    ['job-flags', 'job-lines', 'vhc-tab'],
    ['board', 'quote-table'],
    ['jobs'],
  ],
};

/** Nothing for a path outside `folder`, or for a file that lies loose in it. */
function featureOf(folder, file) {
  const [first] = path.relative(path.join(import.meta.dirname, folder), file).split(path.sep);
  return first.includes('.') ? undefined : first;
}

const importDownwards = {
  meta: {
    schema: [{ type: 'string' }, { type: 'array' }],
    messages: {
      unlisted: 'Give the feature "{{feature}}" a layer in eslint-layers.js.',
      notLower:
        '"{{feature}}" may import only from lower layers, and "{{imported}}" is not in one. Move what both need down, or what joins them up (eslint-layers.js).',
    },
  },
  create({ filename, options: [folder, layers], report }) {
    const layerOf = (name) => layers.findIndex((layer) => layer.includes(name));
    const feature = featureOf(folder, filename);
    if (layerOf(feature) < 0)
      return { Program: (node) => report({ node, messageId: 'unlisted', data: { feature } }) };

    function check({ source: node }) {
      if (!node?.value?.startsWith('.')) return;
      const imported = featureOf(folder, path.resolve(path.dirname(filename), node.value));
      if (imported !== feature && layerOf(imported) >= layerOf(feature))
        report({ node, messageId: 'notLower', data: { feature, imported } });
    }
    return { 'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check };
  },
};

const plugins = { layers: { rules: { 'import-downwards': importDownwards } } };

/** The layers go in as options, so that ESLint's cache sees a change to them. */
export const layeredFeatures = (ignores) =>
  Object.entries(LAYERS).map(([folder, layers]) => ({
    files: [`${folder}/*/**/*.{ts,tsx}`],
    ignores,
    plugins,
    rules: { 'layers/import-downwards': ['error', folder, layers] },
  }));
