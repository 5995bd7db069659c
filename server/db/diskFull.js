const POSTGRES_DISK_FULL = '53100';

export const isDiskFull = (error) => ['SQLITE_FULL', POSTGRES_DISK_FULL].includes(error?.code);
