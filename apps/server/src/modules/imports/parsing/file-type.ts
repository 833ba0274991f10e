const FILE_TYPES_BY_SIGNATURE: Record<string, 'zip' | 'compoundFile'> = {
  '504b0304': 'zip',
  d0cf11e0: 'compoundFile',
};

/** XLSX is a ZIP archive. XLS and encrypted XLSX are compound files. */
export function detectFileType(bytes: Uint8Array): 'zip' | 'compoundFile' | 'text' {
  return FILE_TYPES_BY_SIGNATURE[Buffer.from(bytes.subarray(0, 4)).toString('hex')] ?? 'text';
}
