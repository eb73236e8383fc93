// The package is pinned at 1.5.1, which has no types: 1.6.0 crashes Node 20 when it is loaded.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
