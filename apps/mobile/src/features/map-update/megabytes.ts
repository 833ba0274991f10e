export const convertToMegabytes = (sizeBytes: number) => Math.ceil(sizeBytes / 1e6);
