export { StandardsScreen as default } from '~/features/certification/standards/standards-screen';
