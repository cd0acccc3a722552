export { default as MapCanvas } from '~/features/map/canvas/map-canvas';
