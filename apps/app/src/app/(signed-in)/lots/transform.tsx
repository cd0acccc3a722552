export { TransformScreen as default } from '~/features/lots/transform-screen';
