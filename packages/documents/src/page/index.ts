export * from './blocks';
export * from './figures';
export * from '../details';
export * from './render-document';
export { CONTENT_WIDTH, PX_PER_MM } from './styles';
export * from './table';
export * from './text';
