/** File systems allow 255 bytes, and a Chinese character takes three. */
const MAX_FILE_NAME_LENGTH = 60;

/** Turns `title`, which may hold users' text, into a safe file name. */
export function createFileName(title: string, extension: string): string {
  const characters = [...title.replace(/[^\p{L}\p{N}_-]+/gu, '_')];
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join('')}.${extension}`;
}
