export { CutListScreen } from '../cut-list/cut-list-screen';
export { BatchScreen } from './batch/batch-screen';
export { BoardScreen } from './board/board-screen';
export { RackScreen } from './rack/rack-screen';
export { ReleaseScreen } from './release/release-screen';
export { WorkOrderScreen } from './work-order/work-order-screen';
