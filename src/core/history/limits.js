// Each is well above what people really bring. docs/importing.md lists them.
export const KB = 1024;
export const MB = 1024 * KB;

export const HISTORY_LIMITS = {
  exportBytes: 16 * 1024 * MB,
  // Samsung's folder can hold 100,000 small files.
  zipDirectoryBytes: 64 * MB,
  filesPicked: 10_000,
  zipXmlFiles: 100,
  zipUnknownTables: 200,
  // Real exports shrink about 20 times. Small files may shrink more, since they are read in moments anyway.
  zipRatio: 200,
  zipRatioFromBytes: 128 * MB,
  xmlTagBytes: MB,
  xmlDepth: 32,
  sources: 1000,
  sourcesInDay: 50,
  timeZones: 1000,
  samples: 20_000_000,
  samplesInDay: 100_000,
  sleepSamples: 1_000_000,
  makerFileBytes: 128 * MB,
  csvBytes: 16 * MB,
  csvLineLength: 64 * KB,
  // The rows of values, and room for titles and headers.
  csvRows: 101_000,
  csvColumns: 500,
  csvCells: 2_000_000,
  csvColumnsInAll: 5000,
  skippedListed: 500,
};
