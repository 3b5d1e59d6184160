import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';
import { Asset } from 'expo-asset';
import { fontFiles } from './fontFiles';
import { fonts } from './tokens';

const latin: Record<string, number> = {
  [fonts.regular]: regular,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
};

function declare(family: string, file: number, descriptors?: FontFaceDescriptors) {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, {
    display: 'swap',
    ...descriptors,
  });
  document.fonts.add(face);
  return face;
}

/** Only Western letters are waited for. The browser opens a whole font, 14 times the size, when it meets another. */
export const loadFonts = (): Promise<unknown> =>
  Promise.all(
    Object.entries(fontFiles).map(([family, file]) => {
      const whole = declare(family, file);
      const part = latin[family];
      return (part ? declare(family, part, { unicodeRange: ranges.latin }) : whole).load();
    }),
  );
