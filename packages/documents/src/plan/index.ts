export { layOutPlan } from './lay-out-plan';
