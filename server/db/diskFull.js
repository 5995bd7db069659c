const POSTGRES_DISK_FULL = '53100';

export const isDiskFull = (error) => ['SQLITE_FULL', POSTGRES_DISK_FULL].includes(error?.code);

/** A request that finds the disk full runs once more, after the reserve has been given back. */
export function retryOnFullDisk(app) {
  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = async function (request, reply) {
      try {
        return await handler.call(this, request, reply);
      } catch (error) {
        if (!isDiskFull(error)) throw error;
        await app.disk.makeRoom();
        return handler.call(this, request, reply);
      }
    };
  });
}
