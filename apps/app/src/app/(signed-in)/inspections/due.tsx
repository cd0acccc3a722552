export { DueScreen as default } from '~/features/certification/inspections/due-screen';
