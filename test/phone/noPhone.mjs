// op-sqlite imports these, and uses neither once its SQLite binding is in place.
export const NativeModules = {};
export const Platform = {};
