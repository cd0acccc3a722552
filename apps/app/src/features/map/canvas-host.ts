export { default as MapCanvas } from './canvas/map-canvas';
