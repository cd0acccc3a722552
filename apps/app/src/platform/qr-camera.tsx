export { default as QrCamera } from './qr-camera-view';
