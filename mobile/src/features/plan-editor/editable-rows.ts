export { default as EditableRows } from './sortable-rows';
