// Everything that builds meshes is reached through one import(), so the browser loads none of it at start.
export { ArScreen } from './ar/ar-screen';
export { AssemblyView } from './assembly-view';
export { ViewerScreen } from './viewer/viewer-screen';
