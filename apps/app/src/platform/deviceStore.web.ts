export { openIndexedDbStore as openDeviceStore } from '@teamgoals/sync/indexeddb';
