export { default as limits } from '../../server/data/limits.json';
