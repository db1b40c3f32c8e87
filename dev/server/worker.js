// Worker threads do not inherit the TypeScript loader, so this entry point registers it.
import { tsImport } from 'tsx/esm/api';

export default (await tsImport('@pergola/server/workers/run-task', import.meta.url)).default;
