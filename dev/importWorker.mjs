// Runs the import worker from its TypeScript source: its process does not inherit the loader.
import { register } from 'tsx/esm/api';

register();
export default (await import('../server/src/imports/parser/worker.ts')).default;
