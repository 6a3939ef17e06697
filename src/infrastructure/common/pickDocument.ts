import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Problem } from '../../domain/problems';
import type { PickFileOptions } from '../../services/platform';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Opens the system's document picker. Returns null if the user cancels. */
export async function pickDocument({
  mimeTypes,
  maxBytes,
}: PickFileOptions): Promise<DocumentPickerAsset | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  if (asset.size && asset.size > maxBytes)
    throw new Problem('too_large', { limit: `${maxBytes / BYTES_PER_MEGABYTE} MB` });
  return asset;
}
