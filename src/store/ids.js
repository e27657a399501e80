export { createId } from '../sync/createId';
