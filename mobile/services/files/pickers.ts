import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { chooseFiles } from './choose-files';

export interface PickedFile {
  uri: string;
  name: string;
}

/** Among several files, one that cannot be read is given as its error, so that the rest still go. */
export type PickedFiles = (PickedFile | Error)[];

export class CameraDenied extends Error {}

/** Also turns an iPhone's HEIC, which the server cannot read, into a JPEG. */
async function toJpeg(
  { uri, name }: PickedFile,
  size?: { width: number } | { height: number },
): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await (size ? context.resize(size) : context).renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
      .finally(() => image.release());
    return { uri: saved.uri, name: `${name.replace(/\.\w+$/, '')}.jpg` };
  } catch (cause) {
    throw new Error(`“${name}” could not be read as an image. Choose a JPEG or PNG file.`, { cause });
  } finally {
    context.release();
  }
}

/** One at a time, since each image is decoded whole. */
async function readEach<Asset>(assets: Asset[], read: (asset: Asset) => Promise<PickedFile>) {
  const files: PickedFiles = [];
  for (const asset of assets) files.push(await read(asset).catch((error: Error) => error));
  return files;
}

const asFile = ({ uri, fileName }: ImagePickerAsset, unnamed: string) => ({ uri, name: fileName ?? unnamed });

/** One photo from the camera, or several from the library, each no longer on a side than `pixels`. */
export async function pickPhotos(source: 'camera' | 'library', pixels: number): Promise<PickedFiles> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) throw new CameraDenied();
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: 10 }));

  return readEach(assets ?? [], (asset) => {
    const size = asset.width > asset.height ? { width: pixels } : { height: pixels };
    return toJpeg(asFile(asset, 'Photo'), Math.max(asset.width, asset.height) > pixels ? size : undefined);
  });
}

/** A video or an image from the library, as it is. */
export async function pickOriginal(mediaTypes: 'videos' | 'images'): Promise<PickedFile | undefined> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes })).assets ?? [];
  return asset && withoutHeic(asFile(asset, mediaTypes === 'videos' ? 'Video' : 'Image'));
}

const withoutHeic = async (file: PickedFile) => (/\.hei[cf]$/i.test(file.name) ? toJpeg(file) : file);

export async function pickDocuments(): Promise<PickedFiles> {
  const chosen = await chooseFiles({ type: ['application/pdf', 'image/*'], multiple: true });
  return readEach(chosen, withoutHeic);
}
