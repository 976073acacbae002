import {usePlatform} from '../../context/PlatformContext';

type ShareFile = (
  fileName: string,
  content: string | ArrayBuffer,
  mimeType: string,
) => Promise<void>;

/** Returns a function that writes content to the cache and opens the share sheet with it. */
export function useShareFile(): ShareFile {
  const {files, sharing} = usePlatform();
  return async (fileName, content, mimeType) => {
    const uri = await files.writeCacheFile(
      fileName,
      typeof content === 'string' ? content : new Uint8Array(content),
    );
    await sharing.shareFile({uri, mimeType});
  };
}
