export function readBase64(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () =>
      reject(
        new Error(`FileReader failed on a file of ${file.size} bytes`, { cause: reader.error }),
      );
    reader.readAsDataURL(file);
  });
}
