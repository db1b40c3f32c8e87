export { writePlansDxf } from '@pergola/documents/dxf';
export { renderProjectPlansHtml } from '@pergola/documents/workshop';
