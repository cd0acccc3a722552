export { StandardScreen as default } from '~/features/certification/standards/standard-screen';
