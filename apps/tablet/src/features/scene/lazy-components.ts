// Everything that builds meshes is reached through one import(), so the browser loads none of it at start.
export { AssemblyView } from './assembly-view';
